import {fireEvent, screen} from '@testing-library/react-native';

import {WRITE_FAILURE_MESSAGE} from '@/atoms/commitChanges';

import {
  buildDatabase,
  buildLocation,
  buildPlayerPosition,
} from '../../../test/builders';
import {scanText} from '../../../test/captureActions';
import {
  fillForm,
  openEditForm,
  openNewForm,
} from '../../../test/locationActions';
import {homePortal} from '../../../test/portalWorld';
import {getStoredDatabase} from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from '../../../test/userActions';

describe('saving', () => {
  test('stores the entered fields', async () => {
    const services = await openNewForm();

    await fillForm({Name: ' Cave ', Notes: 'Bring torches.'});
    await pressControl('radio', 'Nether');
    await pressControl('radio', 'Resource');
    await pressButton('Save');

    expect(getStoredDatabase(services).locations).toMatchObject([
      {
        name: 'Cave',
        x: 402,
        y: -54,
        z: -188,
        dimension: 'nether',
        category: 'resource',
        biome: null,
        notes: 'Bring torches.',
      },
    ]);
  });

  test('opens the detail of a new location', async () => {
    await openNewForm();

    await fillForm();
    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Cave'})).toBeOnTheScreen();
  });

  test('removes the saved form from the stack', async () => {
    await openNewForm();
    await fillForm();
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Cave'})).toBeOnTheScreen();
  });

  test('returns to the updated detail after an edit', async () => {
    await openEditForm('Home portal');

    await enterText('Name', 'Gate');
    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Gate'})).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const services = await openNewForm();
    await fillForm();
    const setString = jest.spyOn(services.keyValueStore, 'setString');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    const writtenKeys = setString.mock.calls.map(([key]) => key);
    expect(writtenKeys.filter(key => key === 'manifest')).toHaveLength(1);
  });

  test('keeps the form filled after a failed write', async () => {
    const services = await openNewForm();
    await fillForm();
    jest
      .spyOn(services.keyValueStore, 'setString')
      .mockImplementationOnce(() => {
        throw new Error('ENOSPC');
      });

    await pressButton('Save');
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    await pressButton('Save');

    expect(getStoredDatabase(services).locations).toMatchObject([
      {name: 'Cave'},
    ]);
  });
});

describe('validation', () => {
  test.each([
    ['Give this location a name.', {Name: ' '}],
    ['Keep the name to 60 characters.', {Name: 'a'.repeat(61)}],
    ['Enter a whole number for X.', {X: ''}],
    ['Y goes from −64 to 320.', {Y: '-65'}],
    ['Z goes from −30000000 to 30000000.', {Z: '30000001'}],
    ['Keep the notes to 2000 characters.', {Notes: 'a'.repeat(2001)}],
  ])('refuses with "%s"', async (message, texts) => {
    const services = await openNewForm();

    await fillForm(texts);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getStoredDatabase(services).locations).toEqual([]);
  });

  test('accepts every field at its limit', async () => {
    const services = await openNewForm();

    await fillForm({
      Name: 'a'.repeat(60),
      X: '-30000000',
      Y: '320',
      Z: '30000000',
      Notes: 'a'.repeat(2000),
    });
    await pressButton('Save');

    expect(getStoredDatabase(services).locations).toHaveLength(1);
  });

  test('clears an error when the value is corrected', async () => {
    await openNewForm();
    await fillForm({Y: '-540'});
    await pressButton('Save');

    await enterText('Y', '-54');

    expect(screen.queryByText(/Y goes from/)).not.toBeOnTheScreen();
  });

  test('counts the characters of the notes', async () => {
    await openNewForm();

    await enterText('Notes', 'Torches');

    expect(screen.getByText('7 / 2,000')).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  async function submitDuplicate() {
    const cave = buildLocation({name: 'Cave', x: 402, y: -54, z: -188});
    const services = await openNewForm(buildDatabase({locations: [cave]}));
    await fillForm();
    await pressButton('Save');
    return services;
  }

  test('is saved after Save anyway', async () => {
    const services = await submitDuplicate();

    await pressButton('Save anyway');

    expect(getStoredDatabase(services).locations).toHaveLength(2);
  });

  test('is not saved after Keep editing', async () => {
    const services = await submitDuplicate();

    await pressButton('Keep editing');

    expect(getStoredDatabase(services).locations).toHaveLength(1);
  });
});

describe('closing', () => {
  test('needs no confirmation without edits', async () => {
    await openEditForm('Home portal');

    await pressButton('Close');

    expect(screen.getByText('Linked to Hub')).toBeOnTheScreen();
  });

  test('keeps the edits after Keep editing', async () => {
    await openEditForm('Home portal');
    await enterText('Name', 'Gate');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gate');
  });

  test('drops the edits after Discard', async () => {
    await openEditForm('Home portal');
    await enterText('Name', 'Gate');

    await pressButton('Close');
    await pressButton('Discard');

    expect(
      screen.getByRole('heading', {name: 'Home portal'}),
    ).toBeOnTheScreen();
  });
});

describe('coordinate sources', () => {
  async function scanIntoForm(services, text) {
    await pressButton('Scan');
    await scanText(services, text);
    await pressButton('Use');
  }

  test('a new form starts in the dimension of the player', async () => {
    const playerPositions = [buildPlayerPosition({dimension: 'nether'})];

    await openNewForm(buildDatabase({playerPositions}));

    expect(screen.getByRole('radio', {name: 'Nether'})).toBeChecked();
  });

  test('Paste fills the coordinates and the dimension', async () => {
    const services = await openNewForm();
    services.clipboard.getText.mockResolvedValue(
      '/execute in minecraft:the_nether run tp @s 120.50 64.00 -340.25 0.00 0.00',
    );

    await enterText('Name', 'Fortress');
    await pressButton('Paste');
    await pressButton('Save');

    expect(getStoredDatabase(services).locations).toMatchObject([
      {x: 120, y: 64, z: -341, dimension: 'nether'},
    ]);
  });

  test('Scan changes only the scanned fields of an edited location', async () => {
    const services = await openEditForm('Home portal');

    await scanIntoForm(
      services,
      'XYZ: 130.500 / 70.00000 / -320.500\nBiome: minecraft:dark_forest',
    );
    await pressButton('Save');

    expect(getStoredDatabase(services).locations[0]).toEqual({
      ...homePortal,
      x: 130,
      y: 70,
      z: -321,
      biome: 'Dark Forest',
      updatedAt: expect.any(String),
    });
  });

  test('a scan counts as an unsaved edit', async () => {
    const services = await openNewForm();

    await scanIntoForm(services, 'Position: 1, 64, -3');
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
