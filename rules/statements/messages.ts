const SHORTER_PERIOD = 'Download shorter periods and import each one.';
const INSTEAD = 'On your bank’s site, download your transactions as CSV, OFX or Excel (.xlsx).';

export const REFUSALS = {
  tooLarge: `This file is over 10 MB. ${SHORTER_PERIOD}`,
  tooLargeUnpacked: `This spreadsheet is over 50 MB once unpacked. ${SHORTER_PERIOD}`,
  tooManyRows: `This file has over 50,000 rows. ${SHORTER_PERIOD}`,
  tooManyCells: 'This spreadsheet has cells far outside any table. Save the transactions as CSV.',
  tooWide: `This file has a line too long to be a transaction. ${INSTEAD}`,
  empty: 'This file is empty. Download it again.',
  pdf: `This is a PDF, which can’t be read reliably. ${INSTEAD}`,
  oldExcel: `This is an old Excel file (.xls), or one with a password. Open it and save it as CSV or .xlsx, with no password.`,
  webPage: `This is a web page, whatever its name says. If a spreadsheet opens it, save it there as CSV. ${INSTEAD}`,
  picture: `This is a picture. ${INSTEAD}`,
  archive: `This is an archive or a document, not an Excel spreadsheet. Unpack it and pick the statement inside, or save it as CSV.`,
  otherFormat: (name: string): string => `This file is in the ${name} format. ${INSTEAD}`,
  notText: `This is not a kind of file that can be read. ${INSTEAD}`,
  damaged: `This file is damaged or incomplete. Download it again, as CSV if you can.`,
  noRows: `No transactions were found: no line has both a date and an amount. ${INSTEAD}`,
  noYear: 'The dates in this file have no year. Download it with full dates.',
  allUnread: (line: number, reason: string): string =>
    `No transaction in this file could be read. Line ${line}: ${reason}`,
};

export const UNREAD = {
  noDate: 'It has no date.',
  badDate: (cell: string): string => `“${cell}” is not a date.`,
  future: 'Its date is in the future.',
  noAmount: 'It has no amount.',
  badAmount: (cell: string): string => `“${cell}” is not an amount.`,
  badCurrency: (cell: string): string => `“${cell}” is not a currency that the app knows.`,
  zero: 'Its amount is 0.',
  bothWays: 'It has an amount both out and in.',
  noDirection: 'It does not say whether the money went out or came in.',
  cancelled: 'The bank marked it as declined or cancelled.',
  total: 'It looks like a total or a balance.',
  misaligned: 'Its columns do not line up with the other rows.',
  cutOff: 'The file ends in the middle of it.',
};

/** Thrown while a file is taken apart. Its message is for the user. */
export class Refused extends Error {}

/** Stands for the bank's text on a row that has none. Duplicate keys are made from it. */
export const NO_PAYEE = 'Unnamed payee';
