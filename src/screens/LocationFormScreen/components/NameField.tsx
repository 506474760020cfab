import {useController} from 'react-hook-form';

import {TextField} from '@/components/TextField';

import type {LocationForm} from '../locationFormSchema';

interface NameFieldProps {
  form: LocationForm;
  autoFocus: boolean;
}

export function NameField({form: {control}, autoFocus}: NameFieldProps) {
  const {field, fieldState} = useController({control, name: 'name'});
  return (
    <TextField
      ref={field.ref}
      label="Name"
      placeholder="What’s here?"
      autoFocus={autoFocus}
      returnKeyType="done"
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
