import { csvParseRows } from 'd3-dsv';
import fc from 'fast-check';
import { formatCsv, formatCsvFileName } from './csv';

function roundTripCell(cell) {
  return csvParseRows(formatCsv({ header: ['Value', 'Index'], rows: [[cell, 1]] }))[1][0];
}

test('the text starts with a byte order mark', () => {
  expect(formatCsv({ header: ['Name'], rows: [['अर्जुन']] })).toBe('\uFEFFName\nअर्जुन\n');
});

test('a negative number stays a number', () => {
  expect(roundTripCell(-12.5)).toBe('-12.5');
});

test('null is an empty cell', () => {
  expect(roundTripCell(null)).toBe('');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1\n2'])('%j stays text', (text) => {
  expect(roundTripCell(text)).toBe(`'${text}`);
});

test('a formula after a semicolon stays text', () => {
  expect(roundTripCell('Nets;=1+1')).toBe("Nets;'=1+1");
});

test('text without a formula survives a round trip', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'ü', '板', ',', ';', '"', ' ', '\n', '\r') });
  fc.assert(
    fc.property(text, (cell) => {
      expect(roundTripCell(cell)).toBe(cell);
    }),
  );
});

test('a file name keeps the words of its title', () => {
  expect(formatCsvFileName('2027-01-05 Zoë / Pull shots')).toBe('2027-01-05-zoe-pull-shots.csv');
});

test('any title gives a file name that needs no escaping', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (title) => {
      expect(formatCsvFileName(title)).toMatch(/^[a-z0-9-]+\.csv$/);
    }),
  );
});
