import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** Lets the user pick a file, and reads it unless it is too large. Undefined if they pick none. */
export async function pickFile(mostBytes: number): Promise<Uint8Array | 'tooLarge' | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const [picked] = assets ?? [];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  try {
    return (picked.size ?? file.size) > mostBytes ? 'tooLarge' : await file.bytes();
  } finally {
    // iOS hands over a copy of its own making. On Android this is the user's file itself.
    if (Platform.OS === 'ios') file.delete();
  }
}
