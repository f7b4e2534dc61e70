import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import type { Save } from '../../domain/log/changes';
import { describeValue, labelOf } from '../../domain/log/describe';
import { signatureOf } from '../../domain/log/history';
import { withoutCommon } from '../../domain/log/lists';
import { countOf } from '../../domain/numbers';
import { deleteDisputed, settleDispute, type Dispute } from '../../store/log/conflicts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { confirmDelete } from '../../ui/overlays';
import { Hint, Text } from '../../ui/Text';
import { useNames } from './useNames';

export function DisputeCard({ dispute }: { dispute: Dispute }): ReactElement {
  const { title, conflict, united } = dispute;
  const names = useNames();
  const settle = useAction((db, chosen: Save | undefined) => settleDispute(db, dispute, chosen)).mutate;
  const remove = useAction((db) => deleteDisputed(db, dispute)).mutate;

  if ('deletion' in conflict) {
    return (
      <Card title={title}>
        <Text>It was deleted on one device and worked on with another, so it is still here.</Text>
        <Hint>{`Deleted: ${signatureOf(conflict.deletion)}`}</Hint>
        <View style={layout.row}>
          <Button
            kind="danger"
            label="Delete"
            onPress={async () =>
              (await confirmDelete(
                title,
                dispute.tableName === 'surveys' ? 'Its records and track go with it.' : undefined,
              )) && remove()
            }
            style={layout.fill}
          />
          <Button kind="outline" label="Keep" onPress={() => settle(undefined)} style={layout.fill} />
        </View>
      </Card>
    );
  }

  const { field, rivals } = conflict;
  const listed = withoutCommon(field, rivals);
  return (
    <Card title={title}>
      {(listed?.saves ?? rivals).map((rival, index) => {
        const nothing = listed ? (listed.commonCount > 0 ? 'no others' : 'none') : 'blank';
        const value = `${labelOf(field)}: ${describeValue(rival, field, names) || nothing}`;
        return (
          <View key={rival.id} style={layout.centredRow}>
            <View style={layout.fill}>
              <Text>{index === 0 ? `${value} (in use)` : value}</Text>
              <Hint>{signatureOf(rival)}</Hint>
            </View>
            <Button
              kind="outline"
              label={index === 0 ? 'Keep' : 'Use this'}
              accessibilityHint={value}
              onPress={() => settle(rivals[index])}
              style={{ minWidth: 96 }}
            />
          </View>
        );
      })}
      {listed && listed.commonCount > 0 && (
        <Hint>{`The lists agree on ${countOf(listed.commonCount, 'other')}.`}</Hint>
      )}
      {united && (
        <Button
          kind="outline"
          label={rivals.length > 2 ? 'Use all the changes' : 'Use both changes'}
          onPress={() => settle(united)}
        />
      )}
    </Card>
  );
}
