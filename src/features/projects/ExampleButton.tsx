import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTask } from '../../data/useTask';
import { makeExampleProject } from '../../transfer/example';
import { Button } from '../../ui/Button';

export function ExampleButton(): ReactElement {
  const { run, percent } = useTask();
  const open = (): void =>
    run('The example was not made.', async (db, progress) => {
      router.push(`/project/${await makeExampleProject(db, progress)}?tab=results`);
    });
  return (
    <Button
      kind="outline"
      label={percent === null ? 'Open example project' : 'Making the example…'}
      disabled={percent !== null}
      onPress={open}
    />
  );
}
