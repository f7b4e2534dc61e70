import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { countOf } from '../../domain/numbers';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';

interface Option {
  id: string;
  name: string;
  pointCount: number;
}

interface Props {
  /** Oldest first. */
  surveys: Option[];
  surveyId: string | undefined;
  onChange: (surveyId: string | undefined) => void;
}

/** The whole project, or one transect: the newest unless another is picked. */
export function ScopeChoice({ surveys, surveyId, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const offered = surveys.find(({ id }) => id === surveyId) ?? surveys.at(-1);
  const total = surveys.reduce((sum, { pointCount }) => sum + pointCount, 0);

  function option({ id, name, pointCount }: Option): ReactElement {
    const pick = (): void => {
      onChange(id);
      setPicking(false);
    };
    return (
      <RadioRow
        label={name}
        detail={countOf(pointCount, 'point')}
        selected={id === surveyId}
        onPress={pick}
      />
    );
  }

  return (
    <Card title="Scope">
      <View role="radiogroup" aria-label="Scope">
        <RadioRow
          label="Whole project"
          detail={countOf(total, 'point')}
          selected={!surveyId}
          onPress={() => onChange(undefined)}
        />
        {offered && option(offered)}
      </View>
      {surveys.length > 1 && (
        <Button kind="plain" label="Choose another transect" onPress={() => setPicking(true)} />
      )}
      {picking && (
        <Sheet title="Which transect?" scroll={false} onClose={() => setPicking(false)}>
          <FlatList
            data={[...surveys].reverse()}
            contentContainerStyle={layout.list}
            renderItem={({ item }) => option(item)}
          />
        </Sheet>
      )}
    </Card>
  );
}
