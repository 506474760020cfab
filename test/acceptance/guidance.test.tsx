import {screen} from '@testing-library/react-native';

import {buildPortalPair} from '../builders';
import {enterPosition, openGuide} from '../guideActions';
import {getStoredDatabase} from '../renderApp';
import {pressButton} from '../userActions';

test('check 5: a target 100 blocks in front is straight ahead, 0:23 on foot', async () => {
  await openGuide({
    player: {x: 0, y: 64, z: 0, facingDeg: 0},
    target: {x: 0, y: 64, z: 100},
  });

  expect(screen.getByLabelText('100 blocks')).toBeOnTheScreen();
  expect(screen.getByText('Straight ahead')).toBeOnTheScreen();
  expect(screen.getByLabelText('0:23 time left')).toBeOnTheScreen();
});

test('check 6: a Nether route lists the portal step and then 200 blocks', async () => {
  await openGuide({
    player: {x: 800, y: 70, z: 800},
    target: {x: 100, y: 70, z: 300, dimension: 'nether'},
    portalPairs: [
      buildPortalPair({x: 800, y: 70, z: 800}, {x: 100, y: 70, z: 100}),
    ],
  });

  await pressButton('Show route');

  const [, portalStep, netherStep] = screen.getAllByRole('listitem');
  expect(portalStep).toHaveTextContent(/Enter the Nether/);
  expect(netherStep).toHaveTextContent(/Go to Home.*200 blocks/);
});

test('check 7: two updates within 8 blocks arrive once', async () => {
  const services = await openGuide({target: {z: 100, useCount: 4}});

  await enterPosition({Z: '95'});
  await enterPosition({Z: '97'});

  const utterances = services.speechSynthesizer.speakText.mock.calls.flat();
  expect(screen.getByRole('heading', {name: 'Arrived'})).toBeOnTheScreen();
  expect(utterances.filter(text => text.startsWith('Arrived'))).toHaveLength(1);
  expect(services.vibrator.triggerVibration).toHaveBeenCalledTimes(1);
  expect(getStoredDatabase(services).locations[0].useCount).toBe(5);
});
