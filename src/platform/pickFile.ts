import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../domain/platform';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false, base64: false })).assets?.[0];
  if (!asset) return null;
  // Only a browser gives `file`.
  const file = asset.file ?? new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
