export const currenciesCopy = {
  title: 'Currency',
  control: (code: string): string => `Currency: ${code}`,
  find: 'Find a currency',
  findExample: 'Name, sign or code',
  none: 'No currency matches. Try a name, sign or code, like peso, zł or EUR.',
  more: (count: number): string => `Search to find ${count} more.`,
};
