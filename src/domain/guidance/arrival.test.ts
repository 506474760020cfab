import fc from 'fast-check';

import {buildLocation} from '../../../test/builders';
import {
  createLiveReplay,
  createTripReplay,
} from '../../../test/simulator/createTripReplay';

describe('with an entered position', () => {
  test('vibrates, speaks and records once per trip', () => {
    const replay = createTripReplay();
    [992, 900, 1000].forEach(z => replay.setPosition({z}));
    expect(replay.effects).toEqual([
      {type: 'vibrate'},
      {type: 'speak', text: 'Arrived'},
      {type: 'record-arrival', locationId: replay.state.config.target.id},
    ]);
  });

  test('does not arrive one block outside the radius', () => {
    const replay = createTripReplay({arrivalRadius: 20});
    replay.setPosition({z: 979});
    expect(replay.state.hasArrived).toBe(false);
  });

  test('does not arrive at the same coordinates in another dimension', () => {
    const replay = createTripReplay();
    replay.setPosition({z: 1000, dimension: 'nether'});
    expect(replay.state.hasArrived).toBe(false);
  });

  test('arrives at any height and speaks the difference', () => {
    const replay = createTripReplay();
    replay.setPosition({y: 110, z: 1000});
    expect(replay.takeUtterances()).toEqual([
      'Arrived. It is 46 blocks below you',
    ]);
  });
});

describe('opened within the radius', () => {
  const target = buildLocation({z: 5});

  test('asks for a position instead of arriving', () => {
    const replay = createTripReplay({target});
    replay.dispatchAction({type: 'opened'});
    expect([replay.getGuidance().kind, replay.effects]).toEqual([
      'within-radius',
      [],
    ]);
  });

  test('arrives on an update with unchanged values', () => {
    const replay = createTripReplay({target});
    replay.setPosition({});
    expect(replay.state.hasArrived).toBe(true);
  });

  test('arrives after four live readings', () => {
    const replay = createLiveReplay({target});
    replay.emitReadings({}, 4);
    expect(replay.state.hasArrived).toBe(true);
  });
});

describe('in live tracking', () => {
  test('arrives at the first reading within the radius of a steady approach', () => {
    const replay = createLiveReplay({target: buildLocation({z: 28})});
    replay.emitMovement({frameCount: 10});
    expect(replay.state).toMatchObject({hasArrived: true, pose: {z: 20}});
  });

  test('stops tracking on arrival', () => {
    const replay = createLiveReplay({target: buildLocation({z: 20})});
    replay.emitMovement();
    expect(replay.getGuidance().trackingStatus).toBe('off');
  });

  test('arrives between two readings that are both outside the radius', () => {
    const replay = createLiveReplay({target: buildLocation({x: 7, z: 97})});
    replay.emitMovement({speed: 30, frameCount: 7});
    expect(replay.state.hasArrived).toBe(true);
  });

  test('ignores a segment between readings over two seconds apart', () => {
    const replay = createLiveReplay({target: buildLocation({z: 160})});
    replay.emitMovement({speed: 30});
    replay.advanceClock(2000);
    replay.emitReadings({z: 195});
    replay.emitMovement({speed: 30});
    expect(replay.state.hasArrived).toBe(false);
  });

  test('ignores the segment of a teleport', () => {
    const replay = createLiveReplay({target: buildLocation({x: 500, z: 500})});
    replay.emitReadings({}, 6);
    replay.emitReadings({x: 1000, z: 1000}, 6);
    expect(replay.state).toMatchObject({pose: {x: 1000}, hasArrived: false});
  });

  test('does not arrive on wrong first readings', () => {
    const replay = createLiveReplay();
    replay.emitMisreads({z: 1000}, 3);
    replay.emitMovement();
    expect(replay.state.hasArrived).toBe(false);
  });

  test('does not arrive when a misread makes a fast player appear to stop', () => {
    const replay = createLiveReplay({target: buildLocation({z: 130})});
    replay.emitMovement({speed: 30});
    replay.emitMisreads({z: 122}, 3);
    expect(replay.state.hasArrived).toBe(false);
  });

  test('never arrives on a misread of up to three frames', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 13, max: 60}),
        fc.integer({min: -8, max: 8}),
        fc.integer({min: 1, max: 3}),
        fc.nat(6),
        (distance, offset, frameCount, unreadableCount) => {
          const replay = createLiveReplay({
            target: buildLocation({z: distance}),
          });
          replay.emitReadings({}, 6);
          replay.advanceClock(500 * unreadableCount);
          replay.emitMisreads({z: distance + offset}, frameCount);
          replay.emitReadings({}, 6);
          expect(replay.state.hasArrived).toBe(false);
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});
