import type { Evidence } from '../../analysis/evidence';
import { nextName } from '../../domain/names';
import type { Project } from '../../domain/project';
import {
  fromColumns,
  speciesId,
  toColumns,
  type SpeciesColumns,
  type SpeciesRef,
} from '../../domain/species/ref';
import { mentionsANest, namesAPlace, type Sensitivity } from '../../domain/species/sensitive';

const ELSEWHERE = 'Given in the confidential copy';

/** Gives each name that hints at a sensitive species a plain one, the same each time. */
function renamer(prefix: string, names: string[], { isHintedBy }: Sensitivity): (name: string) => string {
  const taken = [...new Set(names)].map((name) => ({ name }));
  const given = new Map<string, string>();
  for (const name of new Set(taken.map((each) => each.name.toLowerCase()).filter(isHintedBy))) {
    const plain = nextName(prefix, taken);
    given.set(name, plain);
    taken.push({ name: plain });
  }
  return (name) => given.get(name.toLowerCase()) ?? name;
}

function renamed<Named extends { name: string }>(
  prefix: string,
  items: Named[],
  sensitivity: Sensitivity,
): Named[] {
  const rename = renamer(
    prefix,
    items.map(({ name }) => name),
    sensitivity,
  );
  return items.map((item) => ({ ...item, name: rename(item.name) }));
}

/** For typed names such as “ringtail by T4”. Each stays a species of its own, so that its inputs still find it. */
function birdRenamer(): (species: SpeciesRef) => SpeciesRef {
  const numbers = new Map<string, number>();
  return (species) => {
    if (species.key !== null || species.scientificName || !namesAPlace(species.commonName)) return species;
    const id = speciesId(species);
    if (!numbers.has(id)) numbers.set(id, numbers.size + 1);
    return { ...species, commonName: `Withheld name ${numbers.get(id)}` };
  };
}

/** Done before the analysis, so that no table or caption can bring a name back. It changes no figure. */
export function withPlainNames(
  project: Project,
  evidence: Evidence,
  sensitivity: Sensitivity,
): [Project, Evidence] {
  const { site, surveys } = evidence;
  const plain = (text: string, instead: string): string => (sensitivity.isHintedBy(text) ? instead : text);
  // A citation may well name the species, and gives nothing away by that.
  const source = (text: string): string => (mentionsANest(text) ? ELSEWHERE : text);
  const route = renamer(
    'Route ',
    surveys.map((survey) => survey.route),
    sensitivity,
  );
  const bird = birdRenamer();
  function record<Bird extends SpeciesColumns>(given: Bird): Bird {
    if (given.speciesKey !== null) return given;
    const species = bird(fromColumns(given));
    return species.commonName === given.commonName ? given : { ...given, ...toColumns(species) };
  }

  return [
    {
      ...project,
      sensitiveSpecies: project.sensitiveSpecies.map(bird),
      scenarios: renamed('Scenario ', project.scenarios, sensitivity),
      birds: project.birds.map(({ species, sizeSource, conduct, density, ...inputs }) => ({
        ...inputs,
        species: bird(species),
        sizeSource: source(sizeSource),
        conduct: conduct && { ...conduct, source: source(conduct.source) },
        density: density && { ...density, source: source(density.source) },
      })),
    },
    {
      ...evidence,
      site: {
        ...site,
        turbines: renamed('T', site.turbines, sensitivity),
        vantagePoints: renamed('VP', site.vantagePoints, sensitivity),
      },
      surveys: surveys.map((survey) => ({
        ...survey,
        name: plain(survey.name, survey.kind === 'watch' ? 'Watch' : 'Transect'),
        route: route(survey.route),
        weather: plain(survey.weather, ''),
        targetSpecies: survey.targetSpecies.map(bird),
        exclusions: survey.exclusions.map(({ span, reason }) => ({ span, reason: plain(reason, ELSEWHERE) })),
      })),
      points: evidence.points.map(record),
      flights: evidence.flights.map(record),
      tallies: evidence.tallies.map(record),
    },
  ];
}
