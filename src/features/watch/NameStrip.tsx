import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Flight } from '../../domain/flight';
import { speciesId, speciesName, type SpeciesRef } from '../../domain/species/ref';
import { Chip, ChipRow } from '../../ui/Chip';
import { space } from '../../ui/theme';

interface Props {
  flight: Flight;
  offered: readonly SpeciesRef[];
  onName: (flight: Flight, species: SpeciesRef) => void;
}

/** Names a flight in the air, to tell it from the others. It lies over the map, and takes no room from the heights. */
export function NameStrip({ flight, offered, onName }: Props): ReactElement | null {
  if (offered.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <ChipRow label="Species of this flight" style={styles.chips}>
        {offered.map((species) => (
          <Chip
            key={speciesId(species)}
            label={speciesName(species)}
            selected={speciesId(species) === flight.speciesId}
            onPress={() => onName(flight, species)}
          />
        ))}
      </ChipRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Clear of the map's own button.
  strip: { position: 'absolute', top: space.sm, left: 0, right: 64 },
  chips: { flexWrap: 'nowrap', paddingLeft: space.md },
});
