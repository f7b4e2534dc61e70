import type { ReactElement } from 'react';

import type { RecordValues } from '../../domain/draft';
import { TextField } from '../../ui/TextField';

type Values = Pick<RecordValues, 'ageSex' | 'notes'>;

export function RemarkFields({
  values,
  change,
}: {
  values: Values;
  change: (changes: Partial<Values>) => void;
}): ReactElement {
  return (
    <>
      <TextField
        label="Age/sex"
        autoCapitalize="none"
        value={values.ageSex}
        onChangeText={(ageSex) => change({ ageSex })}
      />
      <TextField label="Notes" multiline value={values.notes} onChangeText={(notes) => change({ notes })} />
    </>
  );
}
