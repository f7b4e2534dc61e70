import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Project } from '../../domain/project';
import { stateOf, type Survey } from '../../domain/survey';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { BackupNotice } from '../backup';
import { ChecksNotice } from '../checks';
import type { Recorder } from '../record';
import { LiveFlights } from './LiveFlights';
import { Reminders } from './Reminders';
import { UnfinishedStrip } from './UnfinishedStrip';
import type { FlightTimer } from './useFlightTimer';
import type { WatchLog } from './useWatchLog';

interface Props {
  survey: Survey;
  project: Project;
  log: WatchLog;
  timer: FlightTimer;
  recorder: Recorder;
  onOpen: (what: string) => void;
  onCarryOn: () => void;
}

/** All that is under the thumb. Start flight never moves. */
export function WatchPanel({
  survey,
  project,
  log: { flights, weather },
  timer,
  recorder,
  onOpen,
  onCarryOn,
}: Props): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + space.md;
  const state = stateOf(survey);
  const { current, start } = timer;

  return (
    <View style={[styles.panel, { paddingBottom: bottom }]}>
      {current && (
        <LiveFlights timer={timer} current={current} flights={flights} project={project} onOpen={onOpen} />
      )}
      {state === 'active' && (
        <Reminders
          survey={survey}
          last={weather.at(-1)}
          inFlight={!!current}
          onRecord={() => onOpen('weather')}
        />
      )}
      {!current && (
        <UnfinishedStrip
          // Once it is finished, the list is in sight.
          flights={state === 'finished' ? [] : flights}
          recorder={recorder}
          undo={state === 'active' ? timer.undo : null}
          onOpen={onOpen}
        />
      )}
      {state === 'finished' && <ChecksNotice project={project} surveyId={survey.id} />}
      {state === 'finished' && <BackupNotice project={project} />}
      {state === 'paused' && <Hint>On a break: this time is not effort.</Hint>}
      <View style={layout.row}>
        {state === 'active' ? (
          <>
            <Button large kind="outline" label="Tally" onPress={() => onOpen('tally')} style={layout.fill} />
            <Button large label="Start flight" disabled={!start} onPress={start} style={layout.main} />
          </>
        ) : (
          <>
            {state === 'finished' && (
              <Button
                large
                kind="outline"
                label="Export"
                onPress={() => router.push(`/project/${project.id}/export?survey=${survey.id}`)}
                style={layout.fill}
              />
            )}
            <Button
              large
              kind={state === 'finished' ? 'outline' : 'filled'}
              label={state === 'finished' ? 'Continue watch' : 'Resume'}
              onPress={onCarryOn}
              style={layout.main}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panel: {
    flexShrink: 1,
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
}));
