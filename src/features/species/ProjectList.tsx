import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import type { Project } from '../../domain/project';
import { speciesId, speciesName } from '../../domain/species/ref';
import { now } from '../../platform/device';
import { listSpecies, type Listing } from '../../store/projects';
import { IconButton } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SpeciesPicker } from './SpeciesPicker';

/** Edits one of a project's lists of species. Each change is saved at once. */
export function ProjectList({ project, list }: { project: Project; list: Listing['list'] }): ReactElement {
  const change = useAction((db, listing: Listing) => listSpecies(db, project.id, listing, now().at)).mutate;
  return (
    <>
      <SpeciesPicker onPick={(species) => change({ list, species, listed: true })} />
      <View>
        {project[list].map((species) => (
          <View key={speciesId(species)} style={layout.centredRow}>
            <Text style={layout.fill}>{speciesName(species)}</Text>
            <IconButton
              icon="close"
              tone="muted"
              label={`Remove ${speciesName(species)}`}
              onPress={() => change({ list, species, listed: false })}
            />
          </View>
        ))}
      </View>
    </>
  );
}
