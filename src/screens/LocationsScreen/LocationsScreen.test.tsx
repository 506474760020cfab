import {fireEvent, screen} from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  buildDatabase,
  buildLocation,
  buildPlayerPosition,
  buildPortalLink,
  buildPortalPair,
  buildTag,
  createSequentialId,
} from '../../../test/builders';
import {getListedNames, selectFilterOption} from '../../../test/locationList';
import {renderApp} from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from '../../../test/userActions';

const SEARCH_LABEL = 'Search names, tags and notes';

const home = buildLocation({name: 'Home', category: 'base', x: 300, z: -400});
const farm = buildLocation({name: 'Iron farm', category: 'farm', x: 10});
const fortress = buildLocation({name: 'Fortress', dimension: 'nether', z: 200});
const lootTag = buildTag({label: 'loot'});

async function openList(overrides = {}) {
  await renderApp(
    buildDatabase({
      locations: [home, farm, fortress],
      tags: [lootTag],
      locationTags: [{locationId: fortress.id, tagId: lootTag.id}],
      playerPositions: [buildPlayerPosition()],
      ...overrides,
    }),
  );
  await pressButton('Survival');
}

function getRow(name) {
  return screen.getByRole('button', {name});
}

function getSwipeable(name) {
  return screen
    .UNSAFE_getAllByType(Swipeable)
    .find(
      swipeable => swipeable.findAllByProps({'aria-label': name}).length > 0,
    );
}

/** Swipeable measures its actions natively, so Jest can only report the start of the drag. */
function swipeRow(name) {
  fireEvent(getSwipeable(name), 'swipeableOpenStartDrag');
}

async function performRowAction(name, actionName) {
  fireEvent(getRow(name), 'accessibilityAction', {nativeEvent: {actionName}});
  await advanceTime(0);
}

describe('rows', () => {
  test('lists only the locations of the opened world', async () => {
    const otherLocation = buildLocation({
      name: 'Igloo',
      worldId: createSequentialId(),
    });

    await openList({locations: [home, otherLocation]});

    expect(getListedNames()).toEqual(['Home']);
  });

  test('shows the coordinates, dimension and distance', async () => {
    await openList();

    expect(getRow('Home')).toHaveTextContent(
      /Overworld.*300 64 −400.*500 blocks/,
    );
  });

  test('measures the other dimension through a linked portal', async () => {
    const pair = buildPortalPair({z: 80}, {z: 10});

    await openList({
      locations: [fortress, pair.overworld, pair.nether],
      portalLinks: [buildPortalLink(pair)],
    });

    expect(getRow('Fortress')).toHaveTextContent(/270 via portal/);
  });

  test('opens the detail screen on press', async () => {
    await openList();

    await pressButton('Home');

    expect(screen.getByLabelText('X 300')).toBeOnTheScreen();
  });
});

describe('position', () => {
  test('shows no distance without a position', async () => {
    await openList({playerPositions: []});

    expect(getRow('Home')).not.toHaveTextContent(/blocks/);
  });

  test('shows the current position', async () => {
    await openList();

    expect(screen.getByText(/^You: 0 64 0\W+Overworld$/)).toBeOnTheScreen();
  });

  test('updates the distances after a position update', async () => {
    await openList();

    await pressButton('Update position');
    await enterText('X', '300');
    await pressButton('Set position');

    expect(getRow('Home')).toHaveTextContent(/400 blocks/);
  });
});

describe('sorting', () => {
  test.each([
    ['A–Z', ['Fortress', 'Home', 'Iron farm']],
    ['Nearest', ['Iron farm', 'Home', 'Fortress']],
  ])('sorts by %s', async (sortLabel, expectedNames) => {
    await openList();

    await pressButton('Sort: Recent');
    await pressControl('radio', sortLabel);

    expect(getListedNames()).toEqual(expectedNames);
  });

  test('does not offer Nearest without a position', async () => {
    await openList({playerPositions: []});

    await pressButton('Sort: Recent');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.queryByRole('radio', {name: 'Nearest'})).toBeNull();
  });
});

describe('search and filters', () => {
  test('lists the locations that match the query', async () => {
    await openList();

    await enterText(SEARCH_LABEL, 'LOOT');

    expect(getListedNames()).toEqual(['Fortress']);
  });

  test('offers to show all locations when nothing matches', async () => {
    await openList();
    await selectFilterOption('Type', 'Farm');
    await enterText(SEARCH_LABEL, 'home');

    await pressButton('Show all locations');

    expect(getListedNames()).toHaveLength(3);
  });

  test('filters by dimension', async () => {
    await openList();

    await pressButton('Dimension');
    await pressControl('radio', 'Nether');

    expect(getListedNames()).toEqual(['Fortress']);
  });

  test.each([
    ['Type', 'Farm', 'Iron farm'],
    ['Tags', 'loot', 'Fortress'],
  ])('filters by %s', async (chipName, optionName, expectedName) => {
    await openList();

    await selectFilterOption(chipName, optionName);

    expect(getListedNames()).toEqual([expectedName]);
  });

  test('clears the filters', async () => {
    await openList();
    await selectFilterOption('Type', 'Farm');

    await pressButton('Clear filters');

    expect(getListedNames()).toHaveLength(3);
  });

  test('finds a tag beyond the options that the sheet lists', async () => {
    const otherTags = Array.from({length: 60}, (_, index) =>
      buildTag({label: `area ${index}`}),
    );
    await openList({tags: [...otherTags, lootTag]});
    await pressButton('Tags');

    await enterText('Search tags', 'loo');

    expect(screen.getByRole('checkbox')).toHaveTextContent('loot');
  });

  test('drops a tag filter when the last location with that tag is deleted', async () => {
    await openList();
    await selectFilterOption('Tags', 'loot');

    await performRowAction('Fortress', 'Delete');

    expect(getListedNames()).toEqual(['Home', 'Iron farm']);
  });
});

describe('row actions', () => {
  test('deletes a location', async () => {
    await openList();

    await performRowAction('Home', 'Delete');

    expect(getListedNames()).toEqual(['Iron farm', 'Fortress']);
  });

  test('navigates to a location', async () => {
    await openList();

    await performRowAction('Home', 'Navigate');

    expect(screen.getByRole('radio', {name: 'Walk'})).toBeOnTheScreen();
  });

  test('shows the actions of one row at a time', async () => {
    await openList();

    swipeRow('Home');
    swipeRow('Fortress');

    expect(screen.getAllByRole('button', {name: 'Delete'})).toHaveLength(1);
  });

  test('does not pass the actions to the location that reuses a swiped row', async () => {
    await openList();
    swipeRow('Home');

    await enterText(SEARCH_LABEL, 'fortress');

    expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
  });

  test('offers the swipe actions to screen readers', async () => {
    await openList();

    expect(getRow('Home').props.accessibilityActions).toMatchObject([
      {label: 'Navigate'},
      {label: 'Delete'},
    ]);
  });

  test('restores several quick deletions with Undo', async () => {
    await openList();
    await performRowAction('Home', 'Delete');
    await performRowAction('Fortress', 'Delete');

    await pressButton('Undo');

    expect(getListedNames()).toHaveLength(3);
  });
});

test.each([
  ['Import', 'Import'],
  ['Back up', 'Backups'],
  ['Settings', 'Settings'],
])('the menu action %s opens %s', async (actionName, expectedTitle) => {
  await openList();
  await pressButton('Menu');

  await pressButton(actionName);

  expect(
    await screen.findByRole('heading', {name: expectedTitle}),
  ).toBeOnTheScreen();
});

describe('adding', () => {
  test.each(['Scan', 'From gallery', 'Manual'])('offers %s', async name => {
    await openList();

    await pressButton('Add');

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  test('offers Import in an empty world', async () => {
    await openList({locations: [], tags: [], locationTags: []});

    expect(screen.getByRole('button', {name: 'Import'})).toBeOnTheScreen();
  });
});
