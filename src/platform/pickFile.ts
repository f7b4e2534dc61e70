import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../domain/platform';
import { readPart } from './files';
import { onSystemScreen } from './systemScreen';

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
        : readPart(uri, offset, end - offset);
    },
  };
}
