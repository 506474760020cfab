import {DIRECT_ROUTE_ID} from './buildRoute';
import {
  buildLocation,
  buildPlayerPosition,
  buildPortalPair,
} from '../../../test/builders';
import {
  createTripReplay,
  GROVE_PAIR,
  HOME_PAIR,
  SHORTCUT_TRIP,
} from '../../../test/simulator/createTripReplay';

const TWO_PORTAL_TRIP = {
  position: buildPlayerPosition({x: -5}),
  target: buildLocation({z: 200, dimension: 'nether'}),
  portalPairs: [
    buildPortalPair({name: 'West portal', x: -800}, {x: -100}),
    buildPortalPair({name: 'East portal', x: 800}, {x: 100}),
  ],
};
const SHORTCUT_ID =
  createTripReplay(SHORTCUT_TRIP).getActiveGuidance().route.id;

function getCurrentStepTitle(replay: ReturnType<typeof createTripReplay>) {
  const {steps, currentStepIndex} = replay.getActiveGuidance();
  return steps[currentStepIndex].title;
}

describe('rerouting', () => {
  test('does not plan again while the player is on the leg', () => {
    const replay = createTripReplay(TWO_PORTAL_TRIP);
    const {progress} = replay.state;
    replay.setPosition({x: -400, z: 20});
    expect(replay.state.progress).toBe(progress);
  });

  test('keeps the route when another is only slightly shorter', () => {
    const replay = createTripReplay(TWO_PORTAL_TRIP);
    replay.setPosition({x: 40});
    expect(getCurrentStepTitle(replay)).toBe('Go to West portal');
  });

  test('switches to a clearly shorter route', () => {
    const replay = createTripReplay(TWO_PORTAL_TRIP);
    replay.setPosition({x: 200});
    expect(getCurrentStepTitle(replay)).toBe('Go to East portal');
  });

  test('drops a shortcut that the player has travelled past', () => {
    const replay = createTripReplay(SHORTCUT_TRIP);
    replay.setPosition({x: 2500, z: 1200});
    expect(replay.getActiveGuidance().route.id).toBe(DIRECT_ROUTE_ID);
  });

  test('does not leave a shortcut for a misaligned exit', () => {
    const misalignedPair = buildPortalPair({x: 3480, z: 1800}, {x: 100, z: 0});
    const replay = createTripReplay({
      ...SHORTCUT_TRIP,
      portalPairs: [HOME_PAIR, GROVE_PAIR, misalignedPair],
    });
    replay.dispatchAction({type: 'portal-crossed'});
    expect(getCurrentStepTitle(replay)).toBe('Go to East gate');
  });

  test('plans a way out when a direct trip enters the Nether', () => {
    const replay = createTripReplay({portalPairs: [HOME_PAIR]});
    replay.setPosition({x: 60, dimension: 'nether'});
    expect(getCurrentStepTitle(replay)).toBe('Go to Hub');
  });
});

describe('steps', () => {
  test('advance when the player is in the next dimension', () => {
    const replay = createTripReplay(SHORTCUT_TRIP);
    replay.setPosition(HOME_PAIR.nether);
    expect(replay.getActiveGuidance().progressText).toBe('Step 3 of 5');
  });

  test('advance to the final leg when the Nether leg had no update', () => {
    const replay = createTripReplay(SHORTCUT_TRIP);
    replay.setPosition(GROVE_PAIR.overworld);
    expect(replay.getActiveGuidance().progressText).toBe('Step 5 of 5');
  });

  test('go back when the player returns through the first portal', () => {
    const replay = createTripReplay(SHORTCUT_TRIP);
    replay.setPosition(HOME_PAIR.nether);
    replay.setPosition(HOME_PAIR.overworld);
    expect(getCurrentStepTitle(replay)).toBe('Enter the Nether');
  });
});

describe('a selected route', () => {
  test('stays selected when another is clearly shorter', () => {
    const replay = createTripReplay(SHORTCUT_TRIP);
    replay.dispatchAction({type: 'route-selected', routeId: DIRECT_ROUTE_ID});
    replay.setPosition(HOME_PAIR.overworld);
    expect(getCurrentStepTitle(replay)).toBe('Go to Cherry Village');
  });

  test('stays selected after a visit to the Nether', () => {
    const replay = createTripReplay({
      ...SHORTCUT_TRIP,
      selectedRouteId: DIRECT_ROUTE_ID,
    });
    replay.setPosition(HOME_PAIR.nether);
    replay.setPosition(HOME_PAIR.overworld);
    expect(replay.getActiveGuidance().route.id).toBe(DIRECT_ROUTE_ID);
  });

  test('is restored from its id where it is not the default', () => {
    const position = buildPlayerPosition({x: 2500, z: 1200});
    const replay = createTripReplay({
      ...SHORTCUT_TRIP,
      position,
      selectedRouteId: SHORTCUT_ID,
    });
    expect(getCurrentStepTitle(replay)).toBe('Go to Home portal');
  });

  test('is cleared when one of its pairs is no longer linked', () => {
    const replay = createTripReplay({
      ...SHORTCUT_TRIP,
      portalPairs: [HOME_PAIR],
      selectedRouteId: SHORTCUT_ID,
    });
    expect(replay.state.selectedRouteId).toBeNull();
  });

  test('is cleared after its last portal', () => {
    const replay = createTripReplay({
      ...SHORTCUT_TRIP,
      selectedRouteId: SHORTCUT_ID,
    });
    replay.dispatchAction({type: 'portal-crossed'});
    replay.dispatchAction({type: 'portal-crossed'});
    expect(replay.state.selectedRouteId).toBeNull();
  });
});
