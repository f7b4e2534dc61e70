import { useMemo, type ReactElement } from 'react';
import { ScrollView, Keyboard, StyleSheet, View } from 'react-native';

import { layout } from '../../ui/layout';
import type { RecordValues } from '../../domain/draft';
import { MAX_COUNT } from '../../domain/observation';
import { speciesId, speciesName, type SpeciesRef } from '../../domain/species/ref';
import type { SpeciesFinder } from '../../domain/species/search';
import { Chip } from '../../ui/Chip';
import { Stepper } from '../../ui/Stepper';
import { Hint } from '../../ui/Text';
import { FieldError, TextField } from '../../ui/TextField';
import { space, target } from '../../ui/theme';

const SUGGESTIONS = 8;

type Values = Pick<RecordValues, 'speciesText' | 'species' | 'count'>;

interface Props {
  values: Values;
  errors: { speciesText?: string; count?: string };
  change: (changes: Partial<Values>) => void;
  finder: SpeciesFinder;
  chips: SpeciesRef[];
}

/** Suggestions take the chips' own row, so nothing below moves while the user types. */
export function SpeciesFields({ values, errors, change, finder, chips }: Props): ReactElement {
  const query = values.species ? '' : values.speciesText.trim();
  const offered = useMemo(() => (query ? finder.search(query, SUGGESTIONS) : chips), [query, finder, chips]);
  const chosenId = values.species && speciesId(values.species);

  function pick(species: SpeciesRef): void {
    Keyboard.dismiss();
    change({ species, speciesText: speciesName(species) });
  }

  return (
    <>
      <View style={layout.row}>
        <TextField
          label="Species"
          hideLabel
          placeholder="Species"
          autoCorrect={false}
          selectTextOnFocus
          value={values.speciesText}
          onChangeText={(speciesText) => change({ speciesText, species: null })}
          containerStyle={layout.fill}
          style={values.species && styles.picked}
        />
        <Stepper
          label="Count"
          value={values.count}
          min={1}
          max={MAX_COUNT}
          invalid={!!errors.count}
          onChange={(count) => change({ count })}
        />
      </View>
      <FieldError message={errors.speciesText} />
      <FieldError message={errors.count} />
      <ScrollView
        key={query}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {offered.map((species) => (
          <Chip
            key={speciesId(species)}
            label={speciesName(species)}
            selected={speciesId(species) === chosenId}
            onPress={() => pick(species)}
          />
        ))}
        {offered.length === 0 && (
          <Hint>
            {query ? 'No match. It will be saved as typed.' : 'Type a name, or initials such as “rk”.'}
          </Hint>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  picked: { fontWeight: '700' },

  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  chips: { alignItems: 'center', gap: 6, minHeight: target.min, paddingHorizontal: space.md },
});
