import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../domain/platform';
import { readPart } from './files';
import { onSystemScreen } from './systemScreen';

async function readOnPhone(uri: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
  // A phone reads and writes without a pause, so a long copy would never show its progress or hear Cancel.
  await new Promise((resolve) => setTimeout(resolve));
  const bytes = readPart(uri, offset, length);
  // A cloud drive can state a size and then give less.
  if (bytes.length < length)
    throw new Error('Only part of the file could be read. Save it on this phone, and choose that copy.');
  return bytes;
}

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await onSystemScreen(() => getDocumentAsync({ copyToCacheDirectory: false, base64: false })))
    .assets?.[0];
  if (!asset) return null;
  // Only a browser gives `file`.
  const { name, uri, file } = asset;
  const sizeBytes = asset.size ?? new File(uri).size;
  return {
    name,
    sizeBytes,
    async read(offset = 0, length = sizeBytes) {
      const end = Math.min(sizeBytes, offset + length);
      return file
        ? new Uint8Array(await file.slice(offset, end).arrayBuffer())
        : readOnPhone(uri, offset, Math.max(0, end - offset));
    },
  };
}
