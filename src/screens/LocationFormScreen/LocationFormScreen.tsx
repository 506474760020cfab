import {useRef, useState} from 'react';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {Button} from '@/components/Button';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {DiscardSheet} from '@/modals/DiscardSheet';
import {ScreenshotViewer} from '@/modals/ScreenshotViewer';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {CategoryField} from './components/CategoryField';
import {NameField} from './components/NameField';
import {NotesField} from './components/NotesField';
import {PickerRows} from './components/PickerRows';
import {type PickerName, PickerSheets} from './components/PickerSheets';
import {PositionFields} from './components/PositionFields';
import {ScreenshotsField} from './components/ScreenshotsField';
import {createDraft} from './locationFormSchema';
import {useLocationForm} from './useLocationForm';
import {useSaveDraft} from './useSaveDraft';
import {useScreenshotUris} from './useScreenshotUris';

export function LocationFormScreen({
  navigation,
  route,
}: ScreenProps<'LocationForm'>) {
  const {form, ids, isEditing, applyReading, addImages} = useLocationForm(
    route.params,
  );
  const screenshotUris = useScreenshotUris(form);
  const discardGuard = useDiscardGuard(
    form.formState.isDirty || route.params.prefill?.image !== undefined,
  );
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [visiblePicker, setVisiblePicker] = useState<PickerName | null>(null);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  const {isSaving, saveDraft, warningSheetProps} = useSaveDraft(() => {
    // The player can leave the form while its images are being copied.
    if (!navigation.isFocused()) {
      return;
    }
    discardGuard.disableGuard();
    if (isEditing) {
      navigation.goBack();
    } else {
      navigation.replace('LocationDetail', {locationId: ids.id});
    }
  });

  const submitForm = form.handleSubmit(
    values => saveDraft(createDraft(ids, values)),
    errors => {
      if (errors.name || errors.coordinates) {
        scrollRef.current?.scrollTo({y: 0});
      }
    },
  );

  async function openPicker(pickerName: PickerName) {
    if (pickerName === 'partner' && !(await form.trigger('coordinates'))) {
      // Ranking the candidates needs valid coordinates. The failed submit reveals the errors.
      return submitForm();
    }
    setVisiblePicker(pickerName);
  }

  return (
    <ScreenLayout>
      <ScreenHeader
        title={isEditing ? 'Edit location' : 'New location'}
        exitButton="close"
      />
      <ScreenContent ref={scrollRef} gap={12}>
        <NameField form={form} autoFocus={!isEditing} />
        <PositionFields
          form={form}
          onPaste={applyReading}
          onScan={() =>
            navigation.navigate('Scan', {
              worldId: ids.worldId,
              purpose: 'openForm',
            })
          }
        />
        <CategoryField form={form} />
        <PickerRows form={form} onOpen={openPicker} />
        <NotesField form={form} />
        <ScreenshotsField
          form={form}
          uris={screenshotUris}
          onAdd={addImages}
          onOpen={setViewerIndex}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button label="Save" isLoading={isSaving} onPress={submitForm} />
      </ScreenFooter>
      <PickerSheets
        form={form}
        ids={ids}
        visiblePicker={visiblePicker}
        onClose={() => setVisiblePicker(null)}
      />
      <ConfirmSheet {...warningSheetProps} />
      {viewerIndex !== null && (
        <ScreenshotViewer
          title="Screenshots"
          uris={screenshotUris}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
      <DiscardSheet {...discardGuard.sheetProps} />
    </ScreenLayout>
  );
}
