import {useSetAtom} from 'jotai';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useController} from 'react-hook-form';
import styled from 'styled-components/native';

import {toastAtom} from '@/atoms/toast';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {Section} from '@/components/Section';
import {Column} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import {IMAGE_TOO_LARGE_MESSAGE, isImageTooLarge} from '@/models/imageLimits';
import {
  MAX_SCREENSHOTS_PER_LOCATION,
  type PickedImage,
} from '@/models/screenshot';
import {useServices} from '@/services/ServicesContext';
import {BUTTON_HEIGHT, RADII} from '@/theme/metrics';

import type {LocationForm} from '../locationFormSchema';
import {ScreenshotThumbnail} from './ScreenshotThumbnail';

const PICKER_FAILURE_MESSAGES = {
  denied: 'Allow photo access in your phone’s settings to add screenshots.',
  failed: 'Couldn’t open that image. Try a PNG or JPEG screenshot.',
};

interface ScreenshotsFieldProps {
  form: LocationForm;
  /** From `useScreenshotUris`. */
  uris: string[];
  onAdd: (images: PickedImage[]) => void;
  onOpen: (index: number) => void;
}

function omitIndex<Item>(items: Item[], omittedIndex: number): Item[] {
  return items.filter((_item, index) => index !== omittedIndex);
}

export function ScreenshotsField({
  form: {control},
  uris,
  onAdd,
  onOpen,
}: ScreenshotsFieldProps) {
  const {imagePicker} = useServices();
  const showToast = useSetAtom(toastAtom);
  const stored = useController({control, name: 'screenshots'}).field;
  const added = useController({control, name: 'addedImages'}).field;
  const remainingCount = MAX_SCREENSHOTS_PER_LOCATION - uris.length;
  const countText = `${uris.length} of ${MAX_SCREENSHOTS_PER_LOCATION}`;

  async function pickImages() {
    const result = await imagePicker.pickImages(remainingCount);
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status !== 'picked') {
      showToast({message: PICKER_FAILURE_MESSAGES[result.status]});
      return;
    }
    if (result.images.some(isImageTooLarge)) {
      showToast({message: IMAGE_TOO_LARGE_MESSAGE});
    }
    onAdd(result.images.filter(image => !isImageTooLarge(image)));
  }

  function removeImage(index: number) {
    const storedCount = stored.value.length;
    if (index < storedCount) {
      stored.onChange(omitIndex(stored.value, index));
    } else {
      added.onChange(omitIndex(added.value, index - storedCount));
    }
  }

  return (
    <Column $gap={8}>
      {uris.length > 0 && (
        <Section label={`Screenshots (${countText})`}>
          <Grid>
            {uris.map((uri, index) => (
              <ScreenshotThumbnail
                key={index}
                uri={uri}
                index={index}
                onOpen={onOpen}
                onRemove={removeImage}
              />
            ))}
          </Grid>
        </Section>
      )}
      {remainingCount > 0 && (
        <AddButton onPress={pickImages}>
          <Icon icon={ImagePlus} color="secondaryText" size={20} />
          <AppText color="secondaryText">Add screenshots ({countText})</AppText>
        </AddButton>
      )}
    </Column>
  );
}

/** The negative margin offsets the padding of the cells. */
const Grid = styled.View`
  margin: -4px;
  flex-direction: row;
  flex-wrap: wrap;
`;

const AddButton = styled(Touchable)`
  min-height: ${BUTTON_HEIGHT}px;
  padding: 8px 12px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border: 1px dashed ${({theme}) => theme.colors.secondaryText};
  border-radius: ${RADII.field}px;
`;
