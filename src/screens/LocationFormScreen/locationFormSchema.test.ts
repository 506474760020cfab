import {createNewFormValues} from './locationFormSchema';

const reading = {
  x: 120,
  y: 70,
  z: -340,
  facingDeg: null,
  dimension: 'nether',
  biome: 'Warped Forest',
};

test('takes the coordinates, dimension and biome from a prefill', () => {
  expect(createNewFormValues({reading}, 'end')).toMatchObject({
    coordinates: {x: '120', y: '70', z: '-340'},
    dimension: 'nether',
    biome: 'Warped Forest',
  });
});

test('attaches the image of a prefill that has no reading', () => {
  const image = {filePath: '/cache/picked.png'};

  expect(createNewFormValues({reading: null, image}).addedImages).toEqual([
    image,
  ]);
});
