import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { speciesId, speciesName, type SpeciesRef } from '../../domain/species/ref';
import { speciesFinder } from '../../domain/species/search';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSpeciesIndex } from './useSpecies';

const MATCHES = 6;

export function SpeciesPicker({ onPick }: { onPick: (species: SpeciesRef) => void }): ReactElement {
  const index = useSpeciesIndex();
  const [query, setQuery] = useState('');
  const found = index && speciesFinder(index, []).search(query, MATCHES);

  function pick(species: SpeciesRef): void {
    setQuery('');
    onPick(species);
  }

  return (
    <View>
      <TextField label="Find a species" autoCorrect={false} value={query} onChangeText={setQuery} />
      {found?.map((species) => (
        <Row
          key={speciesId(species)}
          label={speciesName(species)}
          detail={species.scientificName}
          trailing={<Icon name="plus" tone="action" />}
          onPress={() => pick(species)}
        />
      ))}
      {query.trim() !== '' && found?.length === 0 && (
        <Hint>No match. You can add it in Settings, under Species list.</Hint>
      )}
    </View>
  );
}
