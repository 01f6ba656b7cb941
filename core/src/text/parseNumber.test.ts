import fc from 'fast-check';
import { parseNumber } from './parseNumber';

test.each(['en-GB', 'af-ZA', 'ar-u-nu-arab', 'ur-u-nu-arabext', 'mr-u-nu-deva', 'bn-u-nu-beng'])(
  'reads a decimal as the locale %s writes it',
  (locale) => {
    fc.assert(
      fc.property(fc.nat(9999), (tenthCount) => {
        expect(parseNumber((tenthCount / 10).toLocaleString(locale))).toBe(tenthCount / 10);
      }),
    );
  },
);

test('reads a whole number with a thousands comma', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 9999 }), (value) => {
      expect(parseNumber(value.toLocaleString('en-GB'))).toBe(value);
    }),
  );
});
