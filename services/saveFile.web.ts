import type { TextFile } from './saveFile';

const DOWNLOAD_START_MS = 60_000;

export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** A download belongs to the user, and the page keeps no copy. */
export function discardSavedFiles(): void {}
