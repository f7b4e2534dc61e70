import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { siteLatitudeDeg } from '../../analysis/estimate';
import type { Results } from '../../analysis/results';
import { useAction } from '../../data/useAction';
import { scenarioSchema, scenarioValues } from '../../domain/modelForms';
import type { Scenario } from '../../domain/modelInputs';
import { newId, now } from '../../platform/device';
import { deleteScenario, saveScenario } from '../../store/modelInputs';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { confirmDelete } from '../../ui/overlays';
import { Hint } from '../../ui/Text';
import { NumberField, TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

export function ScenarioSheet({
  scenario,
  results,
  onClose,
}: {
  scenario?: Scenario;
  results: Results;
  onClose: () => void;
}): ReactElement {
  const { project, evidence } = results;
  const [id] = useState(() => scenario?.id ?? newId());
  const save = useAction((db, given: Scenario) => saveScenario(db, project.id, given, now().at)).mutate;
  const remove = useAction((db) => deleteScenario(db, project.id, id, now().at)).mutate;
  const initial = scenarioValues(scenario, project, evidence.site.turbines.length);
  const form = useSchemaForm(scenarioSchema, initial, (details) =>
    save({ id, ...details }, { onSuccess: onClose }),
  );
  return (
    <FormSheet
      title={scenario ? 'Turbine scenario' : 'New turbine scenario'}
      form={form}
      onDelete={
        scenario &&
        (async () => (await confirmDelete(`“${scenario.name}”`)) && remove(undefined, { onSuccess: onClose }))
      }
      onClose={onClose}
    >
      <TextField label="Name" {...form.field('name')} />
      <View style={layout.row}>
        <NumberField label="Turbines" inputMode="numeric" {...form.field('turbineCount')} />
        <NumberField label="Blades" inputMode="numeric" {...form.field('bladeCount')} />
      </View>
      <View style={layout.row}>
        <NumberField label="Hub height (m)" {...form.field('hubHeightM')} />
        <NumberField label="Rotor diameter (m)" {...form.field('rotorDiameterM')} />
      </View>
      <View style={layout.row}>
        <NumberField label="Rotor speed (rpm)" {...form.field('rotorRpm')} />
        <NumberField label="Widest chord (m)" {...form.field('maxChordM')} />
      </View>
      <View style={layout.row}>
        <NumberField label="Pitch (°)" {...form.field('pitchDeg')} />
        <NumberField label="Operating time (%)" {...form.field('operatingPercent')} />
      </View>
      {(initial.latitudeDeg !== '' || siteLatitudeDeg(results) === null) && (
        <TextField label="Latitude (°)" {...form.field('latitudeDeg')} />
      )}
      <Hint>
        The developer or the turbine’s maker has these figures. Speed and pitch are means while it turns. A
        scenario changes no field data.
      </Hint>
    </FormSheet>
  );
}
