import { calendarFile } from '@/rules/calendar';
import { webAddressIn } from '@/rules/pauses';

const NOW = Date.parse('2026-03-10T12:00:00Z');
const linesOf = (file: string) => file.replaceAll('\r\n ', '').split('\r\n');

describe('a calendar file', () => {
  it('repeats the daily reminder at a local time', () => {
    const file = calendarFile(
      { id: 'daily', title: 'Rate', when: { from: '2026-03-10', dailyAt: '20:30' } },
      NOW,
    );
    expect(linesOf(file)).toEqual(
      expect.arrayContaining([
        'DTSTAMP:20260310T120000Z',
        'DTSTART:20260310T203000',
        'RRULE:FREQ=DAILY',
        'BEGIN:VALARM',
      ]),
    );
  });

  it('keeps the user’s text as text, in lines of at most 75 bytes', () => {
    const long = `${'Jacket '.repeat(12)}${'🧥'.repeat(40)}`;
    const file = calendarFile(
      { id: 'p', title: `a;b,c\\\r\nEND:VEVENT ${long}`, when: '2026-03-11T14:00:00+02:00' },
      NOW,
    );
    expect(linesOf(file)).toEqual(
      expect.arrayContaining([
        'DTSTART:20260311T120000Z',
        `SUMMARY:a\\;b\\,c\\\\ END:VEVENT ${long}`,
      ]),
    );
    expect(
      file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed()),
    ).toEqual([]);
  });
});

it.each([
  ['https://shop.example/jacket?size=m', 'https://shop.example/jacket?size=m'],
  ['Look at this HTTP://shop.example/a', 'HTTP://shop.example/a'],
  [' shop.example/jacket ', 'https://shop.example/jacket'],
  ['javascript:alert(1)//https://shop.example', undefined],
  ['tel:5550100', undefined],
  ['the shop on the corner', undefined],
])('opens the link text "%s" as %s', (text, address) => {
  expect(webAddressIn(text)).toBe(address);
});
