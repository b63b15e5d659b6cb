export const learnCopy = {
  intro: 'Two minutes each on how shops get a yes. Leave at any page and pick up later.',
  minutes: (count: number): string => `${count} min`,
  completed: 'Completed',
  notStarted: 'Not started',
  page: (page: number, pages: number): string => `Page ${page} of ${pages}`,
  check: 'Quick check',
  sources: (names: string[]): string =>
    `${names.length === 1 ? 'Source' : 'Sources'}: ${names.join('; ')}.`,
  right: 'That’s right',
  wrong: (answer: string): string => `Not quite. The answer is: ${answer}`,
  previous: 'Previous',
  missingTitle: 'No such lesson',
  missingBody: 'All lessons are on the Learn tab.',
};
