import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

interface StatusEmblemProps {
  icon: LucideIcon;
  iconColor: string;
  discColor: string;
}

/** Replaces the compass when there is no direction to show. Fills its square parent. */
export function StatusEmblem({
  icon: Glyph,
  iconColor,
  discColor,
}: StatusEmblemProps) {
  return (
    <Ring aria-hidden>
      <Disc $color={discColor}>
        <Glyph color={iconColor} size="54%" />
      </Disc>
    </Ring>
  );
}

const Ring = styled.View`
  flex: 1;
  margin: 8%;
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Disc = styled.View<{$color: string}>`
  width: 68%;
  height: 68%;
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  background-color: ${({$color}) => $color};
`;
