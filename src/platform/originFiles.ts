/** In a browser: the folder of the private file system that holds this path, and the name within it. */
export async function locate(path: string): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
  return [folder, names.at(-1) ?? ''];
}
