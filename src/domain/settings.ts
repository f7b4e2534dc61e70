export const SPECIES_LANGUAGES = ['en', 'de', 'es', 'fr', 'pl'] as const;
export type SpeciesLanguage = (typeof SPECIES_LANGUAGES)[number];

export interface Settings {
  /** Signs this device's changes, and is the observer of its new surveys. */
  author: string;
  onlineTiles: boolean;
  /** Blank for OpenStreetMap. */
  tileAddress: string;
  tileCredit: string;
  keepAwake: boolean;
  /** How often a timed flight prompts a height check. Zero is never. */
  buzzSeconds: number;
  speciesLanguage: SpeciesLanguage;
  csvStyle: 'standard' | 'excel';
}

export const DEFAULT_SETTINGS: Settings = {
  author: '',
  onlineTiles: true,
  tileAddress: '',
  tileCredit: '',
  keepAwake: false,
  buzzSeconds: 15,
  speciesLanguage: 'en',
  csvStyle: 'standard',
};
