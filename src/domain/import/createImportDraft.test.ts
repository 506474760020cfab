import {createImportDraft} from './createImportDraft';
import {describeAssumptions} from './describeAssumptions';

function createDraft(text) {
  return createImportDraft(Buffer.from(text));
}

test.each([
  [
    '"Location" with names as the name',
    'Location,X,Z\nHome,1,2',
    {name: 0, x: 1, z: 2},
  ],
  [
    '"Location" with numbers as coordinates',
    'Name,Location\nHome,1 2 3',
    {name: 0, coordinates: 1},
  ],
  [
    '"World" with dimensions as the dimension',
    'name,x,z,World\nHome,1,2,Nether',
    {name: 0, x: 1, z: 2, dimension: 3},
  ],
  [
    '"World" with other names as no field',
    'name,x,z,World\nHome,1,2,Survival',
    {name: 0, x: 1, z: 2},
  ],
  [
    'a field name before its synonym',
    'title,name,x,z\nSir,Home,1,2',
    {name: 1, x: 2, z: 3},
  ],
  [
    'no Z when only X and Y are named',
    'name,x,y\nHome,1,2',
    {name: 0, x: 1, y: 2},
  ],
  ['no axes among four numeric columns', 'Home,800,800,100,100', {name: 0}],
])('maps %s', (_description, text, expectedMapping) => {
  expect(createDraft(text).options.mapping).toEqual(expectedMapping);
});

test('takes the default dimension from the X header', () => {
  expect(
    createDraft('Name,Nether X,Nether Z\nHub,1,2').options.defaultDimension,
  ).toBe('nether');
});

test('describes unmapped fields, unmapped columns and ignored lines', () => {
  expect(
    describeAssumptions(createDraft('My list\nname,x,z,Owner\nHome,1,2,Alex')),
  ).toEqual([
    'No dimension given: set to Overworld.',
    'No type given: set to Other.',
    'Not imported: Owner.',
    'Left out 1 line of other text.',
  ]);
});
