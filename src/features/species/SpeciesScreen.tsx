import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { useSaveSettings, useSettings } from '../../data/useSettings';
import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import { SPECIES_LANGUAGES, type SpeciesLanguage } from '../../domain/settings';
import { CATALOGUE } from '../../domain/species/catalogue';
import type { ListedSpecies } from '../../domain/species/listed';
import { normaliseName, speciesName } from '../../domain/species/ref';
import { species } from '../../store/schema';
import { loadSpeciesList } from '../../store/species';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Choices } from '../../ui/Choices';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { SpeciesSheet } from './SpeciesSheet';
import { useSpeciesIndex } from './useSpecies';

const LANGUAGES: Record<SpeciesLanguage, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pl: 'Polski',
};

export function SpeciesScreen(): ReactElement {
  const { speciesLanguage } = useSettings();
  const saveSettings = useSaveSettings();
  const index = useSpeciesIndex();
  const list = useStoreQuery(['species-list'], [species], loadSpeciesList, { structuralSharing: false }).data;
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<ListedSpecies | 'new'>();
  const shown = useMemo(() => {
    const wanted = normaliseName(query);
    return wanted ? list?.filter(({ id }) => index?.byId.get(id)?.text.includes(wanted)) : list;
  }, [list, index, query]);

  return (
    <Screen
      title="Species list"
      subtitle={
        list &&
        `${countOf(list.length, 'of your own', 'of your own')} · ${countOf(CATALOGUE.length, 'built in', 'built in')}`
      }
      back="/settings"
      layout="column"
      footer={
        <>
          <Button
            large
            kind="outline"
            label="Import"
            onPress={() => router.push('/species/import')}
            style={layout.fill}
          />
          <Button large label="Add species" onPress={() => setEditing('new')} style={layout.main} />
        </>
      }
    >
      <LongList
        data={shown}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <Card title="Language of names">
            <Choices
              hideLabel
              label="Language of names"
              options={SPECIES_LANGUAGES}
              nameOf={(code) => LANGUAGES[code]}
              value={speciesLanguage}
              onChange={(code) => saveSettings({ speciesLanguage: code })}
            />
            {!!list?.length && (
              <TextField label="Search your list" autoCorrect={false} value={query} onChangeText={setQuery} />
            )}
          </Card>
        }
        ListEmptyComponent={
          list && (
            <EmptyState
              title={query ? 'No match' : 'No species of your own'}
              message="The built-in ones are ready to record. Add or import others, or your own names and codes."
            />
          )
        }
        renderItem={({ item }) => (
          <Row
            label={speciesName(item)}
            detail={[item.commonName && item.scientificName, item.code].filter(Boolean).join(' · ')}
            onPress={() => setEditing(item)}
          />
        )}
      />
      {editing && (
        <SpeciesSheet entry={editing === 'new' ? null : editing} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
