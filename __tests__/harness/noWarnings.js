// A warning from React or a library fails the test that caused it.
const { format } = require('node:util');

const warnings = [];
for (const level of ['warn', 'error'])
  console[level] = (...parts) => warnings.push(format(...parts));

afterEach(() => {
  const found = warnings.splice(0);
  if (found.length > 0) throw new Error(found[0]);
});
