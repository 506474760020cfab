import {screen} from '@testing-library/react-native';

import {enterPosition, openGuide} from '../../../test/guideActions';
import {getStoredDatabase} from '../../../test/renderApp';
import {enterText, pressButton, pressControl} from '../../../test/userActions';

let services;

beforeEach(async () => {
  services = await openGuide({player: {x: 12, y: 64, z: -30, facingDeg: 270}});
});

function getStoredPosition() {
  return getStoredDatabase(services).playerPositions[0];
}

test('opens with the facing as F3 shows it', async () => {
  await pressButton('Edit position');

  expect(screen.getByLabelText('F3 number')).toHaveDisplayValue('−90.0');
});

test.each([
  ['N', 180],
  ['W', 90],
  ['Unknown', null],
])('stores the direction %s as facingDeg %s', async (label, expectedDeg) => {
  await pressButton('Edit position');

  await pressControl('radio', label);
  await pressButton('Set position');

  expect(getStoredPosition().facingDeg).toBe(expectedDeg);
});

test('keeps the typed numbers after it is dismissed', async () => {
  await pressButton('Edit position');
  await enterText('X', '500');

  await pressButton('Dismiss');
  await pressButton('Edit position');

  expect(screen.getByLabelText('X')).toHaveDisplayValue('500');
});

test('opens with a position that was stored after it was dismissed', async () => {
  await pressButton('Edit position');
  await enterText('X', '500');
  await pressButton('Dismiss');

  await pressButton('Nudge');
  await pressButton('X up 10');
  await pressButton('Edit position');

  expect(screen.getByLabelText('X')).toHaveDisplayValue('22');
});

test('the ± key changes the sign', async () => {
  await pressButton('Edit position');

  await pressButton('Change the sign of X');
  await pressButton('Change the sign of Z');
  await pressButton('Set position');

  expect(getStoredPosition()).toMatchObject({x: -12, z: 30});
});

test('accepts a Y above the build limit', async () => {
  await enterPosition({Y: '900'});

  expect(getStoredPosition().y).toBe(900);
});

test('rounds a negative decimal down', async () => {
  await enterPosition({X: '-0.4'});

  expect(getStoredPosition().x).toBe(-1);
});

test.each(['', '-', '12abc', '1,234'])(
  'refuses the X text "%s"',
  async text => {
    await enterPosition({X: text});

    expect(screen.getByText('Enter a whole number for X.')).toBeOnTheScreen();
  },
);

test('Paste fills coordinates, dimension and facing', async () => {
  services.clipboard.getText.mockResolvedValue(
    '/execute in minecraft:the_nether run tp @s 120.50 64.00 -340.25 45.00 10.30',
  );
  await pressButton('Edit position');

  await pressButton('Paste');
  await pressButton('Set position');

  expect(getStoredPosition()).toMatchObject({
    x: 120,
    y: 64,
    z: -341,
    dimension: 'nether',
    facingDeg: 45,
  });
});

test('Paste says when the clipboard has no coordinates', async () => {
  await pressButton('Edit position');

  await pressButton('Paste');

  expect(screen.getByText(/No coordinates on the clipboard/)).toBeOnTheScreen();
});

test('a whole coordinate pasted after the digits of one input replaces all three', async () => {
  services.clipboard.getText.mockResolvedValue('402 -54 -188');

  await enterPosition({X: '12402 -54 -188'});

  expect(getStoredPosition()).toMatchObject({x: 402, y: -54, z: -188});
});
