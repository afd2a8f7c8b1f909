const DIGITS = /^\d+$/;

/** Returns null unless `text` is a number in the range. Full-width digits are accepted too. */
export function parseWholeNumber(text: string, minimum: number, maximum: number): number | null {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return DIGITS.test(digits) && value >= minimum && value <= maximum ? value : null;
}
