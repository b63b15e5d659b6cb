import type { Fate } from '@/rules/imports/statementRows';
import type { DateOrder, DecimalMarkName, OutSign, Question } from '@/rules/statements/types';
import { counted } from './common';

export const importCopy = {
  title: 'Import a statement',
  pitch: 'Rate what you really spent',
  howTo:
    'Download your transactions from your bank as a CSV, Excel or OFX file, then choose it here.',
  privacy:
    'The file stays on this device. Only its purchases are kept, without account numbers or balances.',
  pick: 'Choose a file',
  importAnother: 'Import another file',
  steps: {
    opening: 'Opening the file',
    reading: 'Reading its rows',
    comparing: 'Finding the purchases',
    saving: 'Saving the purchases',
  },
  problems: {
    unreadable: 'That file could not be opened. Save it on this device, then choose it again.',
    readerMissing:
      'You’re offline, and the app has not loaded its statement reader yet. Connect once and choose the file again.',
    deviceFull:
      'This device has no room for these purchases, so none were added. Free some space, or import a shorter period.',
    accountFull:
      'Your account has no room for these purchases, so none were added. It holds at most 100,000.',
  },

  found: (count: number): string =>
    count > 0 ? counted(count, 'new purchase') : 'No new purchases',
  currency: 'Currency',
  currencyAssumed: 'The file does not name one',
  meetsTyped: (count: number): string =>
    `${counted(count, 'purchase')} you added by hand ${count === 1 ? 'is' : 'are'} among them, counted once.`,
  checkAnswers: 'The file could mean more than one thing. Check that the rows below look right.',
  samples: 'How it reads',
  showAll: 'See them all',
  leftOut: 'Left out',
  unread: (count: number): string => `${counted(count, 'line')} could not be read`,
  unreadLine: (line: number, reason: string): string => `Line ${line}: ${reason}`,
  takeIn: 'Take in',
  takeAllIn: 'Take all in',
  showMore: 'Show more',
  confirm: (count: number): string =>
    count > 0 ? `Add ${counted(count, 'purchase')}` : 'Continue',

  added: (count: number): string =>
    count > 0 ? `${counted(count, 'purchase')} added` : 'No new purchases',
  wereKnown: (count: number): string => `${counted(count, 'row was', 'rows were')} here already.`,
  wereRefunded: (count: number): string => `${counted(count, 'refund')} came off your spending.`,
  toRate: (count: number): string => `${counted(count, 'card is', 'cards are')} ready to rate.`,
  setAside: 'Bills and purchases over 90 days old count as spending, and are set aside.',
  nothingChanged: 'Nothing was changed.',
  rate: 'Start rating',

  past: 'Earlier imports',
  pastCount: (count: number): string => (count > 0 ? counted(count, 'purchase') : 'Only refunds'),
  importedAt: (when: string): string => `Imported: ${when}`,
  remove: 'Remove',
  removeTitle: 'Remove this import?',
  removeBody: (count: number): string =>
    `${count > 0 ? `This deletes the ${counted(count, 'purchase')} it added, with any ratings` : 'This takes back its refunds'}. Purchases you added by hand stay, and you can import the file again.`,
  removed: 'Import removed',
  notRemoved:
    'This device has no room to note that, so nothing was removed. Connect to sync, or free some space.',
};

export const FATE_COPY: Record<Fate, { name: string; why: string }> = {
  added: { name: 'New purchases', why: 'These will be added' },
  refunding: { name: 'Refunds', why: 'Each takes its purchase off your spending' },
  known: { name: 'Already here', why: 'Your ratings stay as they are' },
  deleted: { name: 'Deleted by you', why: 'They stay deleted' },
  transfer: { name: 'Transfers and repayments', why: 'Money moved, not spent' },
  cash: { name: 'Cash', why: 'No merchant to rate' },
  fee: { name: 'Fees and interest', why: 'Not something you bought' },
  pending: { name: 'Pending', why: 'They come with a later statement' },
  income: { name: 'Income', why: 'Money in' },
  refund: { name: 'Other money in', why: 'Not the full refund of a purchase here' },
};

export const QUESTION_COPY: Record<Question['about'], string> = {
  dateOrder: 'What comes first in its dates?',
  outSign: 'Which amounts are money out?',
  decimalMark: 'Which mark comes before the decimals?',
  amountColumn: 'Which column is the amount?',
  outColumn: 'Which column is money out?',
  textColumn: 'Which column names the merchant?',
};

export const ANSWER_NAMES: Record<DateOrder | OutSign | DecimalMarkName, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
  negative: 'Negative',
  positive: 'Positive',
  point: 'Point',
  comma: 'Comma',
};
