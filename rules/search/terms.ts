import { searchForm } from '../searchText';

/** The words of a query. Those of one date, time or price stay together. */
export function termsOf(query: string, months: readonly string[]): string[] {
  const isMonth = (word: string): boolean =>
    word.length >= 3 && months.some((name) => name.toLowerCase().startsWith(word));
  // "12,50€" and "9:40pm" are printed with a space.
  const spaced = searchForm(query)
    .replace(/(\d)(\p{Sc})(?!\d)/gu, '$1 $2')
    .replace(/(:\d\d)(?=[ap])/g, '$1 ');
  const dayIn = (word: string): number => Number(/^(\d\d?)(?:st|nd|rd|th)?$/.exec(word)?.[1]);
  const terms: string[] = [];
  for (const word of spaced.split(/,? |,$/)) {
    const last = terms.at(-1) ?? '';
    let joined: string | undefined;
    if (dayIn(last) && isMonth(word)) joined = `${dayIn(last)} ${word}`;
    else if (isMonth(last) && dayIn(word)) joined = `${dayIn(word)} ${last}`;
    else if (/:\d\d$/.test(last) && /^[ap]m?$/.test(word)) joined = `${last} ${word}`;
    else if (/^\d{1,3}( \d{3})*$/.test(last) && /^\d{3}\b/.test(word)) joined = `${last} ${word}`;
    if (joined) terms[terms.length - 1] = joined;
    else if (word !== '' && word !== '·') terms.push(word);
  }
  return [...new Set(terms)];
}
