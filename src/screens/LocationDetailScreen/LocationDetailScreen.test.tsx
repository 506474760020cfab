import {fireEvent, screen} from '@testing-library/react-native';

import {WRITE_FAILURE_MESSAGE} from '@/atoms/commitChanges';
import {TOAST_DURATION_MS} from '@/atoms/toast';

import {
  buildDatabase,
  buildLocation,
  buildPlayerPosition,
  buildPortalPair,
  buildScreenshot,
} from '../../../test/builders';
import {IMAGE_BASE64, openDetail} from '../../../test/locationActions';
import {
  getLinkedNames,
  homePortal,
  homeScreenshot,
  PORTAL_WORLD,
  swampPortal,
} from '../../../test/portalWorld';
import {getStoredDatabase} from '../../../test/renderApp';
import {advanceTime, enterText, pressButton} from '../../../test/userActions';

const HOME_SCREENSHOT_PATH = `/documents/${homeScreenshot.filePath}`;

describe('fields', () => {
  test('shows every field of the location', async () => {
    await openDetail('Home portal');

    for (const text of [
      'Home portal',
      'Overworld',
      /Plains/,
      /^Portal/,
      '136',
      '65',
      '−328',
      'Bring flint.',
      'spawn',
      'Safe',
      'Visited 9 times',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Home portal', 'In the Nether: X 17, Z −41'],
    ['Hub', 'In the Overworld: X 136, Z −328'],
  ])('converts the coordinates of %s', async (name, expectedText) => {
    await openDetail(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers neither conversion nor link in the End', async () => {
    const location = buildLocation({category: 'portal', dimension: 'end'});

    await openDetail('Home', buildDatabase({locations: [location]}));

    expect(screen.getByText('In the End')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^In the (Nether|Overworld)|Link portal/),
    ).not.toBeOnTheScreen();
  });

  test.each([
    ['Home portal', /100 blocks away/],
    ['Hub', /100 blocks via portal/],
  ])('shows the distance to %s', async (name, expectedText) => {
    const playerPositions = [buildPlayerPosition({x: 36, z: -328})];

    await openDetail(name, {...PORTAL_WORLD, playerPositions});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says when the player is at the location', async () => {
    const playerPositions = [buildPlayerPosition({x: 136, z: -328})];

    await openDetail('Home portal', {...PORTAL_WORLD, playerPositions});

    expect(screen.getByText(/You’re here/)).toBeOnTheScreen();
  });

  test('offers the form for a location without notes or tags', async () => {
    await openDetail('Swamp portal');

    await pressButton('Add notes or tags');

    expect(screen.getByText('Edit location')).toBeOnTheScreen();
  });

  test('copies the coordinates with the ASCII minus', async () => {
    const {clipboard} = await openDetail('Home portal');

    await pressButton('Copy');

    expect(clipboard.setText).toHaveBeenCalledWith('136 65 -328');
  });
});

describe('screenshots', () => {
  test('steps through the screenshots full screen', async () => {
    const secondScreenshot = buildScreenshot(homePortal.id);
    const screenshots = [homeScreenshot, secondScreenshot];
    await openDetail('Home portal', {...PORTAL_WORLD, screenshots});

    await pressButton('Open screenshot 1');
    await pressButton('Next screenshot');

    expect(screen.getByLabelText('Screenshot')).toHaveProp('source', {
      uri: `file:///documents/${secondScreenshot.filePath}`,
    });
  });

  test('returns to the detail when the viewer closes', async () => {
    await openDetail('Home portal');
    await pressButton('Open screenshot 1');

    await pressButton('Close screenshot');

    expect(screen.getByText('Navigate')).toBeOnTheScreen();
  });

  test('says when an image file is missing', async () => {
    await openDetail('Home portal');

    fireEvent(screen.getByLabelText('Screenshot'), 'error');

    expect(screen.getByText('Image missing')).toBeOnTheScreen();
  });
});

describe('portal link', () => {
  async function openPortalPicker(database) {
    await openDetail('Swamp portal', database);
    await pressButton('Link portal');
  }

  test('lists the best-aligned candidate first', async () => {
    await openPortalPicker();

    const [first, second] = screen.getAllByLabelText(/lined up/i);

    expect(first).toHaveTextContent(/^Swamp gate.*Lined up/);
    expect(second).toHaveTextContent(/^Hub.*Not lined up/);
  });

  test('links an aligned candidate at once', async () => {
    await openPortalPicker();

    await pressButton(/^Swamp gate,/);

    expect(
      screen.getByText('Nether · 102 70 100 · lined up'),
    ).toBeOnTheScreen();
  });

  test('links a misaligned candidate on request, and advises where to build', async () => {
    await openPortalPicker();

    await pressButton(/^Hub,/);
    await pressButton('Link anyway');

    expect(screen.getByText('Linked to Hub')).toBeOnTheScreen();
    expect(
      screen.getByText(/Build the Nether portal at X 100, Z 100/),
    ).toBeOnTheScreen();
  });

  test('returns to the candidates when the warning is cancelled', async () => {
    await openPortalPicker();

    await pressButton(/^Hub,/);
    await pressButton('Cancel');

    expect(screen.getByLabelText(/^Hub,.*linked$/)).toBeOnTheScreen();
  });

  test('creates the partner at the converted coordinates', async () => {
    await openPortalPicker();

    await pressButton('Create partner portal');

    expect(
      screen.getByText('Nether · 100 70 100 · lined up'),
    ).toBeOnTheScreen();
  });

  test('does not offer to create a partner that already exists', async () => {
    await openDetail('Home portal');

    await pressButton('Change link');

    expect(screen.getByLabelText(/^Hub,.*current$/)).toBeOnTheScreen();
    expect(screen.queryByText('Create partner portal')).not.toBeOnTheScreen();
  });

  test('finds a candidate beyond the listed rows by name', async () => {
    const gates = Array.from(
      {length: 25},
      (_, index) =>
        buildPortalPair({}, {name: `Gate ${index}`, x: -index}).nether,
    );
    const recentPortal = {...swampPortal, lastUsedAt: new Date().toISOString()};
    await openPortalPicker(
      buildDatabase({locations: [recentPortal, ...gates]}),
    );

    await enterText('Search all Nether portals', 'gate 24');

    expect(screen.getByText('Gate 24')).toBeOnTheScreen();
  });

  test('removes a link', async () => {
    const services = await openDetail('Home portal');

    await pressButton('Change link');
    await pressButton('Remove link');

    expect(getStoredDatabase(services).portalLinks).toEqual([]);
  });

  test('opens the detail of the partner', async () => {
    await openDetail('Home portal');

    await pressButton(/^Linked to Hub/);

    expect(screen.getByRole('heading', {name: 'Hub'})).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  const HOME_TEXT =
    'Home portal — 136 65 -328 (Overworld) · Plains · #spawn #Safe · Bring flint.';

  test('shares only text without screenshots', async () => {
    const {shareSheet} = await openDetail('Hub');

    await pressButton('Share');

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      'Hub — 17 70 -41 (Nether) · #Safe',
    );
  });

  test('attaches a cache copy of each screenshot', async () => {
    const {shareSheet, fileSystem} = await openDetail('Home portal');

    await pressButton('Share');

    const copyPath = '/cache/shared-screenshots/screenshot-1.png';
    expect(shareSheet.shareFiles).toHaveBeenCalledWith([copyPath], HOME_TEXT);
    expect(await fileSystem.readBase64(copyPath)).toBe(IMAGE_BASE64);
  });

  test('shares the text when the image file is missing', async () => {
    const {shareSheet, fileSystem} = await openDetail('Home portal');
    await fileSystem.deletePath(HOME_SCREENSHOT_PATH);

    await pressButton('Share');

    expect(shareSheet.shareText).toHaveBeenCalledWith(HOME_TEXT);
  });

  test('shares once on a double tap', async () => {
    const {shareSheet} = await openDetail('Home portal');

    fireEvent.press(screen.getByLabelText('Share'));
    fireEvent.press(screen.getByLabelText('Share'));
    await advanceTime(0);

    expect(shareSheet.shareFiles).toHaveBeenCalledTimes(1);
  });

  test('shows no error when the player cancels', async () => {
    const {shareSheet} = await openDetail('Home portal');
    shareSheet.shareFiles.mockResolvedValue('cancelled');

    await pressButton('Share');

    expect(screen.queryByText(/^Couldn’t share/)).not.toBeOnTheScreen();
  });

  test('shows an error when sharing fails', async () => {
    const {shareSheet} = await openDetail('Home portal');
    shareSheet.shareFiles.mockRejectedValue(new Error('No share target'));

    await pressButton('Share');

    expect(screen.getByText(/^Couldn’t share/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function deleteFromList(name) {
    await pressButton(name);
    await pressButton('Delete location');
  }

  function failNextWrite({keyValueStore}) {
    jest.spyOn(keyValueStore, 'setString').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
  }

  test('returns to a list without the location', async () => {
    await openDetail('Home portal');

    await pressButton('Delete location');

    expect(screen.getByText('Swamp portal')).toBeOnTheScreen();
    expect(screen.queryByText('Home portal')).not.toBeOnTheScreen();
  });

  test('deletes the image file after the undo period', async () => {
    const {fileSystem} = await openDetail('Home portal');

    await pressButton('Delete location');
    await advanceTime(TOAST_DURATION_MS);
    await advanceTime(15_000);

    expect(await fileSystem.hasFile(HOME_SCREENSHOT_PATH)).toBe(false);
  });

  test('undoes several quick deletions with their link and image file', async () => {
    const services = await openDetail('Home portal');
    await pressButton('Delete location');
    for (const name of ['Hub', 'Swamp portal', 'Swamp gate']) {
      await advanceTime(TOAST_DURATION_MS - 500);
      await deleteFromList(name);
    }

    await pressButton('Undo');
    await advanceTime(15_000);

    expect(getLinkedNames(getStoredDatabase(services))).toEqual([
      ['Home portal', 'Hub'],
    ]);
    expect(await services.fileSystem.hasFile(HOME_SCREENSHOT_PATH)).toBe(true);
  });

  test('does not undo a deletion whose toast has expired', async () => {
    await openDetail('Home portal');
    await pressButton('Delete location');
    await advanceTime(TOAST_DURATION_MS);
    await deleteFromList('Hub');

    await pressButton('Undo');

    expect(screen.getByText('Hub')).toBeOnTheScreen();
    expect(screen.queryByText('Home portal')).not.toBeOnTheScreen();
  });

  test('stays on the detail when the deletion fails', async () => {
    failNextWrite(await openDetail('Home portal'));

    await pressButton('Delete location');

    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Linked to Hub')).toBeOnTheScreen();
  });

  test('offers Undo again when it fails', async () => {
    const services = await openDetail('Home portal');
    await pressButton('Delete location');
    failNextWrite(services);

    await pressButton('Undo');
    await pressButton('Undo');

    expect(screen.getByText('Home portal')).toBeOnTheScreen();
  });

  test('explains a detail whose location was deleted further up the stack', async () => {
    await openDetail('Home portal');
    await pressButton(/^Linked to Hub/);
    await pressButton(/^Linked to Home portal/);

    await pressButton('Delete location');
    await pressButton('Back');

    expect(screen.getByText('Location deleted')).toBeOnTheScreen();
  });
});
