import type { BirdInputs } from '../modelInputs';
import { countOf } from '../numbers';
import { CATALOGUE } from './catalogue';
import type { SpeciesRef } from './ref';

export const MEASURES = ['lengthM', 'wingspanM', 'speedMs'] as const;
export type Measure = (typeof MEASURES)[number];
export type Measurements = Record<Measure, number>;

export interface Sourced {
  value: number;
  source: string;
}

const STORCHOVA = 'Storchová & Hořák 2018, doi:10.1111/geb.12709';
const ALERSTAM = 'Alerstam and others 2007, PLoS Biology 5(8): e197';
const BRUDERER = `${ALERSTAM}, apparently after Bruderer & Boldt 2001`;

type Row = [lengthM: number, wingspanM: number, airspeedMs: number, tracks: number, speedSource: string];

/** By the catalogue's scientific name. */
const PUBLISHED: Record<string, Row> = {
  'Cygnus olor': [1.525, 2.3, 16.2, 24, ALERSTAM],
  'Cygnus columbianus': [1.21, 1.98, 18.5, 1, ALERSTAM],
  'Cygnus cygnus': [1.525, 2.29, 17.3, 10, ALERSTAM],
  'Anser fabalis': [0.75, 1.62, 17.3, 44, ALERSTAM],
  'Anser albifrons': [0.715, 1.41, 16.1, 5, ALERSTAM],
  'Anser anser': [0.825, 1.55, 17.1, 21, ALERSTAM],
  'Branta leucopsis': [0.64, 1.08, 17, 22, ALERSTAM],
  'Branta bernicla': [0.585, 1.01, 17.7, 97, ALERSTAM],
  'Melanitta nigra': [0.49, 0.85, 22.1, 14, ALERSTAM],
  'Apus apus': [0.165, 0.4, 9.7, 34, ALERSTAM],
  'Grus grus': [1.15, 2.22, 15, 12, ALERSTAM],
  'Haematopus ostralegus': [0.425, 0.82, 13, 19, ALERSTAM],
  'Vanellus vanellus': [0.295, 0.75, 12.8, 14, ALERSTAM],
  'Calidris alpina': [0.18, 0.36, 15.3, 36, ALERSTAM],
  'Gallinago gallinago': [0.26, 0.52, 17.1, 22, ALERSTAM],
  'Numenius arquata': [0.55, 0.97, 16.3, 16, ALERSTAM],
  'Tringa nebularia': [0.315, 0.61, 12.3, 5, ALERSTAM],
  'Stercorarius parasiticus': [0.435, 1.06, 13.8, 7, ALERSTAM],
  'Chroicocephalus ridibundus': [0.355, 0.97, 11.9, 19, ALERSTAM],
  'Larus canus': [0.43, 1.11, 13.4, 36, ALERSTAM],
  'Larus fuscus': [0.595, 1.34, 13.1, 11, ALERSTAM],
  'Larus argentatus': [0.61, 1.34, 12.8, 18, ALERSTAM],
  'Larus marinus': [0.71, 1.67, 13.7, 4, ALERSTAM],
  'Sterna paradisaea': [0.34, 0.8, 10.9, 2, ALERSTAM],
  'Gavia stellata': [0.61, 1.04, 18.6, 7, ALERSTAM],
  'Gavia arctica': [0.655, 1.2, 19.3, 13, ALERSTAM],
  'Phalacrocorax carbo': [0.9, 1.4, 15.2, 35, ALERSTAM],
  'Pelecanus onocrotalus': [1.575, 2.91, 15.6, 1, BRUDERER],
  'Botaurus stellaris': [0.75, 1.26, 8.8, 1, ALERSTAM],
  'Ardea cinerea': [0.94, 1.73, 12.5, 14, ALERSTAM],
  'Ciconia nigra': [0.975, 1.5, 16, 6, BRUDERER],
  'Ciconia ciconia': [1.075, 1.91, 16, 6, BRUDERER],
  'Pandion haliaetus': [0.565, 1.6, 13.3, 5, ALERSTAM],
  'Pernis apivorus': [0.56, 1.26, 12.5, 13, ALERSTAM],
  'Milvus migrans': [0.575, 1.52, 11.7, 7, BRUDERER],
  'Milvus milvus': [0.63, 1.66, 12, 2, ALERSTAM],
  'Haliaeetus albicilla': [0.8, 2.18, 13.6, 2, ALERSTAM],
  'Neophron percnopterus': [0.65, 1.65, 12.6, 3, BRUDERER],
  'Circus aeruginosus': [0.52, 1.16, 11.2, 2, ALERSTAM],
  'Circus cyaneus': [0.48, 1.1, 9.1, 2, ALERSTAM],
  'Circus pygargus': [0.45, 1.09, 8.4, 1, BRUDERER],
  'Accipiter nisus': [0.33, 0.67, 11.3, 12, ALERSTAM],
  'Buteo buteo': [0.54, 1.24, 11.6, 10, ALERSTAM],
  'Buteo lagopus': [0.55, 1.35, 10.5, 2, ALERSTAM],
  'Clanga pomarina': [0.625, 1.47, 11.7, 2, BRUDERER],
  'Aquila chrysaetos': [0.815, 2.03, 11.9, 1, ALERSTAM],
  'Hieraaetus pennatus': [0.49, 1.11, 11.3, 2, BRUDERER],
  'Falco naumanni': [0.305, 0.65, 11.3, 12, BRUDERER],
  'Falco tinnunculus': [0.335, 0.73, 10.1, 1, ALERSTAM],
  'Falco subbuteo': [0.33, 0.74, 11.3, 20, BRUDERER],
  'Falco peregrinus': [0.42, 1.02, 12.1, 13, BRUDERER],
  'Alauda arvensis': [0.185, 0.35, 15.1, 15, ALERSTAM],
};

let byKey: Map<number | null, Row | undefined> | undefined;

export function publishedFor({ key }: SpeciesRef): Record<Measure, Sourced> | undefined {
  byKey ??= new Map(CATALOGUE.map((entry) => [entry.key, PUBLISHED[entry.scientificName]]));
  const row = byKey.get(key);
  return (
    row && {
      lengthM: { value: row[0], source: STORCHOVA },
      wingspanM: { value: row[1], source: ALERSTAM },
      speedMs: { value: row[2], source: `${row[4]}; airspeed from ${countOf(row[3], 'track')}` },
    }
  );
}

/** The user's figure, or else the published one. */
export function measureOf(bird: BirdInputs, measure: Measure): Sourced | undefined {
  const value = bird[measure];
  return value === null
    ? publishedFor(bird.species)?.[measure]
    : { value, source: bird.sizeSource || 'Typed in, with no source' };
}

/** Null while any is missing. */
export function measurementsOf(bird: BirdInputs): Measurements | null {
  const [lengthM, wingspanM, speedMs] = MEASURES.map((measure) => measureOf(bird, measure)?.value);
  return lengthM && wingspanM && speedMs ? { lengthM, wingspanM, speedMs } : null;
}
