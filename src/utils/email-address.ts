import { MAX_EMAIL_LENGTH } from '@/constants/limits';

import { removeInvisibleCharacters } from './text';

const MAX_LOCAL_PART_LENGTH = 64;

const ZERO_WIDTH_JOINERS = /[\u200c\u200d]/g;
const LOCAL_PART_ATOM = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u;
const DOMAIN_LABEL = /^(?!-)[\p{L}\p{M}\p{N}-]{1,63}(?<!-)$/u;
const FINAL_LETTER = /[\p{L}\p{M}]$/u;
// The special-use names that the server's email-validator package rejects.
const RESERVED_TOP_LEVEL_DOMAIN = /\.(?:arpa|invalid|local|localhost|onion|test)$/;

/** Returns the form in which the API stores and compares `address`. */
export function normalizeEmailAddress(address: string): string {
  return removeInvisibleCharacters(address)
    .replace(ZERO_WIDTH_JOINERS, '')
    .normalize('NFKC')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase();
}

/** Checks the syntax of `address` after normalization. */
export function isValidEmailAddress(address: string): boolean {
  const normalizedAddress = normalizeEmailAddress(address);
  if (normalizedAddress.length > MAX_EMAIL_LENGTH) return false;
  const [localPart = '', domain = '', ...extraParts] = normalizedAddress.split('@');
  return extraParts.length === 0 && isValidLocalPart(localPart) && isValidDomain(domain);
}

function isValidLocalPart(localPart: string): boolean {
  return (
    localPart.length <= MAX_LOCAL_PART_LENGTH &&
    localPart.split('.').every((atom) => LOCAL_PART_ATOM.test(atom))
  );
}

function isValidDomain(domain: string): boolean {
  const labels = domain.split('.');
  return (
    labels.length > 1 &&
    labels.every((label) => DOMAIN_LABEL.test(label)) &&
    FINAL_LETTER.test(domain) &&
    !RESERVED_TOP_LEVEL_DOMAIN.test(domain)
  );
}
