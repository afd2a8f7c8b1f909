import {
  MAX_PASSWORD_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/constants/limits';

import { isValidEmailAddress } from './email-address';
import { countCharacters } from './text';

export const CODE_LENGTH = 6;

const NON_DIGITS = /\D/g;
const STANDALONE_CODE = new RegExp(`(?<!\\d)\\d{${CODE_LENGTH}}(?!\\d)`);

export interface FieldError {
  readonly reason: 'required' | 'invalidEmail' | 'tooShort' | 'tooLong' | 'incompleteCode';
  readonly limit?: number;
}

export type FieldValidator = (value: string) => FieldError | null;

function validateLength(value: string, minLength: number, maxLength: number): FieldError | null {
  const length = countCharacters(value);
  if (length < minLength) return { reason: 'tooShort', limit: minLength };
  return length > maxLength ? { reason: 'tooLong', limit: maxLength } : null;
}

export function validateEmail(email: string): FieldError | null {
  if (!email.trim()) return { reason: 'required' };
  return isValidEmailAddress(email) ? null : { reason: 'invalidEmail' };
}

export function validateName(name: string): FieldError | null {
  return validateLength(name.trim(), 0, MAX_PERSON_NAME_LENGTH);
}

export function validateCurrentPassword(password: string): FieldError | null {
  return password ? validateLength(password, 0, MAX_PASSWORD_LENGTH) : { reason: 'required' };
}

export function validateNewPassword(password: string): FieldError | null {
  return validateLength(password, MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);
}

export function validateCode(code: string): FieldError | null {
  return code.length === CODE_LENGTH ? null : { reason: 'incompleteCode', limit: CODE_LENGTH };
}

/** Returns the code in typed or pasted text, such as "123 456" or a passage of the email. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  return (
    STANDALONE_CODE.exec(normalizedText)?.[0] ??
    normalizedText.replace(NON_DIGITS, '').slice(0, CODE_LENGTH)
  );
}
