import {previewText, summarizeImport} from '../../../../test/importHelpers';

const HOME = 'Home: 120 70 -340 overworld';

test.each([
  ['commas', 'name,x,y,z\nHome,120,70,-340'],
  ['semicolons', 'name;x;y;z\nHome;120;70;-340'],
  ['tabs', 'name\tx\ty\tz\nHome\t120\t70\t-340'],
  ['a sep= line', 'sep=^\r\nname^x^y^z\r\nHome^120^70^-340'],
  ['CRLF line endings', 'name,x,y,z\r\nHome,120,70,-340\r\n'],
  ['CR line endings', 'name,x,y,z\rHome,120,70,-340\r'],
  ['mixed line endings', 'Title\rname,x,y,z\nHome,120,70,-340\r\n'],
  [
    'title rows',
    'Coordinates\nName, notes, and more\n\nname;x;y;z\nHome;120;70;-340',
  ],
  [
    'empty rows and columns',
    ',,,,,\n,name,,x,y,z\n\n,Home,,120,70,-340\n,,,,,',
  ],
  [
    'headers in any case and spacing',
    ' NAME , X , y , Z \nHome, 120, 70, -340',
  ],
  ['Z before Y', 'name,x,z,y\nHome,120,-340,70'],
  [
    'header synonyms',
    'Pos_Z,Height,X Coord (blocks),Place name\n-340,70,120,Home',
  ],
  ['unknown headers', 'Ort;Ost;Höhe;Süd\nHome;120;70;-340'],
  [
    'axis letters in unknown headers',
    'Ort;X-Wert;Z-Wert;Y-Wert\nHome;120;-340;70',
  ],
  ['a description and no name', 'Description,x,y,z\nHome,120,70,-340'],
  ['Z before Y in one column', 'name,coords (x z y)\nHome,120 -340 70'],
  ['a title in braces', '{WIP} bases\nname,x,y,z\nHome,120,70,-340'],
  ['no header', 'Home,120,70,-340'],
  ['no header and a row counter', '1,Home,120,70,-340'],
  ['no header and the name last', '120,70,-340,Home'],
  ['a header sorted below the data', 'Home,120,70,-340\nname,x,y,z'],
  ['a repeated header', 'name,x,y,z\nHome,120,70,-340\nname,x,y,z'],
  ['a comment row', 'name,x,y,z\n# checked, mostly\nHome,120,70,-340'],
  [
    'extra columns',
    'id,name,owner,x,y,z,found\n7,Home,Alex,120,70,-340,1/2/2026',
  ],
  [
    'a space before a quoted value',
    'name, x, y, z, notes\nHome, 120, 70, -340, "a, b"',
  ],
  [
    'Markdown table syntax',
    '| Name | X | Y | Z |\n|:--|--|--|--|\n| Home | 120 | 70 | -340 |',
  ],
  ['a code fence', '```csv\nname,x,y,z\nHome,120,70,-340\n```'],
])('reads a file with %s', (_description, text) => {
  expect(summarizeImport(text)).toEqual([HOME]);
});

test.each(['name,x,y,z,dimension,biome,category,tags,notes\n', ''])(
  'reads every field with the header %j',
  header => {
    const {validRows} = previewText(
      `${header}Hub,1,2,3,nether,Basalt Deltas,portal,ice; hub,"Left,\nthen ""up"""`,
    );

    expect(validRows).toMatchObject([
      {
        name: 'Hub',
        x: 1,
        y: 2,
        z: 3,
        dimension: 'nether',
        biome: 'Basalt Deltas',
        category: 'portal',
        tags: ['ice', 'hub'],
        notes: 'Left,\nthen "up"',
      },
    ]);
  },
);

test('numbers rows as a spreadsheet does', () => {
  expect(summarizeImport('sep=,\nTitle\n\nname,x,y,z\nHut,,64,1')).toEqual([
    'Row 4: X is empty',
  ]);
});

test('applies a dimension heading to the rows below it', () => {
  expect(summarizeImport('name,x,z\nHome,1,2\nNETHER,,\nFort,3,4')).toEqual([
    'Home: 1 64 2 overworld',
    'Fort: 3 64 4 nether',
  ]);
});

test.each([
  'Name,Nether X,Nether Z,Overworld X,Overworld Z',
  ',Nether,,Overworld,\nName,X,Z,X,Z',
])(
  'reads the first coordinates and their dimension under the header %j',
  header => {
    expect(summarizeImport(`${header}\nHub,15,-43,120,-340`)).toEqual([
      'Hub: 15 64 -43 nether',
    ]);
  },
);

test('does not apply the dimension above later columns to the first coordinates', () => {
  expect(
    summarizeImport(',,,,Nether,\nName,X,Y,Z,X,Z\nHome,120,70,-340,15,-43'),
  ).toEqual([HOME]);
});

test('rejects the rows of a second table with another axis order', () => {
  expect(
    summarizeImport('name,x,y,z\nHome,120,70,-340\nname,x,z,y\nMine,5,130,12'),
  ).toContain('Row 4: Its X, Y and Z aren’t in the columns that row 1 names');
});

test('does not take a first row without coordinates for a header', () => {
  expect(summarizeImport('Temple,?,?,?\nHome,120,70,-340')).toEqual([
    HOME,
    'Row 1: X is “?”, which isn’t a number',
  ]);
});

test('keeps the numbers of numbered names in a file without a header', () => {
  expect(summarizeImport('Base 1,120,-340\nBase 2,-45,130')).toEqual([
    'Base 1: 120 64 -340 overworld',
    'Base 2: -45 64 130 overworld',
  ]);
});

test('rejects a totals row', () => {
  expect(
    summarizeImport('name,x,y,z\nHome,120,70,-340\nTotal,120,70,-340'),
  ).toEqual([HOME, 'Row 3: “Total” looks like a totals row']);
});

test('rejects a row that an unquoted delimiter shifted', () => {
  expect(summarizeImport('name,x,y,z\nHome,1,234,64,-567')).toEqual([
    'Row 2: “-567” comes after the last column',
  ]);
});

test('refuses an unclosed quote and names its row', () => {
  expect(() => previewText('name,x,y,z\n"Home,1,2,3\nHut,4,5,6')).toThrow(
    /^Row 2 .* quotation mark/,
  );
});
