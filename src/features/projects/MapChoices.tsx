import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import { speciesId, speciesName, type SpeciesRef } from '../../domain/species/ref';
import { ZoneKey } from '../../map/ZoneKey';
import type { ProjectMarks } from '../../store/projectMap';
import { loadMappedSpecies } from '../../store/recordedSpecies';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';

export interface MapChoice {
  /** Null is all of them. */
  species: SpeciesRef | null;
  allYears: boolean;
  tracks: boolean;
}

interface Props {
  projectId: string;
  marks: ProjectMarks;
  /** The marks are still those of the last choice. */
  reading: boolean;
  choice: MapChoice;
  onChange: (choice: MapChoice) => void;
}

const nameOf = (species: SpeciesRef | null): string => (species ? speciesName(species) : 'All species');
const idOf = (species: SpeciesRef | null): string => (species ? speciesId(species) : 'all');

/** The bar over a project's map, which chooses and says what it shows. */
export function MapChoices({ projectId, marks, reading, choice, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const shown = [
    countOf(marks.points.length, 'point'),
    marks.flights.length > 0 && countOf(marks.flights.length, 'flight line'),
    marks.hasEarlierYears && !choice.allYears && 'latest 12 months',
  ];

  const toggle = (label: string, name: 'allYears' | 'tracks'): ReactElement => (
    <Chip
      role="switch"
      label={label}
      selected={choice[name]}
      onPress={() => onChange({ ...choice, [name]: !choice[name] })}
    />
  );

  function pick(species: SpeciesRef | null): void {
    setChoosing(false);
    onChange({ ...choice, species });
  }

  return (
    <View style={styles.bar}>
      <ChipRow style={layout.shrink}>
        <Button
          kind="outline"
          icon="down"
          label={nameOf(choice.species)}
          accessibilityHint="Chooses the species to map"
          onPress={() => setChoosing(true)}
          style={layout.shrink}
        />
        {marks.sketch.length > 0 && toggle('Tracks', 'tracks')}
        {marks.hasEarlierYears && toggle('All years', 'allYears')}
      </ChipRow>
      <Hint>{reading ? 'Reading…' : `Showing ${shown.filter(Boolean).join(', ')}`}</Hint>
      <ZoneKey />
      {choosing && (
        <Sheet title="Species on the map" scroll={false} onClose={() => setChoosing(false)}>
          <MappedSpecies projectId={projectId} chosen={choice.species} onPick={pick} />
        </Sheet>
      )}
    </View>
  );
}

function MappedSpecies({
  projectId,
  chosen,
  onPick,
}: {
  projectId: string;
  chosen: SpeciesRef | null;
  onPick: (species: SpeciesRef | null) => void;
}): ReactElement {
  const recorded = useStoreQuery(
    ['mapped-species', projectId],
    [],
    (db) => loadMappedSpecies(db, projectId),
    { gcTime: 0 },
  ).data;
  return (
    <LongList
      role="radiogroup"
      aria-label="Species"
      data={[null, ...(recorded ?? [])]}
      keyExtractor={idOf}
      contentContainerStyle={{ paddingHorizontal: space.md }}
      renderItem={({ item }) => (
        <RadioRow label={nameOf(item)} selected={idOf(item) === idOf(chosen)} onPress={() => onPick(item)} />
      )}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: theme.paper,
  },
}));
