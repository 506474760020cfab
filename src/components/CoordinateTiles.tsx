import styled from 'styled-components/native';

import {formatCoordinate} from '@/domain/format/numbers';
import {RADII} from '@/theme/metrics';

import {AppText} from './AppText';
import {Row} from './Stack';

interface CoordinateTilesProps {
  x: number;
  y: number | null;
  z: number;
}

export function CoordinateTiles({x, y, z}: CoordinateTilesProps) {
  return (
    <Row $gap={8} $wrap>
      {Object.entries({X: x, Y: y, Z: z}).map(([axisLabel, value]) => (
        <Tile
          key={axisLabel}
          accessible
          aria-label={`${axisLabel} ${value ?? 'unknown'}`}>
          <AppText variant="caption" color="secondaryText">
            {axisLabel}
          </AppText>
          <Value variant="title" isTabular>
            {value === null ? '?' : formatCoordinate(value)}
          </Value>
        </Tile>
      ))}
    </Row>
  );
}

const Tile = styled.View`
  flex-grow: 1;
  padding: 8px 8px 8px 12px;
  border-radius: ${RADII.field}px;
  background-color: ${({theme}) => theme.colors.fill};
`;

/** The width of four characters, so that the tiles of shorter values are equally wide. */
const Value = styled(AppText)`
  min-width: 54px;
`;
