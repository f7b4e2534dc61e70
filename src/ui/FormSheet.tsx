import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { layout } from './layout';
import { confirmDiscard } from './overlays';
import { Sheet } from './Sheet';
import { FieldError } from './TextField';
import type { SchemaForm } from './useSchemaForm';

interface Props {
  title: string;
  form: Pick<SchemaForm<unknown>, 'changed' | 'errors' | 'submit'>;
  submitLabel?: string;
  /** A lesser action, beside the main one. */
  beside?: ReactNode;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with Save, which asks before it lets typed text go. */
export function FormSheet({
  title,
  form,
  submitLabel = 'Save',
  beside,
  onDelete,
  onClose,
  children,
}: Props): ReactElement {
  async function leave(): Promise<void> {
    if (!form.changed || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={
        <View style={[layout.fill, layout.stack]}>
          <FieldError
            message={
              form.errors[''] ??
              (Object.keys(form.errors).length > 0 ? 'Correct what is marked in red.' : undefined)
            }
          />
          <View style={layout.row}>
            {beside}
            {onDelete && <Button large kind="danger" label="Delete" onPress={onDelete} style={layout.fill} />}
            <Button large label={submitLabel} onPress={form.submit} style={layout.main} />
          </View>
        </View>
      }
    >
      {children}
    </Sheet>
  );
}
