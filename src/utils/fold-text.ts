const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼ´`]/g;

/** Return a comparison key that ignores case, accents and the style of apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'");
}
