import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { groupBy } from '../../domain/collections';
import { countOf } from '../../domain/numbers';
import type { Columns } from '../../formats/speciesList';
import type { ImportPlan } from '../../transfer/speciesImport';
import { Card } from '../../ui/Card';
import { RadioRow } from '../../ui/RadioRow';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const ROLES: Record<keyof Columns, string> = {
  commonName: 'Common name',
  scientificName: 'Scientific name',
  code: 'Code',
};
const EXAMPLES = 4;

function describeSkipped(skipped: ImportPlan['skipped']): string[] {
  return [...groupBy(skipped, ({ reason }) => reason)].map(([reason, some]) => {
    const rows = some.map(({ row }) => row);
    return `${countOf(rows.length, 'row')} skipped, ${reason}: ${rows.slice(0, EXAMPLES).join(', ')}${rows.length > EXAMPLES ? '…' : ''}`;
  });
}

export function Preview({
  plan,
  onColumns,
}: {
  plan: ImportPlan;
  onColumns: (columns: Columns) => void;
}): ReactElement {
  const [changing, setChanging] = useState<keyof Columns>();
  const { columns, columnNames } = plan;
  const nameOf = (index: number | null): string => columnNames[index ?? -1] ?? 'None';

  function pick(role: keyof Columns, index: number | null): void {
    setChanging(undefined);
    onColumns({ ...columns, [role]: index });
  }

  return (
    <>
      <Card
        title={[
          countOf(plan.added.length, 'to add', 'to add'),
          countOf(plan.knownCount, 'known', 'known'),
          countOf(plan.skipped.length, 'skipped', 'skipped'),
        ].join(' · ')}
      >
        {plan.species.slice(0, EXAMPLES).map((names, index) => (
          <Text key={index} variant="small">
            {[names.commonName, names.scientificName, names.code].filter(Boolean).join(' · ')}
          </Text>
        ))}
        {describeSkipped(plan.skipped).map((line) => (
          <Text key={line} variant="small" tone="muted">
            {line}
          </Text>
        ))}
      </Card>
      <Card title="Columns">
        <View>
          {(Object.keys(ROLES) as (keyof Columns)[]).map((role) => (
            <Row
              key={role}
              label={ROLES[role]}
              detail={nameOf(columns[role])}
              onPress={() => setChanging(role)}
            />
          ))}
        </View>
      </Card>
      {changing && (
        <Sheet title={ROLES[changing]} onClose={() => setChanging(undefined)}>
          <View role="radiogroup" aria-label="Column">
            {[...columnNames.keys(), null].map((index) => (
              <RadioRow
                key={index}
                label={nameOf(index)}
                selected={index === columns[changing]}
                onPress={() => pick(changing, index)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
