import {type Ref, useState} from 'react';
import type {TextInput, TextInputProps} from 'react-native';

import {FieldError} from './FieldError';
import {Section} from './Section';
import * as S from './TextField.style';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Section label={label}>
      <S.Frame $isFocused={isFocused} $hasError={errorMessage !== undefined}>
        <S.Input
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </S.Frame>
      <FieldError message={errorMessage} />
    </Section>
  );
}
