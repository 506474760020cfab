import {buildLocation} from '../../../../test/builders';
import {createLiveReplay} from '../../../../test/simulator/createTripReplay';

function listMilestones(distance: number, speed: number) {
  const replay = createLiveReplay({target: buildLocation({z: distance})});
  replay.emitReadings({facingDeg: 0});
  replay.emitMovement({speed, frameCount: (2 * distance) / speed});
  return replay.takeUtterances().filter(text => text.endsWith('to go'));
}

test('speaks each milestone of a walk once', () => {
  expect(listMilestones(2300, 4)).toEqual(
    ['2,000', '1,000', '500', '200', '100', '50'].map(
      distance => `${distance} blocks to go`,
    ),
  );
});

test('skips milestones that follow each other within seconds', () => {
  expect(listMilestones(1500, 30)).toEqual([
    '1,000 blocks to go',
    '500 blocks to go',
    '100 blocks to go',
  ]);
});

test('does not repeat a milestone that the player crosses again', () => {
  const replay = createLiveReplay({target: buildLocation({z: 300})});
  replay.emitReadings({facingDeg: 0});
  replay.emitMovement({frameCount: 51});
  replay.takeUtterances();
  [99, 102, 99, 102].forEach(z => replay.emitReadings({z}, 30));
  expect(replay.takeUtterances()).toEqual([]);
});
