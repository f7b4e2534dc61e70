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

export function DisputeCard({ dispute }: { dispute: Dispute }): ReactElement {
  const { title, conflict } = dispute;
  const settle = useAction((db, chosen: Save | undefined) => settleDispute(db, dispute, chosen)).mutate;
  const remove = useAction((db) => deleteDisputed(db, dispute)).mutate;

  if ('deletion' in conflict) {
    return (
      <Card title={title}>
        <Hint>{`Deleted (${signatureOf(conflict.deletion)}) while someone else was working on it, so it has been kept.`}</Hint>
        <View style={layout.row}>
          <Button
            kind="danger"
            label="Delete"
            onPress={async () => (await confirmDelete(title, 'All that it holds goes with it.')) && remove()}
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
            <Text>{`${labelOf(conflict.field)}: ${describeValue(rival, conflict.field)}`}</Text>
            <Hint>{`${signatureOf(rival)}${index === 0 ? ' · in use' : ''}`}</Hint>
          </View>
          <Button kind="outline" label={index === 0 ? 'Keep' : 'Use this'} onPress={() => settle(rival)} />
        </View>
      ))}
    </Card>
  );
}
