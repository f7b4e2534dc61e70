import type { AnyFieldApi } from '@tanstack/react-form';
import type { ComponentProps, ReactElement } from 'react';

import { TextField } from './TextField';

/** A text field bound to a form's field, with its first error beside it. */
export function FormField({
  field,
  ...rest
}: ComponentProps<typeof TextField> & { field: AnyFieldApi }): ReactElement {
  const [error] = field.state.meta.errors as ({ message: string } | undefined)[];
  return (
    <TextField
      value={field.state.value as string}
      onChangeText={field.handleChange}
      error={error?.message}
      {...rest}
    />
  );
}
