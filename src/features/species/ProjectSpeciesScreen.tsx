import { useState, type ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { useProject } from '../../data/useProject';
import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import { speciesName, type SpeciesRef } from '../../domain/species/ref';
import { now } from '../../platform/device';
import { assignSpecies, loadFreeText, type FreeText } from '../../store/recordedSpecies';
import { flights, observations, surveys, tallies } from '../../store/schema';
import { Card } from '../../ui/Card';
import { Missing } from '../../ui/Missing';
import { confirm } from '../../ui/overlays';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { ProjectList } from './ProjectList';
import { SpeciesPicker } from './SpeciesPicker';

interface Props {
  projectId: string;
  /** The typed name to ask about at once. */
  typedId?: string;
}

export function ProjectSpeciesScreen({ projectId, typedId }: Props): ReactElement {
  const project = useProject(projectId);
  if (!project) return <Missing what="project" loading={project === undefined} />;

  return (
    <Screen title="Species" subtitle={project.name} back={`/project/${projectId}`}>
      <Card title="Target species">
        <Hint>
          They come first on the record form, in this order. A new watch times these; with none listed it
          times all.
        </Hint>
        <ProjectList project={project} list="targetSpecies" />
      </Card>
      <TypedNames projectId={projectId} typedId={typedId} />
    </Screen>
  );
}

function TypedNames({ projectId, typedId }: Props): ReactElement {
  const names = useStoreQuery(['free-text', projectId], [surveys, observations, flights, tallies], (db) =>
    loadFreeText(db, projectId),
  ).data;
  const [openId, setOpen] = useState(typedId);
  const open = names?.find(({ id }) => id === openId);
  const assign = useAction((db, [from, to]: [FreeText, SpeciesRef]) =>
    assignSpecies(db, projectId, from.id, to, now().at),
  ).mutate;

  async function askToAssign(from: FreeText, to: SpeciesRef): Promise<void> {
    const title = `Change ${countOf(from.recordCount, 'record')} to ${speciesName(to)}?`;
    if (await confirm({ title, message: `The typed name “${from.name}” is replaced.`, label: 'Assign' }))
      assign([from, to], { onSuccess: () => setOpen(undefined) });
  }

  return (
    <Card title="Typed names">
      <Hint>
        {names?.length
          ? 'Tap one to give all its records a species.'
          : 'Names saved as free text appear here, to be given a species.'}
      </Hint>
      {names?.map((typed) => (
        <Row
          key={typed.id}
          label={typed.name}
          detail={countOf(typed.recordCount, 'record')}
          onPress={() => setOpen(typed.id)}
        />
      ))}
      {open && (
        <Sheet title={`Which species is “${open.name}”?`} onClose={() => setOpen(undefined)}>
          <SpeciesPicker onPick={(species) => askToAssign(open, species)} />
        </Sheet>
      )}
    </Card>
  );
}
