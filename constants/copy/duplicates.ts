export const duplicatesCopy = {
  repeats: (count: number): string =>
    `Your bank listed this ${count === 2 ? 'twice' : `${count} times`} that day.`,
  countRepeats: (count: number): string => (count === 2 ? 'Count both' : `Count all ${count}`),
  askOfTyped: (merchant: string, date: string): string =>
    `You added ${merchant} for this amount on ${date}. Is it the same purchase?`,
  askOfBank: (merchant: string, date: string): string =>
    `Your bank lists ${merchant} for this amount on ${date}. Is it the same purchase?`,
  same: 'Same',
  different: 'Different',
  joined: (bankText: string, date: string): string =>
    `Counted once with your bank’s ${bankText} of ${date}.`,
  split: 'Split',
};
