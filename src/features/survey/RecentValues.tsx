import type { ReactElement } from 'react';

import { useStoreQuery } from '../../data/useStoreQuery';
import { surveys } from '../../store/schema';
import { loadRecentValues } from '../../store/surveys';
import { Chip, ChipRow } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';

const LABELS = { observer: 'Observer', route: 'Route' };

interface Props {
  name: keyof typeof LABELS;
  projectId: string;
  value: string;
  onChangeText: (value: string) => void;
}

/** A field, with the last few values that it had as chips. */
export function RecentValues({ name, projectId, value, onChangeText }: Props): ReactElement {
  const recent = useStoreQuery(['recent', name, projectId], [surveys], (db) =>
    loadRecentValues(db, name, projectId),
  ).data;
  const others = recent?.filter((each) => each !== value) ?? [];
  return (
    <>
      <TextField label={LABELS[name]} value={value} onChangeText={onChangeText} />
      {others.length > 0 && (
        <ChipRow>
          {others.map((each) => (
            <Chip key={each} label={each} onPress={() => onChangeText(each)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
