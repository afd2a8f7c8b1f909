import { foldText } from '@/utils/fold-text';

const WORD = /\S+/g;
const NO_BREAK_SPACE_OR_TAB = /[\t\u00a0\u202f]/g;

/**
 * Folds `text` so that an index into the result is also an index into `text`.
 * A word whose length would change, as in Korean, is left unfolded.
 */
export function foldAligned(text: string): string {
  return text.replace(NO_BREAK_SPACE_OR_TAB, ' ').replace(WORD, (word) => {
    const foldedWord = foldText(word);
    return foldedWord.length === word.length ? foldedWord : word;
  });
}
