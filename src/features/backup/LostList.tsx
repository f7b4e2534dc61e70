import { useState, type ReactElement } from 'react';

import type { Lost } from '../../store/projectFile/mergeRecords';
import { Button } from '../../ui/Button';
import { SwitchRow } from '../../ui/Row';
import { Section } from './Section';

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
  const chosen = new Set(chosenIds);

  function choose(ids: string[], on: boolean): void {
    const next = new Set(chosenIds);
    for (const id of ids) next[on ? 'add' : 'delete'](id);
    onChange([...next]);
  }

  return (
    <Section title={title} hint={hint}>
      {lost.length > 2 && (
        <SwitchRow
          label={`All ${lost.length}`}
          value={lost.every(({ id }) => chosen.has(id))}
          onChange={(on) =>
            choose(
              lost.map(({ id }) => id),
              on,
            )
          }
        />
      )}
      {lost.slice(0, listed).map(({ id, title: label }) => (
        <SwitchRow key={id} label={label} value={chosen.has(id)} onChange={(on) => choose([id], on)} />
      ))}
      {lost.length > listed && (
        <Button kind="plain" label={`Show more of ${lost.length}`} onPress={() => setListed(listed * 3)} />
      )}
    </Section>
  );
}
