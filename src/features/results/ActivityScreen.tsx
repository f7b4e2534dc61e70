import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { activityOf } from '../../analysis/activity';
import {
  describeFilter,
  filterSchema,
  filterStints,
  filterValues,
  NO_FILTER,
  type Filter,
} from '../../analysis/filter';
import { neverSeen } from '../../analysis/present/activity';
import { watchedSinceOf } from '../../analysis/targets';
import { speciesName } from '../../domain/species/ref';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { radius, space, themedStyles, useWide } from '../../ui/theme';
import { ActivityMap } from './ActivityMap';
import { FilterSheet } from './FilterSheet';
import { resultsScreen, type ResultsProps } from './resultsScreen';
import { SpeciesActivity } from './SpeciesActivity';
import { SpeciesRow } from './SpeciesRow';

function Activity({ results, frame, asked }: ResultsProps): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const { project } = results;
  const { species: speciesId, from, to, place, surveyId } = asked;
  const filter = useMemo(
    () => filterSchema.safeParse({ from, to, place, surveyId }).data ?? NO_FILTER,
    [from, to, place, surveyId],
  );
  const [filtering, setFiltering] = useState(false);
  const stints = useMemo(() => filterStints(results.stints, filter), [results.stints, filter]);
  const activities = useMemo(
    () =>
      stints.length === results.stints.length
        ? results.activity
        : activityOf(stints, results.species, watchedSinceOf(results.project.birds)),
    [results, stints],
  );
  const species = results.species.get(speciesId ?? '');
  const chosen = activities.find(({ id }) => id === speciesId);
  const missed = neverSeen(stints, activities);

  function apply(given: Filter): void {
    router.setParams(filterValues(given));
    setFiltering(false);
  }
  const map = <ActivityMap project={project} stints={stints} speciesId={species && speciesId} />;
  const inset = wide ? null : <View style={layout.inset}>{map}</View>;
  const empty = (
    <EmptyState
      title="No records"
      message="None was made in these surveys. Change the filter to see others."
    />
  );

  return (
    <Screen
      {...frame}
      title={species ? speciesName(species) : frame.title}
      subtitle={describeFilter(filter, results.stints)}
      actions={<Button kind="plain" label="Filter" onPress={() => setFiltering(true)} />}
    >
      <View style={layout.split}>
        <View style={wide ? styles.side : layout.fill}>
          {species ? (
            <ScrollView contentContainerStyle={layout.list}>
              {inset}
              {chosen ? <SpeciesActivity project={project} activity={chosen} stints={stints} /> : empty}
            </ScrollView>
          ) : (
            <FlatList
              data={activities}
              contentContainerStyle={layout.list}
              renderItem={({ item }) => (
                <SpeciesRow
                  activity={item}
                  style={styles.row}
                  onPress={() =>
                    router.push({
                      pathname: '/project/[id]/activity',
                      params: { id: project.id, species: item.id, ...filterValues(filter) },
                    })
                  }
                />
              )}
              ListHeaderComponent={inset}
              ListEmptyComponent={empty}
              ListFooterComponent={
                missed.length > 0 ? <Hint>{`Watched for and not seen: ${missed.join(', ')}.`}</Hint> : null
              }
            />
          )}
        </View>
        {wide && map}
      </View>
      {filtering && (
        <FilterSheet
          stints={results.stints}
          filter={filter}
          onChange={apply}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}

export const ActivityScreen = resultsScreen('Activity', Activity);

const useStyles = themedStyles((theme) => ({
  side: { width: 540 },
  row: { paddingHorizontal: space.md, borderRadius: radius.card, backgroundColor: theme.surface },
}));
