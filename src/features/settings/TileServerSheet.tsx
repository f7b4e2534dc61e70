import type { ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { tileServerSchema, type Settings } from '../../domain/settings';
import { saveSettings } from '../../store/settings';
import { FormSheet } from '../../ui/FormSheet';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

export function TileServerSheet({
  settings: { tileAddress, tileCredit },
  onClose,
}: {
  settings: Settings;
  onClose: () => void;
}): ReactElement {
  const save = useAction(saveSettings).mutate;
  const form = useSchemaForm(tileServerSchema, { tileAddress, tileCredit }, (server) =>
    save(server, { onSuccess: onClose }),
  );
  return (
    <FormSheet title="Tile server" form={form} onClose={onClose}>
      <TextField
        label="Tile address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="https://…/{z}/{x}/{y}.png"
        {...form.field('tileAddress')}
      />
      <TextField label="Credit" {...form.field('tileCredit')} />
      <Hint>Leave the address blank for OpenStreetMap. The server sees which area the map shows.</Hint>
    </FormSheet>
  );
}
