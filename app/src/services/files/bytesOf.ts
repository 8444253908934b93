import { File } from 'expo-file-system';

/** Reads a file that a picker gave. */
export function bytesOf(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
