import {DIRECT_ROUTE_ID} from './buildRoute';
import {buildLocation, buildPortalPair} from '../../../test/builders';
import {
  createTripReplay,
  HOME_PAIR,
  SHORTCUT_TRIP,
} from '../../../test/simulator/createTripReplay';

const FORTRESS = buildLocation({x: 96, z: -40, dimension: 'nether'});

test('lists the steps in order with their times', () => {
  const {steps} = createTripReplay(SHORTCUT_TRIP).getActiveGuidance();
  expect(
    steps.map(({title, caption, durationText}) => [
      title,
      caption,
      durationText,
    ]),
  ).toEqual([
    ['Go to Home portal', '244 blocks · 136 65 −328', '0:57'],
    ['Enter the Nether', 'You come out at Hub, 17 70 −41', null],
    ['Go to East gate', '484 blocks · 426 72 217', '1:53'],
    [
      'Exit to the Overworld',
      'You come out at Grove portal, 3410 88 1743',
      null,
    ],
    ['Go to Cherry Village', '103 blocks · 3488 92 1810', '0:24'],
  ]);
});

test('calculates the ETA over all remaining legs', () => {
  expect(createTripReplay(SHORTCUT_TRIP).getActiveGuidance().etaText).toBe(
    '3:13',
  );
});

test('offers both routes with their times', () => {
  expect(
    createTripReplay(SHORTCUT_TRIP).getActiveGuidance().routeOptions,
  ).toMatchObject([
    {
      title: 'Through the Nether',
      durationText: '3:13',
      caption: '831 blocks · fastest',
      isSelected: true,
    },
    {
      title: 'Overworld only',
      durationText: '14:41',
      caption: '3,790 blocks',
      isSelected: false,
    },
  ]);
});

test('offers no options when there is one route', () => {
  expect(createTripReplay().getActiveGuidance().routeOptions).toEqual([]);
});

test('states the time that the shortcut saves', () => {
  expect(createTripReplay(SHORTCUT_TRIP).getActiveGuidance().progressText).toBe(
    'Step 1 of 5 · the Nether saves 11:28',
  );
});

test('states the time that a declined shortcut would save', () => {
  const replay = createTripReplay({
    ...SHORTCUT_TRIP,
    selectedRouteId: DIRECT_ROUTE_ID,
  });
  expect(replay.getActiveGuidance().progressText).toBe(
    'Direct route · the Nether would save 11:28',
  );
});

test('makes the portal step current near the portal', () => {
  const replay = createTripReplay(SHORTCUT_TRIP);
  replay.setPosition({x: HOME_PAIR.overworld.x + 8, z: HOME_PAIR.overworld.z});
  expect(replay.getGuidance()).toMatchObject({
    isAtPortal: true,
    currentStepIndex: 1,
  });
});

test('shows no time for a completed step', () => {
  const replay = createTripReplay(SHORTCUT_TRIP);
  replay.dispatchAction({type: 'portal-crossed'});
  expect(replay.getActiveGuidance().steps[0].durationText).toBeNull();
});

test('says where to build a portal when none is linked', () => {
  expect(
    createTripReplay({target: FORTRESS}).getActiveGuidance().steps[1].warning,
  ).toBe('No linked portal; build one at 768 −320');
});

test('warns on the step through a misaligned pair', () => {
  const portalPairs = [buildPortalPair({x: 800, z: 800}, {x: 140, z: 100})];
  const {steps} = createTripReplay({
    target: FORTRESS,
    portalPairs,
  }).getActiveGuidance();
  expect(steps.map(step => step.warning)).toEqual([
    null,
    expect.stringContaining('don’t line up'),
    null,
  ]);
});
