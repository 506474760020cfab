import {useSetAtom} from 'jotai';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {setPortalPartnerAtom} from '@/atoms/locations';
import {shareLocationAtom} from '@/atoms/shareLocation';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {TextButton} from '@/components/TextButton';
import {isLinkablePortal} from '@/domain/locations/portalLinks';
import {createPartnerSelection} from '@/domain/locations/portalPartner';
import {PortalPickerSheet} from '@/modals/PortalPickerSheet';
import {ScreenshotViewer} from '@/modals/ScreenshotViewer';
import type {ScreenProps} from '@/navigation/ScreenParams';
import {useServices} from '@/services/ServicesContext';
import {getScreenshotUri} from '@/storage/screenshotFiles';

import {CoordinatesCard} from './components/CoordinatesCard';
import {DeletedLocationState} from './components/DeletedLocationState';
import {DimensionArtwork} from './components/DimensionArtwork';
import {LocationHeading} from './components/LocationHeading';
import {NotesCard} from './components/NotesCard';
import {PortalCard} from './components/PortalCard';
import {ScreenshotCarousel} from './components/ScreenshotCarousel';
import {useLocationDetails} from './useLocationDetails';

export function LocationDetailScreen({
  navigation,
  route,
}: ScreenProps<'LocationDetail'>) {
  const {locationId} = route.params;
  const {fileSystem} = useServices();
  const {details, deleteAndClose} = useLocationDetails(locationId);
  const shareLocation = useSetAtom(shareLocationAtom);
  const setPortalPartner = useSetAtom(setPortalPartnerAtom);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  if (details === null) {
    return <DeletedLocationState />;
  }
  const {location, tags, screenshots} = details;
  const {worldId} = location;
  const uris = screenshots.map(screenshot =>
    getScreenshotUri(fileSystem, screenshot),
  );

  function openForm() {
    navigation.navigate('LocationForm', {worldId, locationId});
  }

  return (
    <ScreenLayout>
      <ScreenHeader>
        <IconButton
          icon={Share}
          label="Share"
          onPress={() => shareLocation(details)}
        />
        <IconButton icon={Pencil} label="Edit" onPress={openForm} />
      </ScreenHeader>
      <ScreenContent gap={12}>
        {uris.length > 0 ? (
          <ScreenshotCarousel
            key={uris.length}
            uris={uris}
            onOpen={setViewerIndex}
          />
        ) : (
          <DimensionArtwork dimension={location.dimension} />
        )}
        <LocationHeading location={location} />
        <CoordinatesCard point={location} />
        {isLinkablePortal(location) && (
          <PortalCard
            portal={location}
            partner={details.partner}
            onChangeLink={() => setIsPickerVisible(true)}
          />
        )}
        <NotesCard location={location} tags={tags} onEdit={openForm} />
        <TextButton
          label="Delete location"
          icon={Trash}
          color="error"
          onPress={deleteAndClose}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label="Navigate"
          icon={Navigation}
          onPress={() => navigation.navigate('Navigate', {locationId})}
        />
      </ScreenFooter>
      <PortalPickerSheet
        portal={isPickerVisible ? location : null}
        value={createPartnerSelection(details.partner)}
        onChange={partner => setPortalPartner({locationId, partner})}
        onClose={() => setIsPickerVisible(false)}
      />
      {viewerIndex !== null && (
        <ScreenshotViewer
          title={location.name}
          uris={uris}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </ScreenLayout>
  );
}
