import {confirmReading} from './confirmReading';

const READING = {
  x: 120,
  y: 64,
  z: -340,
  facingDeg: 92.4,
  dimension: 'nether',
  biome: 'Nether Wastes',
};

function buildReadings(count, overrides) {
  return Array(count).fill({...READING, ...overrides});
}

test('confirms a position that five readings agree on', () => {
  expect(confirmReading(buildReadings(5))).toEqual(READING);
});

test('does not confirm a position after four readings', () => {
  expect(confirmReading(buildReadings(4))).toBeNull();
});

test('returns null while the margin over a competing position is four', () => {
  const misreads = buildReadings(2, {z: 340});

  expect(confirmReading([...misreads, ...buildReadings(6)])).toBeNull();
});

test('confirms once the margin over a competing position is five', () => {
  const misreads = buildReadings(2, {z: 340});

  expect(confirmReading([...misreads, ...buildReadings(7)])).toEqual(READING);
});

test('takes the most frequent facing', () => {
  const readings = [
    ...buildReadings(3),
    ...buildReadings(2, {facingDeg: 82.4}),
  ];

  expect(confirmReading(readings).facingDeg).toBe(92.4);
});

test('takes the latest facing of a player who is turning', () => {
  const readings = [10, 20, 30, 40, 50].map(facingDeg => ({
    ...READING,
    facingDeg,
  }));

  expect(confirmReading(readings).facingDeg).toBe(50);
});

test('keeps the fields that only one reading has', () => {
  const croppedReadings = buildReadings(2, {
    facingDeg: null,
    dimension: null,
    biome: null,
  });

  expect(
    confirmReading([...croppedReadings, READING, ...croppedReadings]),
  ).toEqual(READING);
});
