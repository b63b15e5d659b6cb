// A warning from React or a library fails the test that caused it.
import { format } from 'node:util';

const warnings: string[] = [];
for (const level of ['warn', 'error'] as const)
  console[level] = (...parts) => warnings.push(format(...parts));

afterEach(() => {
  const found = warnings.splice(0);
  if (found.length > 0) throw new Error(found[0]);
});
