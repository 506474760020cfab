import {screen} from '@testing-library/react-native';

import {buildPortalPair} from '../../../test/builders';
import {openGuide} from '../../../test/guideActions';
import {restartApp} from '../../../test/renderApp';
import {pressButton, pressControl} from '../../../test/userActions';

const HOME_PORTAL = buildPortalPair({z: 80}, {z: 10});
const NETHER_TRIP = {
  target: {z: 210, dimension: 'nether'},
  portalPairs: [HOME_PORTAL],
};
const SHORTCUT_TRIP = {
  target: {z: 4020},
  portalPairs: [
    HOME_PORTAL,
    buildPortalPair({name: 'Far portal', z: 4000}, {name: 'Far gate', z: 500}),
  ],
};

test('shows the distance of the current leg and the time of the whole route', async () => {
  await openGuide(NETHER_TRIP);

  expect(screen.getByLabelText('80 blocks')).toBeOnTheScreen();
  expect(screen.getByLabelText('1:05 time left')).toBeOnTheScreen();
});

test('the button at a portal moves the player to the far side', async () => {
  await openGuide({...NETHER_TRIP, player: {z: 80}});

  await pressButton('I’m in the Nether');

  expect(screen.getByRole('button', {name: 'Edit position'})).toHaveTextContent(
    /0 64 10Nether/,
  );
  expect(screen.getByLabelText('200 blocks')).toBeOnTheScreen();
});

test('the route sheet marks the current step', async () => {
  await openGuide(SHORTCUT_TRIP);
  await pressButton('Show route');

  await pressButton('I’m in the Nether');

  expect(screen.getByRole('listitem', {name: /Now/})).toHaveTextContent(
    /Go to Far gate/,
  );
});

test('preselects a Nether shortcut and shows the time of both routes', async () => {
  await openGuide(SHORTCUT_TRIP);

  await pressButton('Show route');

  expect(
    screen.getByRole('radio', {name: /Through the Nether, 2:17/}),
  ).toBeChecked();
  expect(
    screen.getByRole('radio', {name: /Overworld only, 15:35/}),
  ).not.toBeChecked();
});

test('keeps the route that the player selected after a restart', async () => {
  const services = await openGuide(SHORTCUT_TRIP);
  await pressButton('Show route');
  await pressControl('radio', /Overworld only/);

  await restartApp(services);
  await pressButton('Continue to Home');

  expect(screen.getByLabelText('4,020 blocks')).toBeOnTheScreen();
});

test('says where to build a portal when none is linked', async () => {
  await openGuide({target: {x: 96, z: -40, dimension: 'nether'}});

  expect(
    screen.getByText('No linked portal; build one at 768 −320'),
  ).toBeOnTheScreen();
});

test('does not route to the End', async () => {
  await openGuide({target: {dimension: 'end'}});

  expect(screen.getByText('Target is in the End')).toBeOnTheScreen();
});

test('tells a player in the End to leave it first', async () => {
  await openGuide({player: {dimension: 'end'}});

  expect(screen.getByText('Leave the End first')).toBeOnTheScreen();
});
