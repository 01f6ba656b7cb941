import fc from 'fast-check';
import { resetPasswordSchema } from './auth';

const codeSchema = resetPasswordSchema.shape.code;

test('a reset code ignores separators wherever they are typed', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{6}$/),
      fc.nat(6),
      fc.constantFrom(' ', '-', '\u00a0', '\n'),
      (code, index, separator) => {
        expect(codeSchema.parse(code.slice(0, index) + separator + code.slice(index))).toBe(code);
      },
    ),
  );
});

test.each(['', '12345', '1234567', '12345a'])(
  'the reset code "%s" is refused with the expected length',
  (code) => {
    expect(codeSchema.safeParse(code).error.issues[0].message).toBe(
      'Enter the 6 digits from the e-mail.',
    );
  },
);
