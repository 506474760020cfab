import {useSetAtom} from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import styled from 'styled-components/native';

import {toastAtom} from '@/atoms/toast';
import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {CoordinateTiles} from '@/components/CoordinateTiles';
import {Row} from '@/components/Stack';
import {TextButton} from '@/components/TextButton';
import {formatCoordinates} from '@/domain/format/numbers';
import {describePartnerPoint} from '@/domain/locations/portalAdvice';
import type {WorldPoint} from '@/models/coordinates';
import {DIMENSION_LABELS} from '@/models/dimension';
import {useServices} from '@/services/ServicesContext';

function describeConversion(point: WorldPoint): string {
  if (point.dimension === 'end') {
    return 'In the End';
  }
  const {dimensionLabel, coordinatesText} = describePartnerPoint(point);
  return `In the ${dimensionLabel}: ${coordinatesText}`;
}

export function CoordinatesCard({point}: {point: WorldPoint}) {
  const {x, y, z, dimension} = point;
  const {clipboard} = useServices();
  const showToast = useSetAtom(toastAtom);

  function copyCoordinates() {
    // The game's commands accept only the ASCII minus.
    clipboard.setText(`${x} ${y} ${z}`);
    showToast({
      message: `Copied ${formatCoordinates(point)} (${DIMENSION_LABELS[dimension]})`,
    });
  }

  return (
    <Container>
      <CoordinateTiles x={x} y={y} z={z} />
      <Footer $gap={12}>
        <Conversion variant="secondary" color="secondaryText" selectable>
          {describeConversion(point)}
        </Conversion>
        <TextButton label="Copy" icon={Copy} onPress={copyCoordinates} />
      </Footer>
    </Container>
  );
}

const Container = styled(Card)`
  padding: 12px 12px 0;
  gap: 0;
`;

const Footer = styled(Row)`
  padding: 0 4px;
`;

const Conversion = styled(AppText)`
  flex: 1;
  padding: 12px 0;
`;
