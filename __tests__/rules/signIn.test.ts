import { codeAfterEdit } from '@/rules/signIn';

it.each([
  ['', '1', '1'],
  ['12', '1', '1'],
  ['12', '12a', '12'],
  ['12345', '123456', '123456'],
  ['12', '12654321', '654321'],
  ['12', '65432112', '654321'],
  ['12', '16543212', '654321'],
  ['12', '654321', '654321'],
  ['65', '65654321', '654321'],
  ['12', '12 654-321 ', '654321'],
  ['12', '12٦٥٤٣٢١', '654321'],
  ['12', '12Your sign-in code is 654321\n\nIt works once, for 10 minutes.', '654321'],
  ['654', '654321', '654321'],
])('a code field with "%s", edited to %j, holds %s', (before, edited, held) => {
  expect(codeAfterEdit(before, edited)).toBe(held);
});
