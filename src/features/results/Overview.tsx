import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { leftOutTable } from '../../analysis/present/effort';
import type { Results } from '../../analysis/results';
import { countOf } from '../../domain/numbers';
import { speciesName } from '../../domain/species/ref';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { ChecksNotice } from '../checks';
import { ProjectList } from '../species';
import { CardLink } from './CardLink';
import { EstimateCard } from './EstimateCard';
import { HoursCard } from './HoursCard';
import { InputSheet, type Input } from './InputSheet';
import { SpeciesRow } from './SpeciesRow';

const LEADING_ESTIMATES = 3;
const LEADING_SPECIES = 6;

function Estimates({ results }: { results: Results }): ReactElement {
  const { project, collisions } = results;
  const [input, setInput] = useState<Input | null>(null);
  return (
    <>
      {project.scenarios.length > 0
        ? collisions
            .slice(0, LEADING_ESTIMATES)
            .map((species) => (
              <EstimateCard key={species.id} project={project} species={species} onEdit={setInput} />
            ))
        : collisions.length > 0 && (
            <Card title="Estimate collisions">
              <Hint>{`${countOf(collisions.length, 'species has', 'species have')} timed flights. Describe the turbines to get an estimate for each.`}</Hint>
              <CardLink label="Add scenario" onPress={() => setInput({ of: 'scenario' })} />
            </Card>
          )}
      <InputSheet input={input} results={results} onClose={() => setInput(null)} />
    </>
  );
}

function ActivityCard({ results: { project, activity, stints } }: { results: Results }): ReactElement | null {
  if (stints.length === 0) return null;
  const open = (species?: string): void =>
    router.push({ pathname: '/project/[id]/activity', params: { id: project.id, species } });
  return (
    <Card title="Activity">
      {activity.length === 0 && (
        <Hint>No bird was recorded. That is a result too, and goes in the report.</Hint>
      )}
      {activity.slice(0, LEADING_SPECIES).map((each) => (
        <SpeciesRow
          key={each.id}
          activity={each}
          style={{ paddingVertical: 0, minHeight: 44 }}
          onPress={() => open(each.id)}
        />
      ))}
      {activity.length > 0 && <CardLink label="All species and map" onPress={() => open()} />}
    </Card>
  );
}

function MoreCard({ results }: { results: Results }): ReactElement {
  const { project, collisions, views } = results;
  const [marking, setMarking] = useState(false);
  const leftOut = leftOutTable(results);
  return (
    <Card style={{ paddingVertical: 0, gap: 0 }}>
      <Row
        label="Collision estimates"
        detail={
          views.length + collisions.length > 0
            ? `${countOf(collisions.length, 'species', 'species')} · ${countOf(project.scenarios.length, 'turbine scenario')}`
            : 'From a density that you type in'
        }
        onPress={() => router.push(`/project/${project.id}/collisions`)}
      />
      {leftOut.rows.length > 0 && (
        <Row
          label={leftOut.title}
          detail={countOf(leftOut.rows.length, 'survey or part', 'surveys or parts')}
          onPress={() => router.push(`/project/${project.id}/effort`)}
        />
      )}
      <Row
        label="Checks"
        detail="Open and accepted"
        onPress={() => router.push(`/project/${project.id}/checks`)}
      />
      <Row
        label="Sensitive species"
        detail={project.sensitiveSpecies.map(speciesName).join(', ') || 'None marked'}
        onPress={() => setMarking(true)}
      />
      {marking && (
        <Sheet title="Sensitive species" onClose={() => setMarking(false)}>
          <Hint>
            The report pack leaves out their positions, lines and notes, unless you pick the confidential
            copy.
          </Hint>
          <ProjectList project={project} list="sensitiveSpecies" />
        </Sheet>
      )}
    </Card>
  );
}

export function Overview({ results }: { results: Results }): ReactElement {
  const { project, evidence } = results;
  const wide = useWide();
  const running = evidence.surveys.find(({ status }) => status === 'active');
  return (
    <Columns
      above={
        <>
          {project.exampleSeed !== null && (
            <Notice kind="info" message="Synthetic example: all of it is invented." />
          )}
          {running && (
            <Notice
              kind="info"
              message={`${running.name} counts once it is finished.`}
              action={{ label: 'Open', onPress: () => router.push(`/${running.kind}/${running.id}`) }}
            />
          )}
          <ChecksNotice project={project} />
        </>
      }
      first={
        <>
          {results.stints.length > 0 && <HoursCard results={results} />}
          {wide && <ActivityCard results={results} />}
        </>
      }
      second={
        <>
          <Estimates results={results} />
          {!wide && <ActivityCard results={results} />}
          <MoreCard results={results} />
        </>
      }
    />
  );
}
