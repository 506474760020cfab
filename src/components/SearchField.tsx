import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';

import {RADII} from '@/theme/metrics';

import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Stack';
import {Input} from './TextField.style';

interface SearchFieldProps {
  /** Also the label that screen readers read. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  onFocus?: () => void;
  onBlur?: () => void;
  maxLength?: number;
}

export function SearchField(inputProps: SearchFieldProps) {
  const {placeholder, value, onChangeText} = inputProps;
  return (
    <Container>
      <Icon icon={Search} color="secondaryText" size={20} />
      <SearchInput
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </Container>
  );
}

const Container = styled(Row)`
  padding-left: 14px;
  border-radius: ${RADII.field}px;
  background-color: ${({theme}) => theme.colors.fill};
`;

const SearchInput = styled(Input)`
  min-height: 46px;
  padding: 8px;
`;
