import {screen} from '@testing-library/react-native';

import {pressButton, pressControl} from './userActions';

/** Matches "Base, Overworld, …", the start of a location row's hint. */
const ROW_HINT_PATTERN = /^\w+, (Overworld|Nether|End), /;

/** Returns the names in the Locations list from top to bottom. */
export function getListedNames(): string[] {
  return screen
    .queryAllByHintText(ROW_HINT_PATTERN)
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map(row => row.props.accessibilityLabel);
}

/** FlashList positions recycled rows absolutely, so their order in the tree is arbitrary. */
function getRowOffset(element): number {
  return element.props.style?.top ?? getRowOffset(element.parent);
}

export async function selectFilterOption(chipName, optionName) {
  await pressButton(chipName);
  await pressControl('checkbox', optionName);
  await pressButton('Done');
}
