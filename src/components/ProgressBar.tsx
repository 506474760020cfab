import styled from 'styled-components/native';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** In [0, 1]. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps) {
  const percentage = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}>
      <Indicator style={{width: `${percentage}%`}} />
    </Track>
  );
}

const Track = styled.View`
  height: 8px;
  align-self: stretch;
  overflow: hidden;
  border-radius: 4px;
  background-color: ${({theme}) => theme.colors.fill};
`;

const Indicator = styled.View`
  height: 100%;
  border-radius: 4px;
  background-color: ${({theme}) => theme.colors.primary};
`;
