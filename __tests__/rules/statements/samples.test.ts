import { described, read, samplesIn } from './support';

// The samples are invented, after the ways in which banks lay out their files, and model-labelled.
const samples = samplesIn();

test.each(samples)('$name', async (sample) => {
  expect(described(await read(sample.bytes, sample.settings), sample)).toEqual(sample.expected);
});

const withoutLines = ({ rows = [] }) => rows.map(({ line, ...row }) => row);

test.each([
  ['Windows line ends and a byte-order mark', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  [
    'old Mac line ends, and none at the end',
    (text) => `\ufeff${text.trimEnd().replaceAll('\n', '\r')}`,
  ],
  ['empty lines around', (text) => `\ufeff\n\n${text}\n\n`],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
])('every sample gives the same rows when saved with %s', async (_, save) => {
  for (const { name, text, settings } of samples) {
    const plain = withoutLines(await read(`\ufeff${text}`, settings));
    const saved = withoutLines(await read(save(text), settings));
    expect({ name, rows: saved }).toEqual({ name, rows: plain });
  }
});
