export const importCopy = {
  title: 'Import a statement',
};
