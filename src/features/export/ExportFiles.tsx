import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { formatBytes } from '../../domain/numbers';
import { formatMoment } from '../../domain/time';
import { files } from '../../platform/files';
import { sharing } from '../../platform/sharing';
import type { ExportRecord } from '../../store/exports';
import { deleteExport, nameOf } from '../../transfer/exportFiles';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { confirmDelete, showBanner } from '../../ui/overlays';
import { Text } from '../../ui/Text';

const report = (error: Error): void => showBanner(`Not shared. ${error.message}`);

/** One export: its file or files. */
export function ExportFiles({
  records,
  subject,
}: {
  records: ExportRecord[];
  subject: string;
}): ReactElement {
  const remove = useAction((db, record: ExportRecord) => deleteExport(db, files, record)).mutate;

  async function askToDelete(record: ExportRecord): Promise<void> {
    if (await confirmDelete('this file', 'The records in it stay in the project.')) remove(record);
  }

  return (
    <Card>
      {records.map((record) => {
        const made = { at: record.createdAt, offsetMin: record.offsetMin };
        return (
          <View key={record.id}>
            <Text variant="label">{nameOf(record)}</Text>
            <View style={layout.centredRow}>
              <Text variant="caption" tone="muted" style={layout.fill}>
                {`${formatMoment(made)} · ${formatBytes(record.sizeBytes)}`}
              </Text>
              <Button
                kind="plain"
                label={sharing.verb}
                accessibilityHint={nameOf(record)}
                onPress={() => sharing.share(record.filePath).catch(report)}
              />
              <IconButton icon="trash" tone="muted" label="Delete file" onPress={() => askToDelete(record)} />
            </View>
          </View>
        );
      })}
      {sharing.email && (
        <Button
          kind="outline"
          label="E-mail"
          onPress={() =>
            sharing
              .email?.(
                records.map(({ filePath }) => filePath),
                subject,
              )
              .catch(report)
          }
        />
      )}
    </Card>
  );
}
