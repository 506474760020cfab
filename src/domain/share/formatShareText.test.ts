import {formatShareText} from './formatShareText';

const GATE = {
  name: 'Gate 2',
  x: -45,
  y: 80,
  z: 130,
  dimension: 'nether',
  biome: null,
  notes: '',
};
const GATE_TEXT = 'Gate 2 — -45 80 130 (Nether)';

test('writes the stored coordinates with an ASCII minus and omits empty fields', () => {
  expect(formatShareText(GATE, [])).toBe(GATE_TEXT);
});

test('writes biome, tags and notes in order', () => {
  const location = {...GATE, biome: 'Basalt Deltas', notes: 'Bring gold'};

  expect(formatShareText(location, ['hub', 'ice road'])).toBe(
    `${GATE_TEXT} · Basalt Deltas · #hub #ice road · Bring gold`,
  );
});

test('labels notes that would parse as a biome', () => {
  expect(formatShareText({...GATE, notes: 'Bring gold'}, [])).toBe(
    `${GATE_TEXT} · Notes: Bring gold`,
  );
});

test('labels notes that would parse as tags', () => {
  expect(
    formatShareText({...GATE, biome: 'Plains', notes: '#1 spot'}, []),
  ).toBe(`${GATE_TEXT} · Plains · Notes: #1 spot`);
});

test('writes each line break as a space', () => {
  expect(formatShareText({...GATE, notes: 'Left\r\nright\nup'}, ['hub'])).toBe(
    `${GATE_TEXT} · #hub · Left right up`,
  );
});

test('writes a field separator in a biome or a tag as a space', () => {
  expect(formatShareText({...GATE, biome: 'Ice·spikes'}, ['a·b'])).toBe(
    `${GATE_TEXT} · Ice spikes · #a b`,
  );
});

test('writes a tag prefix inside a tag as a space', () => {
  expect(formatShareText(GATE, ['farm#2'])).toBe(`${GATE_TEXT} · #farm 2`);
});
