import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(mostBytes: number): Promise<Uint8Array | 'tooLarge' | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const [picked] = assets ?? [];
  if (!picked?.file) return undefined;
  URL.revokeObjectURL(picked.uri);
  return picked.file.size > mostBytes
    ? 'tooLarge'
    : new Uint8Array(await picked.file.arrayBuffer());
}
