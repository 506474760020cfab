import {useSetAtom} from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useController} from 'react-hook-form';

import {createWorldAtom, updateWorldAtom} from '@/atoms/worlds';
import {Button} from '@/components/Button';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {TextButton} from '@/components/TextButton';
import {TextField} from '@/components/TextField';
import type {WorldFields} from '@/domain/worlds/worldChanges';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useSingleSubmit} from '@/hooks/useSingleSubmit';
import {DeleteWorldSheet} from '@/modals/DeleteWorldSheet';
import {DiscardSheet} from '@/modals/DiscardSheet';
import type {World} from '@/models/world';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {EditionField} from './components/EditionField';
import {useWorldForm} from './useWorldForm';

export function WorldFormScreen({navigation, route}: ScreenProps<'WorldForm'>) {
  const {world, form} = useWorldForm(route.params.worldId);
  const name = useController({control: form.control, name: 'name'});
  const edition = useController({control: form.control, name: 'edition'});
  const createWorld = useSetAtom(createWorldAtom);
  const updateWorld = useSetAtom(updateWorldAtom);
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const [worldToDelete, setWorldToDelete] = useState<World | null>(null);

  function closeForm() {
    discardGuard.disableGuard();
    navigation.goBack();
  }

  const saveWorld = useSingleSubmit((fields: WorldFields) => {
    const isSaved = world
      ? updateWorld({id: world.id, ...fields})
      : createWorld(fields);
    if (isSaved) {
      closeForm();
    }
    return isSaved;
  });
  const submitForm = form.handleSubmit(saveWorld);

  return (
    <ScreenLayout>
      <ScreenHeader
        title={world ? 'Edit world' : 'New world'}
        exitButton="close"
      />
      <ScreenContent>
        <TextField
          ref={name.field.ref}
          label="Name"
          placeholder="My survival world"
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          value={name.field.value}
          errorMessage={name.fieldState.error?.message}
          onChangeText={name.field.onChange}
        />
        <EditionField
          value={edition.field.value}
          onChange={edition.field.onChange}
        />
        {world && (
          <TextButton
            label="Delete world"
            icon={Trash}
            color="error"
            onPress={() => setWorldToDelete(world)}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label="Save" onPress={submitForm} />
      </ScreenFooter>
      <DiscardSheet {...discardGuard.sheetProps} />
      <DeleteWorldSheet
        world={worldToDelete}
        onClose={() => setWorldToDelete(null)}
        onDeleted={closeForm}
      />
    </ScreenLayout>
  );
}
