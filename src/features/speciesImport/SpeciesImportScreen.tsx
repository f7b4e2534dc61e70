import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { chooseFile } from '../../data/chooseFile';
import { useAction } from '../../data/useAction';
import { useStoreQuery } from '../../data/useStoreQuery';
import { countOf } from '../../domain/numbers';
import type { PickedFile } from '../../domain/platform';
import type { ListedSpecies } from '../../domain/species/listed';
import { refuseIfTooLarge, type Columns } from '../../formats/speciesList';
import { newId, now } from '../../platform/device';
import { importSpecies } from '../../store/species';
import { planSpeciesImport } from '../../transfer/speciesImport';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EncodingChoices } from '../../ui/Choices';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/overlays';
import { goBack, Screen } from '../../ui/Screen';
import { Preview } from './Preview';

interface Reading {
  id: string;
  file: PickedFile;
  encoding: string;
  columns?: Columns;
}

export function SpeciesImportScreen(): ReactElement {
  const [reading, setReading] = useState<Reading>();
  const { data: outcome, isFetching } = useStoreQuery(
    ['species-import', reading?.id, reading?.encoding, reading?.columns],
    [],
    async (db) => {
      if (!reading) return null;
      try {
        refuseIfTooLarge(reading.file.sizeBytes);
        return await planSpeciesImport(db, await reading.file.read(), reading);
      } catch (error) {
        return (error as Error).message;
      }
    },
    { gcTime: 0, structuralSharing: false, placeholderData: keepPreviousData },
  );
  const store = useAction((db, added: ListedSpecies[]) => importSpecies(db, added, now().at));
  const plan = typeof outcome === 'object' ? outcome : null;

  const choose = (): void => chooseFile((file) => setReading({ id: newId(), file, encoding: 'UTF-8' }));

  function finish(added: ListedSpecies[]): void {
    store.mutate(added, {
      onSuccess() {
        showToast(`${countOf(added.length, 'species', 'species')} added`);
        goBack('/species');
      },
    });
  }

  return (
    <Screen
      title="Import a species list"
      subtitle={reading?.file.name}
      back="/species"
      footer={
        <>
          <Button
            large
            kind={reading ? 'outline' : 'filled'}
            label="Choose file"
            onPress={choose}
            style={layout.fill}
          />
          {plan && (
            <Button
              large
              label="Import"
              disabled={isFetching || store.isPending || plan.added.length === 0}
              onPress={() => finish(plan.added)}
              style={layout.fill}
            />
          )}
        </>
      }
    >
      {!reading && (
        <EmptyState
          title="Choose a CSV file"
          message="It needs common names, scientific names or both, and may have your codes. You will see a preview first. The limit is 50 MB and 100,000 rows."
        />
      )}
      {reading && isFetching && !plan && <Notice kind="info" message="Reading the file…" />}
      {typeof outcome === 'string' && !isFetching && <Notice kind="error" message={outcome} />}
      {reading && plan && (
        <Preview plan={plan} onColumns={(columns) => setReading({ ...reading, columns })} />
      )}
      {reading && (
        <Card>
          <EncodingChoices
            value={reading.encoding}
            onChange={(encoding) => setReading({ ...reading, encoding, columns: undefined })}
          />
        </Card>
      )}
    </Screen>
  );
}
