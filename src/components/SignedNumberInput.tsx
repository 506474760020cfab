import {useState} from 'react';
import styled from 'styled-components/native';

import {MIN_TOUCH_SIZE} from '@/theme/metrics';
import {FONTS} from '@/theme/typography';

import {AppText} from './AppText';
import {Frame, Input} from './TextField.style';
import {Touchable} from './Touchable';

const SIGN_KEY_WIDTH = 30;

interface SignedNumberInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hasError: boolean;
}

function toggleSign(text: string): string {
  return /^[-−]/.test(text) ? text.slice(1) : `-${text}`;
}

/** A number input with a ± key, because the iOS number pad has no minus. */
export function SignedNumberInput({
  label,
  hasError,
  ...inputProps
}: SignedNumberInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Frame $isFocused={isFocused} $hasError={hasError}>
      <Prefix aria-hidden variant="caption" color="secondaryText">
        {label}
      </Prefix>
      <NumberInput
        aria-label={label}
        keyboardType="numeric"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <SignKey
        aria-label={`Change the sign of ${label}`}
        hitSlop={{left: MIN_TOUCH_SIZE - SIGN_KEY_WIDTH}}
        onPress={() => inputProps.onChangeText(toggleSign(inputProps.value))}>
        <SignKeyFace>
          <AppText variant="secondary" weight="semiBold" color="secondaryText">
            ±
          </AppText>
        </SignKeyFace>
      </SignKey>
    </Frame>
  );
}

const Prefix = styled(AppText)`
  flex-shrink: 0;
  margin-left: 8px;
`;

const NumberInput = styled(Input)`
  padding: 12px 0 12px 4px;
  font-family: ${FONTS.semiBold};
`;

const SignKey = styled(Touchable)`
  width: ${SIGN_KEY_WIDTH}px;
  height: ${MIN_TOUCH_SIZE}px;
  padding: 6px 5px 6px 1px;
`;

const SignKeyFace = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: 8px;
  background-color: ${({theme}) => theme.colors.fill};
`;
