/** A calendar day where the user is, as `2026-03-01`. It never passes through UTC. */
export type Day = string;
/** A local time of day, as `21:40`. */
export type ClockTime = string;
/** A moment, as an ISO 8601 string with its zone. */
export type Instant = string;

export interface Money {
  amountMinor: number;
  currency: string;
}
