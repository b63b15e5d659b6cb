import { fold, withAsciiDigits } from './text';

/** A text as it is compared with what a person types, who may leave its apostrophes out. */
export function searchForm(text: string): string {
  return fold(withAsciiDigits(text.replace(/['‘’ʻʼ`´]/g, '')));
}
