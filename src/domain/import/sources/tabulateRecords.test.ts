import {previewText} from '../../../../test/importHelpers';

function importRecords(records) {
  return previewText(JSON.stringify(records)).validRows;
}

test('reads one field from records that use different synonyms for it', () => {
  const rows = importRecords([
    {name: 'Hub', x: 1, z: 2, dim: 'nether'},
    {name: 'City', x: 3, z: 4, dimension: 'end'},
  ]);

  expect(rows.map(row => row.dimension)).toEqual(['nether', 'end']);
});

test('keeps the preferred key when a record also has its synonym', () => {
  const rows = importRecords([{label: 'H', name: 'Hub', x: 1, z: 2}]);

  expect(rows[0].name).toBe('Hub');
});
