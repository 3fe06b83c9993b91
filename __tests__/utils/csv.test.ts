import { formatCsv, parseCsvTable } from '../../src/utils/csv';

function parseTable(text, maxRowCount = 100) {
  return parseCsvTable(text, {
    scoreHeader: cells =>
      cells.filter(cell => ['Name', 'Cost'].includes(cell)).length,
    maxRowCount,
  });
}

function parseCells(text) {
  return parseTable(text).rows.map(row => row.cells);
}

describe('formatCsv', () => {
  test('starts with a byte-order mark and separates rows with CRLF', () => {
    expect(formatCsv([['Name'], ['Café']])).toBe('\uFEFFName\r\nCafé');
  });

  test.each([
    ['=SUM(A1)', `"'=SUM(A1)"`],
    ['=1+\n2', `"'=1+\n2"`],
    ['@home', `"'@home"`],
    ['007', '"\t007"'],
    ['+234 803 123 4567', '"\t+234 803 123 4567"'],
    ['+1234567+A1', `"'+1234567+A1"`],
    ['6151100030214', '"\t6151100030214"'],
    ['Rice, 50 kg', '"Rice, 50 kg"'],
    [-5, '-5'],
  ])('writes %j as %j', (cell, expected) => {
    expect(formatCsv([[cell]]).slice(1)).toBe(expected);
  });
});

describe('parseCsvTable', () => {
  test.each([
    ['commas', 'Name,Cost\nRice,"1,5"'],
    ['semicolons', 'Name;Cost\nRice;1,5'],
    ['tabs', 'Name\tCost\nRice\t1,5'],
    ['a byte-order mark', '\uFEFF"Name";"Cost"\nRice;1,5'],
    ['mixed line endings', 'Name;Cost\rRice;1,5\r\n\n'],
    ['a title row', 'Stock, January\nName;Cost\nRice;1,5'],
    ['a separator line', 'sep=;\nName;Cost\nRice;1,5'],
    ['empty rows', '\n;\nName;Cost\n ; \nRice;1,5\n;\n'],
    ['padded cells', ' Name ; Cost \n Rice ; 1,5 '],
  ])('reads text with %s', (_description, text) => {
    expect(parseCells(text)).toEqual([['Rice', '1,5']]);
  });

  test.each([
    '=SUM(A1)',
    "'=SUM(A1)",
    "'tis",
    '007',
    "'007",
    '-5',
    '+2348031234567',
    '5" nail',
    'a\nb',
    'أرز',
  ])('reads back the exported cell %j', cell => {
    expect(parseCells(formatCsv([['Name'], [cell]]))).toEqual([[cell]]);
  });

  test('counts title rows and empty rows in the row number', () => {
    expect(parseTable('Stock\nName\n\nRice').rows[0].rowNumber).toBe(4);
  });

  test('flags a row with an unclosed quotation mark', () => {
    expect(parseTable('Name\n"Rice\nBeans').rows[0].hasInvalidQuotes).toBe(
      true,
    );
  });

  test('stops at maxRowCount', () => {
    expect(parseTable('Name\nRice\nBeans\nSalt', 2).rows).toHaveLength(2);
  });

  test.each(['', 'Rice,5'])(
    'returns null for %j, which has no header',
    text => {
      expect(parseTable(text)).toBeNull();
    },
  );
});
