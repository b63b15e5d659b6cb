const SHORTER_PERIOD = 'Download a shorter period and import each part.';

export const REFUSALS = {
  tooLarge: `This file is over 10 MB. ${SHORTER_PERIOD}`,
  noRows: 'No transactions were found in this file.',
};
