import {foldText} from './foldText';

test.each([
  ['CHÂTEAU', 'chateau'],
  ['Cafe\u0301', 'cafe'],
  ['Bjørn', 'bjorn'],
  ['Łódź', 'lodz'],
  ['Straße', 'strasse'],
  ['İskele', 'iskele'],
  ['Zoë’s', "zoe's"],
  ['ДОМ', 'дом'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
