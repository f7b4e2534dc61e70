import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import type { Project } from '../../domain/project';
import { formatMonths, monthsOf, seasonsSchema, type Season } from '../../domain/seasons';
import { MONTHS } from '../../domain/time';
import { newId, now } from '../../platform/device';
import { changeProject } from '../../store/projects';
import { Button, IconButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { FormSheet } from '../../ui/FormSheet';
import { layout } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { FieldError, NumberField, TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

const EACH_MONTH = [...MONTHS.keys()];

export function SeasonsSheet({ project, onClose }: { project: Project; onClose: () => void }): ReactElement {
  const save = useAction((db, changes: Partial<Project>) =>
    changeProject(db, project.id, { ...changes, updatedAt: now().at }),
  ).mutate;
  const form = useSchemaForm(
    seasonsSchema,
    { targetHours: String(project.targetHours), seasons: project.seasons },
    (changes) => save(changes, { onSuccess: onClose }),
  );
  const { seasons } = form.values;
  const change = ({ id }: Season, changes: Partial<Season>): void =>
    form.change({
      seasons: seasons.map((season) => (season.id === id ? { ...season, ...changes } : season)),
    });
  const freeMonth = EACH_MONTH.find((month) => seasons.every(({ firstMonth }) => firstMonth !== month));

  return (
    <FormSheet title="Seasons and target" form={form} onClose={onClose}>
      <NumberField
        label="Target for each vantage point and season (h)"
        containerStyle={null}
        {...form.field('targetHours')}
      />
      <Hint>
        A season runs until the next starts. Its watches are pooled, and stand for all of its months.
      </Hint>
      {seasons.map((season, index) => (
        <View key={season.id} role="group" aria-label={`Season ${index + 1}`} style={layout.stack}>
          <View style={layout.centredRow}>
            <Text variant="heading" style={layout.fill}>
              {formatMonths(monthsOf(season, seasons))}
            </Text>
            {seasons.length > 1 && (
              <IconButton
                icon="trash"
                tone="muted"
                label={`Remove ${season.name}`}
                onPress={() => form.change({ seasons: seasons.filter(({ id }) => id !== season.id) })}
              />
            )}
          </View>
          <TextField
            label="Name"
            value={season.name}
            onChangeText={(name) => change(season, { name })}
            error={form.errors[`seasons.${index}.name`]}
          />
          <Choices
            label="Starts in"
            options={EACH_MONTH}
            nameOf={(month) => MONTHS[month] ?? ''}
            value={season.firstMonth}
            onChange={(firstMonth) => change(season, { firstMonth })}
          />
          <FieldError message={form.errors[`seasons.${index}.firstMonth`]} />
        </View>
      ))}
      {freeMonth !== undefined && (
        <Button
          kind="outline"
          icon="plus"
          label="Add a season"
          onPress={() =>
            form.change({ seasons: [...seasons, { id: newId(), name: '', firstMonth: freeMonth }] })
          }
        />
      )}
    </FormSheet>
  );
}
