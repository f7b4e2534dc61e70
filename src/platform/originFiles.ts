import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** In a browser: the folder of the private file system that holds this path, and the name within it. */
export async function locate(path: string): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
  return [folder, names.at(-1) ?? ''];
}

export async function originFile(path: string, create = false): Promise<File> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name, { create })).getFile();
}

export async function createFile(path: string): Promise<FileSystemWritableFileStream> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name, { create: true })).createWritable();
}

export async function saveFile(path: string, bytes: Uint8Array): Promise<void> {
  const sink = await createFile(path);
  await sink.write(bytes as Uint8Array<ArrayBuffer>);
  await sink.close();
}

/** Into memory, since the browser's SQLite cannot open a plain file. */
export async function loadDatabase(path: string): Promise<SQLiteDatabase> {
  const bytes = new Uint8Array(await (await originFile(path, true)).arrayBuffer());
  if (bytes.length === 0) return openDatabaseAsync(':memory:', { useNewConnection: true });
  // A database that was last in WAL mode opens from memory only with these two header bytes reset.
  return deserializeDatabaseAsync(bytes.fill(1, 18, 20), { useNewConnection: true });
}
