import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import type { CountedSurvey } from '../../domain/findings';
import { countOf, sumOf } from '../../domain/numbers';
import { formatSpan } from '../../domain/survey';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';

interface Props {
  /** Oldest first. */
  surveys: CountedSurvey[];
  surveyId: string | undefined;
  onChange: (surveyId: string | undefined) => void;
}

function contentsOf(surveys: CountedSurvey[]): string {
  const points = countOf(
    sumOf(surveys, ({ pointCount }) => pointCount),
    'point',
  );
  const flights = countOf(
    sumOf(surveys, ({ flightCount }) => flightCount),
    'flight',
  );
  return surveys.some(({ kind }) => kind === 'watch') ? `${points}, ${flights}` : points;
}

/** The whole project, or one survey: the newest unless another is picked. */
export function ScopeChoice({ surveys, surveyId, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const offered = surveys.find(({ id }) => id === surveyId) ?? surveys.at(-1);

  function option(survey: CountedSurvey): ReactElement {
    const pick = (): void => {
      onChange(survey.id);
      setPicking(false);
    };
    return (
      <RadioRow
        label={survey.name}
        detail={contentsOf([survey])}
        hint={formatSpan(survey)}
        selected={survey.id === surveyId}
        onPress={pick}
      />
    );
  }

  return (
    <Card title="Scope">
      <View role="radiogroup" aria-label="Scope">
        <RadioRow
          label="Whole project"
          detail={contentsOf(surveys)}
          selected={!surveyId}
          onPress={() => onChange(undefined)}
        />
        {offered && option(offered)}
      </View>
      {surveys.length > 1 && (
        <Button kind="plain" label="Choose another survey" onPress={() => setPicking(true)} />
      )}
      {picking && (
        <Sheet title="Which survey?" scroll={false} onClose={() => setPicking(false)}>
          <FlatList
            data={[...surveys].reverse()}
            keyExtractor={({ id }) => id}
            contentContainerStyle={layout.list}
            renderItem={({ item }) => option(item)}
          />
        </Sheet>
      )}
    </Card>
  );
}
