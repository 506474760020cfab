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
