import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import type { Save } from '../../domain/log/changes';
import { describeValue, labelOf, signatureOf } from '../../domain/log/history';
import { deleteDisputed, settleDispute, type Dispute } from '../../store/log/conflicts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { confirmDelete } from '../../ui/overlays';
import { Hint, Text } from '../../ui/Text';
import { useNames } from './useNames';

export function DisputeCard({ dispute }: { dispute: Dispute }): ReactElement {
  const { title, conflict } = dispute;
  const names = useNames();
  const settle = useAction((db, chosen: Save | undefined) => settleDispute(db, dispute, chosen)).mutate;
  const remove = useAction((db) => deleteDisputed(db, dispute)).mutate;

  if ('deletion' in conflict) {
    return (
      <Card title={title}>
        <Hint>{`Deleted (${signatureOf(conflict.deletion)}) without sight of someone else’s work on it, so it has been kept.`}</Hint>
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
  return (
    <Card title={title}>
      {conflict.rivals.map((rival, index) => (
        <View key={rival.id} style={layout.centredRow}>
          <View style={layout.fill}>
            <Text>{`${labelOf(conflict.field)}: ${describeValue(rival, conflict.field, names)}`}</Text>
            <Hint>{`${index === 0 ? 'In use · ' : ''}${signatureOf(rival)}`}</Hint>
          </View>
          <Button
            kind="outline"
            label={index === 0 ? 'Keep' : 'Use this'}
            onPress={() => settle(rival)}
            style={{ minWidth: 96 }}
          />
        </View>
      ))}
    </Card>
  );
}
