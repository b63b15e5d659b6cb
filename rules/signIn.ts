import { withAsciiDigits } from './text';

export const CODE_LENGTH = 6;

/** A sign-in code as typed or pasted: "654 321" and "654-321" are both 654321. */
export function codeDigits(typed: string): string {
  return withAsciiDigits(typed).replace(/\D/g, '');
}
