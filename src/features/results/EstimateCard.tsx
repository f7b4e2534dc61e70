import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SpeciesEstimates } from '../../analysis/estimate';
import { assumedViews, LACKS } from '../../analysis/present/estimate';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { speciesName } from '../../domain/species/ref';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { CardLink } from './CardLink';
import { EstimateSummary } from './EstimateSummary';
import { inputFor, type Input } from './InputSheet';

export function openWorking({ id }: Project, speciesId: string): void {
  router.push({ pathname: '/project/[id]/estimate', params: { id, species: speciesId } });
}

/** Under the project's first scenario. */
export function EstimateCard({
  project,
  species,
  onEdit,
}: {
  project: Project;
  species: SpeciesEstimates;
  onEdit: (input: Input) => void;
}): ReactElement {
  const {
    id,
    bird,
    exposure,
    estimates: [estimate = 'scenario'],
  } = species;
  const name = speciesName(bird.species);
  const basis = bird.density ? 'typed density' : countOf(exposure?.flightCount ?? 0, 'flight');
  const scenario = project.scenarios.length > 1 ? [project.scenarios[0]?.name] : [];
  const edit = (): void => onEdit(inputFor(species, estimate, project.scenarios[0]));
  return (
    <Card>
      <View style={styles.title}>
        <Text variant="heading" role="heading" aria-level={2} style={layout.shrink}>
          {name}
        </Text>
        <Hint>{[basis, ...scenario].join(' · ')}</Hint>
        {typeof estimate !== 'string' && assumedViews(estimate).length > 0 && <Badge label="provisional" />}
      </View>
      {typeof estimate === 'string' ? (
        <>
          <Text variant="small">{LACKS[estimate]}</Text>
          <CardLink label="Give what is missing" accessibilityHint={name} onPress={edit} />
        </>
      ) : (
        <>
          <EstimateSummary species={species} estimate={estimate} />
          <View style={styles.links}>
            <CardLink
              label="Show the working"
              accessibilityHint={name}
              onPress={() => openWorking(project, id)}
            />
            {!bird.conduct && <CardLink label="Confirm inputs" accessibilityHint={name} onPress={edit} />}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.lg },
});
