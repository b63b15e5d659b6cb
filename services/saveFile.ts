import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  /** With its extension, from which iOS tells the type. */
  name: string;
  mimeType: string;
  text: string;
}

function folder(): Directory {
  return new Directory(Paths.cache, 'saved');
}

/** Offers a file through the share sheet. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** A file stays after sharing, since the receiving app may read it later. This removes them all. */
export function discardSavedFiles(): void {
  if (folder().exists) folder().delete();
}
