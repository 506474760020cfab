import {serializeMembers} from './jsonFiles';

function serializeObject(object) {
  return `{${[...serializeMembers(object)].join('')}}`;
}

test.each([0, 1, 200, 201, 1000])(
  'equals JSON.stringify for an array of %i records',
  length => {
    const object = {
      records: Array.from({length}, (_value, index) => ({index})),
      last: null,
    };

    expect(serializeObject(object)).toBe(JSON.stringify(object));
  },
);

test('omits an undefined member', () => {
  expect(serializeObject({first: undefined, second: 2})).toBe('{"second":2}');
});
