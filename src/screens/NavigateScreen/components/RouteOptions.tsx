import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Row} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import type {RouteOption} from '@/domain/guidance/guidance';
import {RADII} from '@/theme/metrics';

export function RouteOptions({
  options,
  onSelect,
}: {
  options: RouteOption[];
  onSelect: (routeId: string) => void;
}) {
  return (
    <Container role="radiogroup" aria-label="Route" $gap={8} $wrap>
      {options.map(({id, title, durationText, caption, isSelected}) => (
        <Option
          key={id}
          role="radio"
          aria-checked={isSelected}
          aria-label={`${title}, ${durationText}, ${caption}`}
          onPress={() => onSelect(id)}
          $isSelected={isSelected}>
          <AppText
            variant="caption"
            color={isSelected ? 'primary' : 'secondaryText'}
            numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="title" isTabular>
            {durationText}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </Option>
      ))}
    </Container>
  );
}

const Container = styled(Row)`
  margin-bottom: 4px;
  align-items: stretch;
`;

const Option = styled(Touchable)<{$isSelected: boolean}>`
  flex-grow: 1;
  flex-basis: 40%;
  padding: 8px;
  justify-content: flex-end;
  border-radius: ${RADII.field}px;
  border-width: 2px;
  border-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.primary : theme.colors.fill)};
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.primaryContainer : theme.colors.fill)};
`;
