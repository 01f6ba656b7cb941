import { readConfig } from './config';

test('has no default for DATABASE_URL', () => {
  expect(() => readConfig({})).toThrow('DATABASE_URL');
});

test('names a PORT that is not a number', () => {
  expect(() =>
    readConfig({ DATABASE_URL: 'postgres://localhost/cricket', PORT: 'eighty' }),
  ).toThrow('PORT');
});
