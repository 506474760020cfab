import {Button} from '@/components/Button';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function ArrivalActions({locationId}: {locationId: string}) {
  const navigation = useAppNavigation();
  return (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      <Button
        label="See notes and screenshots"
        variant="secondary"
        onPress={() => navigation.popTo('LocationDetail', {locationId})}
      />
    </>
  );
}
