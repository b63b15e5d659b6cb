import { withAsciiDigits } from './text';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

export function hasCodeExpired(sentAt: number, now: number): boolean {
  return now >= sentAt + CODE_MINUTES * 60_000;
}

/** A sign-in code as typed or pasted: "654 321" and "654-321" are both 654321. */
export function codeDigits(typed: string): string {
  return withAsciiDigits(typed).replace(/\D/g, '');
}

/** What the code field holds after an edit. A whole code, pasted anywhere, replaces typed digits. */
export function codeAfterEdit(before: string, edited: string): string {
  const digits = codeDigits(edited);
  const added = digits.length - before.length;
  for (let caret = before.length; caret >= 0 && added >= CODE_LENGTH; caret--) {
    if (digits.slice(0, caret) + digits.slice(caret + added) === before) {
      return digits.slice(caret, caret + CODE_LENGTH);
    }
  }
  return digits.slice(0, CODE_LENGTH);
}

export interface RevokeAnswer {
  isAccountDeleted: boolean;
}
