const MISSING_APIS = [
  [globalThis, ['structuredClone', 'TextDecoder']],
  [AbortSignal, ['timeout', 'any']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'],
  ],
];

/** During the calling file's tests, removes what Node provides and React Native 0.86 may not. */
export function removeApisMissingOnHermes() {
  for (const [owner, names] of MISSING_APIS) {
    for (const name of names) {
      const descriptor = Object.getOwnPropertyDescriptor(owner, name);
      beforeAll(() => void Reflect.deleteProperty(owner, name));
      afterAll(() => void Object.defineProperty(owner, name, descriptor));
    }
  }
}
