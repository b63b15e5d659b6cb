import type { ClockTime } from '@/types/values';
import { commonestOf, shareOf } from './lists';

/** A bank that knows no time of purchase writes the same one on each row, or that of its nightly run. */
export function withoutFillerTimes(times: (ClockTime | null)[]): (ClockTime | null)[] {
  const given = times.filter((time): time is ClockTime => time !== null && time !== '00:00');
  const usual = commonestOf(given) ?? '';
  const isRound = (time: ClockTime): boolean => /:00$|^23:59$/.test(time);
  const isUsualFiller =
    shareOf(given, (time) => time === usual) > 0.5 &&
    given.length >= (usual === '12:00' ? 1 : isRound(usual) ? 3 : 6);
  // A filler that passed through time zones moves by an hour in summer.
  const isSeasonal = new Set(given).size === 2 && given.every(isRound);
  const isNightly = shareOf(given, (time) => time < '06:00') >= 0.9;
  const areAllFillers = given.length >= 5 && (isSeasonal || isNightly);
  return times.map((time) =>
    areAllFillers || time === '00:00' || (isUsualFiller && time === usual) ? null : time,
  );
}
