import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import type { z } from 'zod';

type TextKey<Values> = { [Key in keyof Values]: string extends Values[Key] ? Key : never }[keyof Values] &
  string;

export interface SchemaForm<Values> {
  values: Values;
  /** By dotted path. Empty until the first try at submitting. */
  errors: Record<string, string | undefined>;
  changed: boolean;
  change: (changes: Partial<Values>) => void;
  /** The props that bind a `TextField`. */
  field: (name: TextKey<Values>) => { value: string; onChangeText: (text: string) => void; error?: string };
  submit: () => void;
}

/** A form whose rules are one schema from `domain/`. `initial` is read once. */
export function useSchemaForm<Values extends object, Output>(
  schema: z.ZodType<Output, Values>,
  initial: NoInfer<Values>,
  onSubmit: (output: Output) => void,
  onChange?: (values: Values) => void,
): SchemaForm<Values> {
  const [defaultValues] = useState(initial as Record<string, unknown>);
  const form = useForm({
    defaultValues,
    onSubmit: ({ value }) => {
      const result = schema.safeParse(value);
      if (result.success) onSubmit(result.data);
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const attempted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const issues = (attempted && schema.safeParse(values).error?.issues) || [];
  const errors = Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]).reverse());

  function change(changes: object): void {
    for (const [name, value] of Object.entries(changes)) form.setFieldValue(name, value);
    onChange?.(form.state.values as Values);
  }

  return {
    values: values as Values,
    errors,
    changed: JSON.stringify(values) !== JSON.stringify(defaultValues),
    change,
    field: (name) => ({
      value: values[name] as string,
      onChangeText: (text) => change({ [name]: text }),
      error: errors[name],
    }),
    submit: () => void form.handleSubmit(),
  };
}
