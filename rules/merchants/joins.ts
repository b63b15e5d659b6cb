import { nameKey, type Reading } from './identity';

export function bestForms(
  readings: Iterable<Reading>,
): Map<string, { key: string; form: Reading }> {
  return new Map([...readings].map((form) => [form.name, { key: nameKey(form.name), form }]));
}
