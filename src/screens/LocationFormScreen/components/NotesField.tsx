import {useController} from 'react-hook-form';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {TextField} from '@/components/TextField';
import {formatInteger} from '@/domain/format/numbers';
import {MAX_NOTES_LENGTH} from '@/models/location';

import type {LocationForm} from '../locationFormSchema';

/** Has no `maxLength`, which would truncate pasted text without notice. */
export function NotesField({form: {control}}: {form: LocationForm}) {
  const {field, fieldState} = useController({control, name: 'notes'});
  const {length} = field.value;
  return (
    <View>
      <NotesInput
        ref={field.ref}
        label="Notes"
        placeholder="Anything to remember for next time"
        multiline
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <Counter
        variant="caption"
        color={length > MAX_NOTES_LENGTH ? 'error' : 'secondaryText'}
        isTabular>
        {formatInteger(length)} / {formatInteger(MAX_NOTES_LENGTH)}
      </Counter>
    </View>
  );
}

const NotesInput = styled(TextField)`
  min-height: 64px;
`;

const Counter = styled(AppText)`
  position: absolute;
  top: 0;
  right: 0;
`;
