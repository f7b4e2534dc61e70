import { useState, type ReactElement } from 'react';

import type { Lost } from '../../store/projectFile/mergeRecords';
import { Button } from '../../ui/Button';
import { SwitchRow } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';

const AT_FIRST = 20;

interface Props {
  title: string;
  hint: string;
  lost: Lost[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

/** Deleted records, of which the user can choose some to have after all. */
export function LostList({ title, hint, lost, chosenIds, onChange }: Props): ReactElement | null {
  const [listed, setListed] = useState(AT_FIRST);
  if (lost.length === 0) return null;
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Hint>{hint}</Hint>
      {lost.slice(0, listed).map(({ id, title: label }) => (
        <SwitchRow
          key={id}
          label={label}
          value={chosenIds.includes(id)}
          onChange={(on) => onChange(on ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))}
        />
      ))}
      {lost.length > listed && (
        <Button kind="plain" label={`Show more of ${lost.length}`} onPress={() => setListed(listed * 3)} />
      )}
    </>
  );
}
