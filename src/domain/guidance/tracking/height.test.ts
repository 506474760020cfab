import {buildPlayerPosition} from '../../../../test/builders';
import {createLiveReplay} from '../../../../test/simulator/createTripReplay';

test('ignores a misread Y that repeats for three frames', () => {
  const replay = createLiveReplay();
  replay.emitReadings({y: 64}, 4);
  replay.emitMisreads({y: 664}, 3);
  expect(replay.state.pose?.y).toBe(64);
});

test('follows a climb without delay', () => {
  const replay = createLiveReplay();
  [64, 65, 66, 67, 68, 69, 70].forEach(y => replay.emitReadings({y}));
  expect(replay.state.pose?.y).toBe(70);
});

test('follows a fall once four readings agree', () => {
  const replay = createLiveReplay();
  replay.emitReadings({y: 64}, 8);
  replay.emitReadings({y: 20}, 4);
  expect(replay.state.pose?.y).toBe(20);
});

test('keeps the known Y when readings have none', () => {
  const replay = createLiveReplay({position: buildPlayerPosition({y: 12})});
  replay.emitReadings({x: 3, y: null}, 6);
  expect(replay.state.pose).toMatchObject({x: 3, y: 12});
});
