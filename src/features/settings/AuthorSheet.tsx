import type { ReactElement } from 'react';
import { z } from 'zod';

import { useAction } from '../../data/useAction';
import { saveSettings } from '../../store/settings';
import { FormSheet } from '../../ui/FormSheet';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

const schema = z.object({ author: z.string().trim() });

export function AuthorSheet({ author, onClose }: { author: string; onClose: () => void }): ReactElement {
  const save = useAction(saveSettings).mutate;
  const form = useSchemaForm(schema, { author }, (changes) => save(changes, { onSuccess: onClose }));
  return (
    <FormSheet title="Your name" form={form} onClose={onClose}>
      <TextField label="Name" {...form.field('author')} />
      <Hint>It is the observer of your new surveys, and signs your changes in each record’s history.</Hint>
    </FormSheet>
  );
}
