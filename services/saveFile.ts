import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers JSON through the share sheet. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The file stays after sharing, since the receiving app may read it later. This removes it. */
export function discardSavedFile(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
