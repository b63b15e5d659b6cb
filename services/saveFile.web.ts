const DOWNLOAD_START_MS = 60_000;

export async function saveJsonFile(name: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** A download belongs to the user, and the page keeps no copy. */
export function discardSavedFile(): void {}
