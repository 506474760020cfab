import {screen} from '@testing-library/react-native';

import {WRITE_FAILURE_MESSAGE} from '@/atoms/commitChanges';
import {MAX_IMPORT_BYTE_COUNT} from '@/domain/import/importLimits';

import {
  buildDatabase,
  buildLocation,
  buildWorld,
  CHANGE_TIMESTAMP,
  createSequentialId,
} from '../../../test/builders';
import fullBackup from '../../../test/fixtures/version1/fullBackup.json';
import {
  chooseImportFile,
  openImport,
  submitImportText,
} from '../../../test/importActions';
import {buildCsv} from '../../../test/importHelpers';
import {getStoredDatabase, renderApp} from '../../../test/renderApp';
import {enterText, pressButton, pressControl} from '../../../test/userActions';

const SHARE_TEXT = 'Home — 0 64 0 (Overworld)';
const HARDCORE = buildWorld({id: createSequentialId(), name: 'Hardcore'});
const TWO_WORLDS = buildDatabase({
  worlds: [buildWorld({lastUsedAt: CHANGE_TIMESTAMP}), HARDCORE],
  locations: [buildLocation()],
});

describe('source', () => {
  test('pasting appends to the typed text', async () => {
    const services = await openImport();
    services.clipboard.getText.mockResolvedValue('B: 4 5 6');
    await enterText('Or paste text', 'A: 1 2 3');

    await pressButton('Paste from clipboard');

    expect(screen.getByLabelText('Or paste text')).toHaveProp(
      'value',
      'A: 1 2 3\nB: 4 5 6',
    );
  });

  test('an empty clipboard shows a toast', async () => {
    await openImport();

    await pressButton('Paste from clipboard');

    expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
  });

  test('a cancelled picker stays on the first step', async () => {
    await openImport();

    await pressButton('Choose a file');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('a failed picker explains what to do', async () => {
    const services = await openImport();
    services.documentPicker.pickDocument.mockRejectedValue(new Error('EIO'));

    await pressButton('Choose a file');

    expect(screen.getByText(/^The file didn’t open/)).toBeOnTheScreen();
  });

  test('a file over 5 MB is refused after reading only its prefix', async () => {
    const services = await openImport();
    const readBase64 = jest.spyOn(services.fileSystem, 'readBase64');

    await chooseImportFile(services, 'a'.repeat(MAX_IMPORT_BYTE_COUNT + 1));

    expect(await screen.findByText('This list is too big')).toBeOnTheScreen();
    expect(readBase64.mock.calls).toEqual([
      [expect.any(String), {offset: 0, length: 1024}],
    ]);
  });

  test.each([
    ['over', MAX_IMPORT_BYTE_COUNT + 1, 'Open in Restore'],
    ['within', 0, 'Restore instead'],
  ])(
    'a backup %s the limit can open in Restore',
    async (_description, byteCount, buttonName) => {
      const services = await openImport();
      await chooseImportFile(
        services,
        JSON.stringify(fullBackup).padEnd(byteCount),
      );

      await pressButton(buttonName);

      expect(await screen.findByText('Merge')).toBeOnTheScreen();
    },
  );
});

describe('mapping', () => {
  test('shows the guessed field and sample values of a column', async () => {
    await openImport();

    await submitImportText('Place,x,z\nMill,1,2\nDock,3,4');

    expect(screen.getByRole('button', {name: 'Place: Name'})).toHaveTextContent(
      /Mill · Dock/,
    );
  });

  test('swapping Y and Z repairs a list kept as X, Z, Y', async () => {
    const services = await openImport();
    await submitImportText('Mill,410,-1250,68');

    await pressButton('Column 3: Y');
    await pressControl('radio', 'Z');
    await pressButton('Preview');
    await pressButton('Add 1 location');

    expect(getStoredDatabase(services).locations).toMatchObject([
      {x: 410, y: 68, z: -1250},
    ]);
  });

  test('a required field without a column blocks the preview', async () => {
    await openImport();

    await submitImportText('name,x,y\nMill,1,2');

    expect(screen.getByText('Choose a column for Z.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Preview'})).toBeDisabled();
  });

  test.each([
    [/^Block 1204/, 'Mill;1,204;64;5', {x: 1204}],
    ['Nether', 'Mill;1;64;5', {dimension: 'nether'}],
  ])(
    'selecting %s applies to the row %j',
    async (optionName, text, expectedFields) => {
      const services = await openImport();
      await submitImportText(text);

      await pressControl('radio', optionName);
      await pressButton('Preview');
      await pressButton('Add 1 location');

      expect(getStoredDatabase(services).locations).toMatchObject([
        expectedFields,
      ]);
    },
  );
});

describe('preview', () => {
  test('shows the defaults that it applied', async () => {
    await openImport();
    await submitImportText('name,x,z\nMill,1,2');

    await pressButton('Preview');

    expect(screen.getByText('Y set to 64')).toBeOnTheScreen();
    expect(screen.getByText(/No type given: set to Other/)).toBeOnTheScreen();
  });

  test('expands a long list of rejections', async () => {
    await openImport();
    await submitImportText(`${SHARE_TEXT}\n`.repeat(7));

    await pressButton('Show all 6');

    expect(screen.getByText('Row 7 · Home')).toBeOnTheScreen();
  });

  test('has nothing to add when the world has every row', async () => {
    await openImport(TWO_WORLDS);

    await submitImportText(SHARE_TEXT);

    expect(screen.getByRole('button', {name: 'Nothing to add'})).toBeDisabled();
  });

  test('adds to the selected world', async () => {
    const services = await openImport(TWO_WORLDS);
    await submitImportText(SHARE_TEXT);

    await pressButton('Add to Survival');
    await pressButton('Hardcore');
    await pressButton('Add 1 location');

    expect(getStoredDatabase(services).locations.at(-1).worldId).toBe(
      HARDCORE.id,
    );
  });

  test('keeps the rows while the first world is created', async () => {
    await openImport(buildDatabase({worlds: []}));
    await submitImportText(SHARE_TEXT);

    await pressButton('Create a world');
    await enterText('Name', 'Realm');
    await pressButton('Save');
    await pressButton('Add 1 location');

    expect(screen.getByText('Saved in Realm')).toBeOnTheScreen();
  });
});

describe('commit', () => {
  test('returns to the list that it opened from, with the new location', async () => {
    await renderApp(TWO_WORLDS);
    await pressButton(/^Hardcore/);
    await pressButton('Import');
    await submitImportText(SHARE_TEXT);

    await pressButton('Add 1 location');
    await pressButton('See your locations');

    expect(screen.getByRole('button', {name: 'Home'})).toBeOnTheScreen();
  });

  test('shows the new location although the list had a search', async () => {
    await renderApp(TWO_WORLDS);
    await pressButton('Survival');
    await enterText('Search names, tags and notes', 'home');
    await pressButton('Menu');
    await pressButton('Import');
    await submitImportText('Mill — 5 64 5 (Overworld)');

    await pressButton('Add 1 location');
    await pressButton('See your locations');

    expect(screen.getByRole('button', {name: 'Mill'})).toBeOnTheScreen();
  });

  test('shows progress for a long list', async () => {
    await openImport();
    await submitImportText(buildCsv(1000));
    await pressButton('Preview');

    await pressButton('Add 1,000 locations');

    expect(screen.getByText('Adding 1,000 locations')).toBeOnTheScreen();
    expect(await screen.findByText('1,000 added, 0 skipped')).toBeOnTheScreen();
  });

  test('a failed write can be retried from the preview', async () => {
    const services = await openImport();
    await submitImportText(SHARE_TEXT);
    jest
      .spyOn(services.keyValueStore, 'setString')
      .mockImplementationOnce(() => {
        throw new Error('ENOSPC');
      });

    await pressButton('Add 1 location');
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    await pressButton('Add 1 location');

    expect(getStoredDatabase(services).locations).toHaveLength(1);
  });
});

describe('going back', () => {
  test('returns from the preview to the edited mapping', async () => {
    await openImport();
    await submitImportText('Mill,410,-1250,68');
    await pressButton('Column 3: Y');
    await pressControl('radio', 'Z');
    await pressButton('Preview');

    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Column 3: Z'})).toBeOnTheScreen();
  });

  test.each(['Mill,1,2,3', SHARE_TEXT, 'no coordinates'])(
    'keeps the text %j',
    async text => {
      await openImport();
      await submitImportText(text);

      await pressButton('Back');

      expect(screen.getByLabelText('Or paste text')).toHaveDisplayValue(text);
    },
  );

  test('discarding the text closes the screen', async () => {
    await openImport();
    await enterText('Or paste text', 'Mill');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByRole('button', {name: 'New world'})).toBeOnTheScreen();
  });

  test('a restore that started here ends on Worlds', async () => {
    const services = await openImport();
    await chooseImportFile(services, JSON.stringify(fullBackup));
    await pressButton('Restore instead');
    await pressButton('Merge');
    await pressButton('Merge backup');

    await pressButton('See your worlds');

    expect(screen.getByRole('button', {name: 'New world'})).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await openImport();
    await enterText('Or paste text', 'Mill');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
