import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '../../data/useSettings';
import { useStoreQuery } from '../../data/useStoreQuery';
import { formatSpan, stateOf } from '../../domain/survey';
import { now } from '../../platform/device';
import { loadMapPoints } from '../../store/mapRows';
import { observations } from '../../store/schema';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { space, target, themedStyles, useWide } from '../../ui/theme';
import { PointSheet, RecordSheets, useRecorder } from '../record';
import {
  DetailsSheet,
  KeepAwake,
  PointList,
  surveyScreen,
  TimesSheet,
  useLifecycle,
  type SurveyProps,
} from '../survey';
import { MapTools } from './MapTools';
import { TransectHeader } from './TransectHeader';
import { TransectMap } from './TransectMap';

const SHEETS = ['list', 'details', 'times'] as const;

export const TransectScreen = surveyScreen('transect', Transect);

function Transect({ survey, project, open, draft }: SurveyProps): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const bottom = useSafeAreaInsets().bottom + space.md;
  const { keepAwake } = useSettings();
  // Queries are read again in this order, and a saved bird should be drawn first.
  const points = useStoreQuery(
    ['points', survey.id, project.updatedAt],
    [observations],
    (db) => loadMapPoints(db, project, survey.id),
    { gcTime: 0 },
  ).data;
  const recorder = useRecorder(survey.id, draft);
  const { pause, carryOn, finish } = useLifecycle(survey);
  const [sheet, setSheet] = useState(SHEETS.find((name) => name === open) ?? null);
  const [selectedId, setSelectedId] = useState(sheet ? null : (open ?? null));

  const state = stateOf(survey);
  const finished = state === 'finished';
  const pointCount = points?.length ?? 0;
  const showList = (): void => setSheet('list');
  const closeSheet = (): void => setSheet(null);

  const select = useCallback((id: string) => {
    setSheet(null);
    setSelectedId(id);
  }, []);

  const list = <PointList surveyId={survey.id} turbine={project} onPress={select} />;

  return (
    <Screen
      layout="fill"
      back={`/project/${project.id}`}
      title={survey.name}
      subtitle={formatSpan(survey, now())}
      header={
        finished ? undefined : <TransectHeader survey={survey} pointCount={pointCount} onList={showList} />
      }
      actions={
        finished ? <Badge label="finished" /> : <Button kind="outline" label="Finish" onPress={finish} />
      }
    >
      <View style={layout.split}>
        {wide && <View style={[layout.side, styles.list]}>{list}</View>}
        <View style={layout.fill}>
          {points && (
            <TransectMap
              project={project}
              survey={survey}
              points={points}
              selectedId={selectedId}
              insetBottom={bottom + target.main}
              onPressFeature={(id) => points.some((point) => point.id === id) && select(id)}
              onLongPress={finished ? undefined : recorder.addPointAt}
            />
          )}
          <MapTools
            project={project}
            survey={survey}
            pointCount={pointCount}
            recorder={recorder}
            onList={wide ? null : showList}
            onDetails={() => setSheet('details')}
            onPause={pause}
          />
          <View style={[styles.actions, { bottom }]}>
            {state === 'active' && recorder.sameAgain && (
              <Button large kind="outline" label="Same again" onPress={recorder.sameAgain} />
            )}
            {state === 'active' && (
              <Button large icon="plus" label="Add point" onPress={recorder.addPoint} style={styles.main} />
            )}
            {finished && (
              <Button
                large
                kind="outline"
                label="Export"
                onPress={() => router.push(`/project/${project.id}/export?survey=${survey.id}`)}
                style={styles.lesser}
              />
            )}
            {state !== 'active' && (
              <Button
                large
                label={finished ? 'Continue transect' : 'Resume'}
                onPress={carryOn}
                style={styles.main}
              />
            )}
          </View>
        </View>
      </View>
      {sheet === 'list' && (
        <Sheet title="Points" scroll={false} onClose={closeSheet}>
          {list}
        </Sheet>
      )}
      {sheet === 'details' && <DetailsSheet survey={survey} project={project} onClose={closeSheet} />}
      {sheet === 'times' && <TimesSheet survey={survey} onClose={closeSheet} />}
      {selectedId && (
        <PointSheet
          project={project}
          observationId={selectedId}
          recorder={recorder}
          onClose={() => setSelectedId(null)}
        />
      )}
      <RecordSheets recorder={recorder} project={project} />
      {keepAwake && state === 'active' && <KeepAwake />}
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { backgroundColor: theme.surface },
  actions: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    pointerEvents: 'box-none',
  },
  main: { flex: 1, maxWidth: 420 },
  lesser: { minWidth: 104 },
}));
