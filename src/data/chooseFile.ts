import type { PickedFile } from '../domain/platform';
import { pickFile } from '../platform/pickFile';
import { showBanner } from '../ui/overlays';

/** Nothing happens if the user picks none. */
export function chooseFile(onPick: (file: PickedFile) => void): void {
  pickFile().then(
    (file) => file && onPick(file),
    (error: Error) => showBanner(`The file could not be opened. ${error.message}`),
  );
}
