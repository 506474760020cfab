import licenses from './licenses.json';
import appManifest from '../../package.json';
import {collectLicenses} from '../../scripts/collectLicenses';

test('lists every dependency in package.json', () => {
  expect(licenses.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(appManifest.dependencies)),
  );
});

test('equals the output of `npm run licenses`', () => {
  expect(licenses).toEqual(collectLicenses());
});

test.each([
  ['pretendard', 'SIL OPEN FONT LICENSE Version 1.1'],
  ['lucide-react-native', 'Lucide Icons and Contributors'],
])('contains the notice of %s', (name, notice) => {
  expect(licenses.find(entry => entry.name === name).text).toContain(notice);
});
