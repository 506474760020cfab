import {buildDatabase, buildLocation} from '../builders';
import {getListedNames} from '../locationList';
import {renderApp} from '../renderApp';
import {pressButton, pressControl} from '../userActions';

test('check 11: Most used orders locations used 5, 2 and 9 times as 9, 5, 2', async () => {
  const locations = [5, 2, 9].map(useCount =>
    buildLocation({name: `Used ${useCount}`, useCount}),
  );
  await renderApp(buildDatabase({locations}));
  await pressButton('Survival');

  await pressButton('Sort: Recent');
  await pressControl('radio', 'Most used');

  expect(getListedNames()).toEqual(['Used 9', 'Used 5', 'Used 2']);
});
