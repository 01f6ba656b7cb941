/** The zero of each script whose digits a phone's number pad types in the languages of cricket. */
const ZERO_CODES = Object.values({
  arabic: 0x660,
  urdu: 0x6f0,
  devanagari: 0x966,
  bengali: 0x9e6,
});

export function toAsciiDigits(text: string): string {
  return text.replace(/\D/g, (character) => {
    const code = character.charCodeAt(0);
    const zeroCode = ZERO_CODES.find((candidate) => candidate <= code && code <= candidate + 9);
    return zeroCode === undefined ? character : String(code - zeroCode);
  });
}

/**
 * Reads a typed number, or returns NaN. A comma is a decimal separator, except in the form "1,200".
 * A minus can be any of the dashes that keyboards offer.
 */
export function parseNumber(text: string): number {
  const normalizedText = toAsciiDigits(text)
    .trim()
    .replace(/^[-−–]\s*/, '-')
    .replace(/^([1-9]),(\d{3})$/, '$1$2')
    .replace(/[,\u066b]/, '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
