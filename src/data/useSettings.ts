import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { settings } from '../store/schema';
import { loadSettings, saveSettings } from '../store/settings';
import { useAction } from './useAction';
import { useStoreQuery } from './useStoreQuery';

export function useSettings(): Settings {
  return useStoreQuery(['settings'], [settings], loadSettings).data ?? DEFAULT_SETTINGS;
}

export function useSaveSettings(): (changes: Partial<Settings>) => void {
  return useAction(saveSettings).mutate;
}
