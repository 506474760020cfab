import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {
  buildDatabase,
  buildLocation,
  buildPlayerPosition,
  buildPortalLink,
  buildPortalPair,
} from '../../../test/builders';
import {selectFilterOption} from '../../../test/locationList';
import {renderApp} from '../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  pressControl,
} from '../../../test/userActions';

const ANIMATION_TIMEOUT_MS = 500;
/** At the initial zoom one point is two blocks, and the player is at the screen point (256, 512). */
const MAP_LAYOUT = {width: 512, height: 1024};

const home = buildLocation({name: 'Home', category: 'base', x: 1000, z: -200});
const farm = buildLocation({name: 'Iron farm', category: 'farm', x: 1300});
const fortress = buildLocation({name: 'Fortress', dimension: 'nether', x: 325});
const HOME_SCREEN_POINT = {x: 256, y: 412};

async function openList(overrides = {}) {
  await renderApp(
    buildDatabase({
      locations: [home, farm, fortress],
      playerPositions: [buildPlayerPosition({x: 1000})],
      ...overrides,
    }),
  );
  await pressButton('Survival');
}

async function pressMapButton(name = 'Map') {
  await pressButton(name);
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: MAP_LAYOUT},
  });
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

async function openMap(overrides = {}) {
  await openList(overrides);
  await pressMapButton();
}

/** Activates the gesture with the first event and updates it with the others, one per frame. */
async function startGesture(testId, [firstEvent, ...updateEvents]) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin(firstEvent);
    gesture.activate(firstEvent);
  });
  for (const event of updateEvents) {
    await act(async () => gesture.update(event));
    await advanceTime(16);
  }
  return gesture;
}

async function performGesture(testId, ...events) {
  const gesture = await startGesture(testId, events);
  await act(async () => gesture.end({velocityX: 0, velocityY: 0}));
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

async function pressCameraButton(name) {
  await pressButton(name);
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

function buildPanEvents(...translationsX) {
  return translationsX.map(translationX => ({translationX, translationY: 0}));
}

function getViewportStatus() {
  return screen.getByLabelText(/^Map centered/);
}

function queryMarker(name) {
  return screen.queryByRole('button', {name});
}

describe('content', () => {
  test('centers on the player', async () => {
    await openMap();

    expect(getViewportStatus()).toHaveAccessibleName(/X 1000, Z 0,/);
  });

  test('offers to set a missing position', async () => {
    await openMap({playerPositions: []});

    expect(
      screen.getByRole('button', {name: 'Set your position'}),
    ).toBeOnTheScreen();
  });

  test('shows one dimension at a time', async () => {
    await openMap({locations: [fortress, buildLocation({name: 'Spawn'})]});

    await pressButton('Dimension: Overworld');
    await pressControl('radio', 'Nether');

    expect(queryMarker('Fortress')).toBeOnTheScreen();
    expect(queryMarker('Spawn')).toBeNull();
  });

  test('starts with the filter of the list', async () => {
    await openList();
    await selectFilterOption('Type', 'Farm');

    await pressMapButton();

    expect(queryMarker('Iron farm')).toBeOnTheScreen();
    expect(queryMarker('Home')).toBeNull();
  });

  test('clears the filters and keeps the dimension', async () => {
    await openMap();
    await pressButton('Dimension: Overworld');
    await pressControl('radio', 'Nether');
    await selectFilterOption('Type', 'Farm');

    await pressButton('Clear filters');

    expect(queryMarker('Fortress')).toBeOnTheScreen();
  });

  test('explains an empty dimension', async () => {
    await openMap({locations: [fortress]});

    expect(screen.getByText('Nothing in the Overworld yet')).toBeOnTheScreen();
  });

  test('leads to the nearest location when none is in view', async () => {
    await openMap({
      locations: [
        buildLocation({name: 'Mansion', x: 9000}),
        buildLocation({name: 'Temple', x: -2000}),
      ],
    });

    await pressCameraButton('Show nearest: Temple, 3,000 blocks west');

    expect(queryMarker('Temple')).toBeOnTheScreen();
  });

  test('frames the part of a route that is in the shown dimension', async () => {
    const pair = buildPortalPair({x: 1200}, {x: 125});
    await openList({
      locations: [fortress, pair.overworld, pair.nether],
      portalLinks: [buildPortalLink(pair)],
    });
    for (const name of ['Fortress', 'Navigate', 'Show route']) {
      await pressButton(name);
    }
    await pressMapButton('Show on map');

    await pressCameraButton('Show the Nether');

    expect(getViewportStatus()).toHaveAccessibleName(/X 225, Z 0,/);
  });
});

describe('camera', () => {
  test('pans with the finger', async () => {
    await openMap();

    await performGesture('map-pan', ...buildPanEvents(0, 100));

    expect(getViewportStatus()).toHaveAccessibleName(/X 800, Z 0,/);
  });

  test('does not render during a pan', async () => {
    await openMap();
    const initialProps = getViewportStatus().props;

    await startGesture('map-pan', buildPanEvents(0, 100, 200, 300, 400));

    expect(getViewportStatus().props).toBe(initialProps);
  });

  test('zooms about the fingers', async () => {
    await openMap();
    const focalPoint = {focalX: 356, focalY: 512};

    await performGesture(
      'map-pinch',
      {...focalPoint, scale: 1},
      {...focalPoint, scale: 2},
    );

    expect(getViewportStatus()).toHaveAccessibleName(
      /X 1100, Z 0, 512 blocks across/,
    );
  });

  test.each([
    ['Zoom in', '128 blocks'],
    ['Zoom out', '512 blocks'],
  ])('%s changes the scale bar to %s', async (name, expectedText) => {
    await openMap();

    await pressCameraButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('zooms in on a double tap', async () => {
    await openMap();

    await performGesture('map-double-tap', {x: 356, y: 512});

    expect(getViewportStatus()).toHaveAccessibleName(
      /X 1100, Z 0, 512 blocks across/,
    );
  });

  test('recenters on the player', async () => {
    await openMap();
    await performGesture('map-pan', ...buildPanEvents(0, 100));

    await pressCameraButton('Recenter');

    expect(getViewportStatus()).toHaveAccessibleName(/X 1000, Z 0,/);
  });

  test('pans by a screen reader action', async () => {
    await openMap();

    fireEvent(getViewportStatus(), 'accessibilityAction', {
      nativeEvent: {actionName: 'Move north'},
    });
    await advanceTime(ANIMATION_TIMEOUT_MS);

    expect(getViewportStatus()).toHaveAccessibleName(/X 1000, Z −480,/);
  });
});

describe('markers', () => {
  test('opens the sheet of a tapped marker', async () => {
    await openMap();

    await performGesture('map-tap', HOME_SCREEN_POINT);

    expect(
      screen.getByText(/^1000 64 −200\W+200 blocks north$/),
    ).toBeOnTheScreen();
  });

  test('opens the sheet of a marker that a screen reader activates', async () => {
    await openMap();

    fireEvent(queryMarker('Iron farm'), 'accessibilityAction');
    await advanceTime(ANIMATION_TIMEOUT_MS);

    expect(screen.getByRole('heading', {name: 'Iron farm'})).toBeOnTheScreen();
  });

  test('closes the sheet on a tap beside the markers', async () => {
    await openMap();
    await performGesture('map-tap', HOME_SCREEN_POINT);

    await performGesture('map-tap', {x: 100, y: 300});

    expect(screen.queryByRole('button', {name: 'Details'})).toBeNull();
  });

  test.each([
    ['Details', 'X 1000'],
    ['Navigate', 'Travel mode'],
  ])('opens %s from the sheet', async (name, expectedLabel) => {
    await openMap();
    await performGesture('map-tap', HOME_SCREEN_POINT);

    await pressButton(name);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('zooms into a tapped cluster', async () => {
    await openMap({
      locations: [home, buildLocation({name: 'Barn', x: 1010, z: -200})],
    });

    await performGesture('map-tap', HOME_SCREEN_POINT);

    expect(queryMarker('Barn')).toBeOnTheScreen();
  });

  test('lists a tapped cluster whose locations share one point', async () => {
    await openMap({
      locations: [
        home,
        buildLocation({name: 'Cellar', x: 1000, y: 12, z: -200}),
      ],
    });

    await performGesture('map-tap', HOME_SCREEN_POINT);
    await pressButton('Cellar');

    expect(screen.getByRole('heading', {name: 'Cellar'})).toBeOnTheScreen();
  });

  test('starts a new location at a long-pressed point', async () => {
    await openMap();

    await performGesture('map-long-press', {x: 306, y: 612});

    expect(screen.getByLabelText('X')).toHaveDisplayValue('1100');
    expect(screen.getByLabelText('Z')).toHaveDisplayValue('200');
  });
});
