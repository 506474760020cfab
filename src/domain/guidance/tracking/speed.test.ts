import {createLiveReplay} from '../../../../test/simulator/createTripReplay';

function createRidingReplay() {
  const replay = createLiveReplay();
  replay.emitMovement({speed: 10, frameCount: 20});
  return replay;
}

test('uses a steady measured speed for the ETA', () => {
  expect(createRidingReplay().getGuidance()).toMatchObject({
    etaText: '1:30',
    isEtaMeasured: true,
  });
});

test('uses the travel mode until the speed has been steady for five seconds', () => {
  const replay = createLiveReplay();
  replay.emitMovement({speed: 10, frameCount: 10});
  expect(replay.getActiveGuidance().isEtaMeasured).toBe(false);
});

test('returns to the travel mode when the player stops', () => {
  const replay = createRidingReplay();
  replay.emitReadings({}, 5);
  expect(replay.getGuidance()).toMatchObject({
    etaText: '3:29',
    isEtaMeasured: false,
  });
});

test('returns to the travel mode when tracking is lost', () => {
  const replay = createRidingReplay();
  replay.advanceClock(5000);
  expect(replay.getActiveGuidance().isEtaMeasured).toBe(false);
});

test('holds the measured speed through small changes', () => {
  const replay = createRidingReplay();
  replay.emitMovement({speed: 10.4, frameCount: 20});
  expect(replay.state.tracker?.steadySpeed).toBe(10);
});

test('adopts a new steady speed', () => {
  const replay = createRidingReplay();
  replay.emitMovement({speed: 40, frameCount: 12});
  expect(replay.state.tracker?.steadySpeed).toBe(40);
});
