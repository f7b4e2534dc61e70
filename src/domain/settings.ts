import { z } from 'zod';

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

const TILE_ADDRESS = /^(https:\/\/[\w.-]+|http:\/\/(127\.0\.0\.1|localhost))(:\d+)?\/\S*$/;

export const tileServerSchema = z.object({
  tileAddress: z
    .string()
    .trim()
    .refine(
      (address) => !address || TILE_ADDRESS.test(address),
      'The address must start with https:// and a server’s name.',
    )
    .refine(
      (address) => !address || ['{z}', '{x}', '{y}'].every((part) => address.includes(part)),
      'The address must hold {z}, {x} and {y}.',
    ),
  tileCredit: z.string().trim(),
});
