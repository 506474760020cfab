import {buildLocation} from '../../../../test/builders';
import {createLiveReplay} from '../../../../test/simulator/createTripReplay';

/** The player has walked south for ten seconds, and the first instruction is consumed. */
function createOnCourseReplay(target = buildLocation({z: 950})) {
  const replay = createLiveReplay({target});
  replay.emitReadings({facingDeg: 0});
  replay.emitMovement({frameCount: 20});
  replay.takeUtterances();
  return replay;
}

function walkFacing(
  replay: ReturnType<typeof createLiveReplay>,
  yawDeg: number,
  frameCount: number,
) {
  replay.emitReadings({facingDeg: yawDeg});
  replay.emitMovement({yawDeg, frameCount});
}

test('corrects a player who leaves the course', () => {
  const replay = createOnCourseReplay();
  walkFacing(replay, 40, 6);
  expect(replay.takeUtterances()).toEqual(['Turn left 40 degrees. 910 blocks']);
});

test('stays silent while the facing oscillates around the straight-ahead boundary', () => {
  const replay = createOnCourseReplay();
  [13, 17, 13, 17, 13, 17].forEach(yawDeg => walkFacing(replay, yawDeg, 6));
  expect(replay.takeUtterances()).toEqual([]);
});

test('stays silent for a misread facing that repeats for three frames', () => {
  const replay = createOnCourseReplay();
  replay.emitMisreads({facingDeg: 80}, 3);
  replay.emitMovement();
  expect(replay.takeUtterances()).toEqual([]);
});

test('corrects a player who stands and looks around only once', () => {
  const replay = createOnCourseReplay();
  [90, 0, 200, 0, 270].forEach(facingDeg =>
    replay.emitReadings({facingDeg}, 20),
  );
  expect(replay.takeUtterances()).toHaveLength(1);
});

test('speaks an ignored correction only four times in a minute', () => {
  const replay = createOnCourseReplay();
  walkFacing(replay, 90, 120);
  expect(replay.takeUtterances()).toHaveLength(4);
});

test('announces an overshoot', () => {
  const replay = createOnCourseReplay(buildLocation({x: 11, z: 70}));
  replay.emitMovement({frameCount: 30});
  expect(replay.takeUtterances()).toContainEqual(
    expect.stringMatching(/^You passed Home\. Turn/),
  );
});

test('does not call a turn back before the target an overshoot', () => {
  const replay = createOnCourseReplay(buildLocation({z: 70}));
  walkFacing(replay, 180, 6);
  expect(replay.takeUtterances()).toEqual(['Turn around. 36 blocks']);
});
