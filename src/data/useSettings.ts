import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { settings } from '../store/schema';
import { loadSettings, saveSettings } from '../store/settings';
import { useAction } from './useAction';
import { useStoreQuery } from './useStoreQuery';

/** Until the user's choice has been read, nothing may ask for a tile. */
const WHILE_LOADING: Settings = { ...DEFAULT_SETTINGS, onlineTiles: false };

export function useSettings(): Settings {
  return useStoreQuery(['settings'], [settings], loadSettings).data ?? WHILE_LOADING;
}

export function useSaveSettings(): (changes: Partial<Settings>) => void {
  return useAction(saveSettings).mutate;
}
