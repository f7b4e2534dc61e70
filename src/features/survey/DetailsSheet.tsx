import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { useSite } from '../../data/useSite';
import { roundTo } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { speciesName } from '../../domain/species/ref';
import { TRAVEL_MODES, type Survey } from '../../domain/survey';
import {
  transectDetailsSchema,
  watchDetailsSchema,
  watchName,
  type SurveyDetails,
} from '../../domain/surveyForm';
import { numberText } from '../../domain/typedNumber';
import { now } from '../../platform/device';
import { saveSurveyDetails } from '../../store/surveys';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { NumberField, TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { RecentValues } from './RecentValues';
import { SurveyActions } from './SurveyActions';

interface Props {
  survey: Survey;
  project: Project;
  onClose: () => void;
}

type Saving = Props & { save: (details: SurveyDetails) => void };

export function DetailsSheet(props: Props): ReactElement {
  const { mutate } = useAction((db, details: SurveyDetails) =>
    saveSurveyDetails(db, props.survey.id, details, now().at),
  );
  const Details = props.survey.kind === 'watch' ? WatchDetails : TransectDetails;
  // A move to another project changes the vantage point under the form.
  return (
    <Details
      key={props.project.id}
      {...props}
      save={(details) => mutate(details, { onSuccess: props.onClose })}
    />
  );
}

function TransectDetails({ survey, project, save, onClose }: Saving): ReactElement {
  const { name, observer, route, travel, weather, windDirDeg, windSpeedMs, typedLengthM } = survey;
  const form = useSchemaForm(
    transectDetailsSchema,
    {
      name,
      observer,
      route,
      travel,
      weather,
      windDirDeg: numberText(windDirDeg),
      windSpeedMs: numberText(windSpeedMs),
      typedLengthM: numberText(typedLengthM && typedLengthM / 1000),
    },
    save,
  );
  return (
    <FormSheet title="Transect details" form={form} onClose={onClose}>
      <TextField label="Name" {...form.field('name')} />
      <RecentValues name="observer" projectId={project.id} {...form.field('observer')} />
      <RecentValues name="route" projectId={project.id} {...form.field('route')} />
      <Choices
        hideLabel
        label="Way of travel"
        options={TRAVEL_MODES}
        value={form.values.travel}
        onChange={(mode) => form.change({ travel: mode })}
      />
      <NumberField
        label="Length (km)"
        placeholder="if not that of the track"
        containerStyle={null}
        {...form.field('typedLengthM')}
      />
      <TextField label="Weather" {...form.field('weather')} />
      <View style={layout.row}>
        <NumberField label="Wind from (°)" {...form.field('windDirDeg')} />
        <NumberField label="Wind speed (m/s)" {...form.field('windSpeedMs')} />
      </View>
      <SurveyActions survey={survey} />
    </FormSheet>
  );
}

function WatchDetails({ survey, project, save, onClose }: Saving): ReactElement {
  const { name, observer, vantagePointId, plannedMin, targetSpecies } = survey;
  const points = useSite(project.id)?.vantagePoints ?? [];
  const form = useSchemaForm(
    watchDetailsSchema,
    {
      name,
      observer,
      targetSpecies,
      vantagePointId: vantagePointId ?? '',
      plannedMin: String(roundTo((plannedMin ?? 0) / 60, 2)),
    },
    save,
  );
  const [timed, listed] = [form.values, project].map(
    (owner) => owner.targetSpecies.map(speciesName).join(', ') || 'all',
  );
  const point = points.find(({ id }) => id === form.values.vantagePointId);
  const namedAfterPoint = form.values.name === watchName(point?.name);
  return (
    <FormSheet title="Watch details" form={form} onClose={onClose}>
      <TextField label="Name" {...form.field('name')} />
      <RecentValues name="observer" projectId={project.id} {...form.field('observer')} />
      <Choices
        label="Vantage point"
        options={points}
        nameOf={(each) => each.name}
        value={point}
        onChange={(next) =>
          form.change({ vantagePointId: next.id, ...(namedAfterPoint && { name: watchName(next.name) }) })
        }
      />
      <NumberField label="Planned length (h)" containerStyle={null} {...form.field('plannedMin')} />
      <Hint>{`Species timed in this watch: ${timed}.`}</Hint>
      {timed !== listed && (
        <Button
          kind="plain"
          label="Use the project’s target list"
          onPress={() => form.change({ targetSpecies: project.targetSpecies })}
        />
      )}
      <SurveyActions survey={survey} />
    </FormSheet>
  );
}
