import {fireEvent, screen} from '@testing-library/react-native';

import {WRITE_FAILURE_MESSAGE} from '@/atoms/commitChanges';
import {IMAGE_TOO_LARGE_MESSAGE} from '@/models/imageLimits';

import {
  fillForm,
  IMAGE_BASE64,
  openEditForm,
  openNewForm,
  preparePickedImages,
} from '../../../test/locationActions';
import {getLinkedNames, PORTAL_WORLD} from '../../../test/portalWorld';
import {getStoredDatabase} from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from '../../../test/userActions';

async function saveForm(services) {
  await pressButton('Save');
  return getStoredDatabase(services);
}

describe('biome', () => {
  test('searches the biomes of the selected dimension', async () => {
    await openNewForm();
    await pressControl('radio', 'Nether');
    await pressButton(/^Biome/);

    await enterText('Search or type your own', 'forest');

    expect(
      screen.getAllByText(/Forest/).map(text => text.props.children),
    ).toEqual(['Crimson Forest', 'Warped Forest']);
  });

  test.each([
    ['Desert', 'Desert'],
    ['No biome', null],
  ])('stores the option "%s"', async (optionName, expectedBiome) => {
    const services = await openEditForm('Home portal');
    await pressButton(/^Biome/);

    await pressControl('radio', optionName);

    expect((await saveForm(services)).locations[0].biome).toBe(expectedBiome);
  });

  test('stores free text', async () => {
    const services = await openEditForm('Home portal');
    await pressButton(/^Biome/);

    await enterText('Search or type your own', 'Lavender Field ');
    await pressButton('Use “Lavender Field”');

    expect((await saveForm(services)).locations[0].biome).toBe(
      'Lavender Field',
    );
  });
});

describe('tags', () => {
  async function openTagPicker() {
    const services = await openEditForm('Hub');
    await pressButton(/^Tags/);
    return services;
  }

  async function closeTagPicker() {
    await pressButton('Done');
    return screen.getByRole('button', {name: /^Tags/});
  }

  test('suggests the tags of the world', async () => {
    await openTagPicker();

    await pressButton('Add tag spawn');

    expect(await closeTagPicker()).toHaveTextContent(/Safe, spawn$/);
  });

  test('adds the typed tag on the return key', async () => {
    await openTagPicker();

    await enterText('Add a tag', 'ice');
    fireEvent(screen.getByLabelText('Add a tag'), 'submitEditing');
    await advanceTime(0);

    expect(screen.getByLabelText('Remove tag ice')).toBeOnTheScreen();
  });

  test('stores a tag that is still in the input on Done', async () => {
    const services = await openTagPicker();

    await enterText('Add a tag', 'ice road');
    await closeTagPicker();

    expect((await saveForm(services)).tags[2].label).toBe('ice road');
  });

  test('uses the existing spelling of a typed tag', async () => {
    await openTagPicker();

    await enterText('Add a tag', 'SPAWN');

    expect(await closeTagPicker()).toHaveTextContent(/Safe, spawn$/);
  });

  test('removes a tag', async () => {
    await openTagPicker();

    await pressButton('Remove tag Safe');

    expect(await closeTagPicker()).toHaveTextContent(/None$/);
  });
});

describe('partner portal', () => {
  test.each([
    [/^Swamp gate,/, 'Swamp gate'],
    ['Create partner portal', 'Cave (Nether)'],
  ])('links a new portal through %s', async (buttonName, partnerName) => {
    const services = await openNewForm(PORTAL_WORLD);
    await fillForm({X: '810', Z: '800'});
    await pressControl('radio', 'Portal');

    await pressButton(/^Partner portal/);
    await pressButton(buttonName);

    expect(getLinkedNames(await saveForm(services))).toContainEqual([
      'Cave',
      partnerName,
    ]);
  });

  test('asks for coordinates before listing candidates', async () => {
    await openNewForm();
    await pressControl('radio', 'Portal');

    await pressButton(/^Partner portal/);

    expect(screen.getByText('Enter a whole number for X.')).toBeOnTheScreen();
  });

  test.each(['Base', 'Nether'])(
    'removes the link after a confirmed change to %s',
    async optionName => {
      const services = await openEditForm('Home portal');
      await pressControl('radio', optionName);

      expect((await saveForm(services)).portalLinks).toHaveLength(1);
      await pressButton('Remove link and save');

      expect(getStoredDatabase(services).portalLinks).toEqual([]);
    },
  );

  test('keeps the link when the category is changed back', async () => {
    const services = await openEditForm('Home portal');

    await pressControl('radio', 'Base');
    await pressControl('radio', 'Portal');

    expect((await saveForm(services)).portalLinks).toEqual(
      PORTAL_WORLD.portalLinks,
    );
    expect(screen.getByText('Linked to Hub')).toBeOnTheScreen();
  });

  test('shows the duplicate warning after the link warning', async () => {
    await openEditForm('Home portal');
    await fillForm({Name: 'Swamp portal', X: '800', Y: '70', Z: '800'});
    await pressControl('radio', 'Base');

    await pressButton('Save');
    await pressButton('Remove link and save');

    expect(screen.getByText('Save anyway')).toBeOnTheScreen();
  });
});

describe('screenshots', () => {
  async function addImages(services, imageCount, overrides) {
    await preparePickedImages(services, imageCount, overrides);
    await pressButton(/^Add screenshots/);
  }

  test('stores a copy of a picked image', async () => {
    const services = await openNewForm();
    await fillForm();
    await addImages(services, 1);

    const [{filePath}] = (await saveForm(services)).screenshots;

    expect(await services.fileSystem.readBase64(`/documents/${filePath}`)).toBe(
      IMAGE_BASE64,
    );
  });

  test('limits the picker to the remaining count', async () => {
    const services = await openEditForm('Home portal');

    await pressButton('Add screenshots (1 of 5)');

    expect(services.imagePicker.pickImages).toHaveBeenCalledWith(4);
  });

  test('offers no more than five', async () => {
    const services = await openEditForm('Home portal');

    await addImages(services, 4);

    expect(screen.queryByText(/^Add screenshots/)).not.toBeOnTheScreen();
  });

  test('deletes the file of a removed screenshot', async () => {
    const services = await openEditForm('Home portal');

    await pressButton('Remove screenshot 1');
    await pressButton('Save');
    await advanceTime(15_000);

    expect(
      await services.fileSystem.listFileNames('/documents/screenshots'),
    ).toEqual([]);
  });

  test('does not store a picked image that was removed again', async () => {
    const services = await openEditForm('Home portal');
    await addImages(services, 1);

    await pressButton('Remove screenshot 2');

    expect((await saveForm(services)).screenshots).toEqual(
      PORTAL_WORLD.screenshots,
    );
  });

  test('opens a picked image full screen', async () => {
    const services = await openNewForm();
    await addImages(services, 2);

    await pressButton('Open screenshot 2');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('saves nothing and keeps the image when its copy fails', async () => {
    const services = await openNewForm();
    await fillForm();
    await addImages(services, 1);
    jest
      .spyOn(services.fileSystem, 'copyFile')
      .mockRejectedValue(new Error('ENOSPC'));

    expect((await saveForm(services)).locations).toEqual([]);
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Open screenshot 1')).toBeOnTheScreen();
  });

  test('does not navigate when a copy finishes after the form was closed', async () => {
    const services = await openEditForm('Home portal');
    await addImages(services, 1);
    jest
      .spyOn(services.fileSystem, 'copyFile')
      .mockReturnValue(new Promise(resolve => setTimeout(resolve, 3000)));
    await pressButton('Save');

    await pressButton('Close');
    await pressButton('Discard');
    await advanceTime(3000);

    expect(screen.getByText('Linked to Hub')).toBeOnTheScreen();
  });

  test('refuses an oversized image', async () => {
    const services = await openNewForm();

    await addImages(services, 1, {byteCount: 1024 ** 3});

    expect(screen.getByText(IMAGE_TOO_LARGE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Add screenshots (0 of 5)')).toBeOnTheScreen();
  });

  test.each([
    ['denied', /^Allow photo access/],
    ['failed', /^Couldn’t open that image/],
  ])('explains a %s picker', async (status, message) => {
    const services = await openNewForm();
    services.imagePicker.pickImages.mockResolvedValue({status});

    await pressButton(/^Add screenshots/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
