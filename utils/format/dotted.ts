import { isolated } from './isolated';

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? isolated(part) : [])).join(' · ');
}
