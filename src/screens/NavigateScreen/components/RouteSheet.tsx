import MapIcon from 'lucide-react-native/icons/map';

import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import type {ActiveGuidance} from '@/domain/guidance/guidance';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {BottomSheet, type SheetVisibilityProps} from '@/modals/BottomSheet';
import type {Location} from '@/models/location';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {CrossPortalButton} from './CrossPortalButton';
import {RouteOptions} from './RouteOptions';
import {RouteStepList} from './RouteStepList';
import type {DispatchTripAction} from '../hooks/useTrip';

interface RouteSheetProps extends SheetVisibilityProps {
  target: Location;
  guidance: ActiveGuidance;
  dispatchAction: DispatchTripAction;
}

function getRemainingLegs({route, currentStepIndex, pose}: ActiveGuidance) {
  return route.steps.slice(currentStepIndex).flatMap((step, index) =>
    step.kind === 'travel'
      ? [
          {
            start: index === 0 && pose ? pose : step.origin,
            end: step.destination,
          },
        ]
      : [],
  );
}

export function RouteSheet({
  target,
  guidance,
  dispatchAction,
  isVisible,
  onClose,
}: RouteSheetProps) {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactScreen();

  function showOnMap() {
    onClose();
    navigation.navigate('Map', {
      worldId: target.worldId,
      routeLegs: getRemainingLegs(guidance),
    });
  }

  return (
    <BottomSheet
      title={`Route to ${target.name}`}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Show on map"
            icon={isCompact ? undefined : MapIcon}
            variant="secondary"
            onPress={showOnMap}
          />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }>
      {guidance.routeOptions.length > 0 && (
        <RouteOptions
          options={guidance.routeOptions}
          onSelect={routeId =>
            dispatchAction({type: 'route-selected', routeId})
          }
        />
      )}
      <RouteStepList
        steps={guidance.steps}
        currentStepIndex={guidance.currentStepIndex}
      />
      {guidance.trackingStatus === 'off' && (
        <CrossPortalButton
          guidance={guidance}
          variant="secondary"
          onPress={() => dispatchAction({type: 'portal-crossed'})}
        />
      )}
    </BottomSheet>
  );
}
