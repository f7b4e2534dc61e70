export const SPECIES_LANGUAGES = ['en', 'de', 'es', 'fr', 'pl'] as const;
export type SpeciesLanguage = (typeof SPECIES_LANGUAGES)[number];

export interface Settings {
  onlineTiles: boolean;
  /** Blank for OpenStreetMap. */
  tileAddress: string;
  tileCredit: string;
  keepAwake: boolean;
  speciesLanguage: SpeciesLanguage;
  csvStyle: 'standard' | 'excel';
}

export const DEFAULT_SETTINGS: Settings = {
  onlineTiles: true,
  tileAddress: '',
  tileCredit: '',
  keepAwake: false,
  speciesLanguage: 'en',
  csvStyle: 'standard',
};
