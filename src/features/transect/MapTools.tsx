import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreQuery } from '../../data/useStoreQuery';
import { formatLength } from '../../domain/geo';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { effortMs, stateOf, type Survey } from '../../domain/survey';
import { formatElapsed } from '../../domain/time';
import { tracks } from '../../store/schema';
import { loadTrackSummary } from '../../store/tracks';
import { IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { BackupNotice } from '../backup';
import { ChecksNotice } from '../checks';
import { LocationNotice } from '../location';
import type { Recorder } from '../record';
import { ParkedChips } from '../survey';

interface Props {
  survey: Survey;
  project: Project;
  pointCount: number;
  recorder: Recorder;
  onList: (() => void) | null;
  onDetails: () => void;
  onPause: () => void;
}

/** What floats over the top of the map: notices, parked sightings and the lesser actions. */
export function MapTools({
  survey,
  project,
  pointCount,
  recorder,
  onList,
  onDetails,
  onPause,
}: Props): ReactElement {
  const state = stateOf(survey);
  return (
    <View style={styles.tools}>
      <View style={styles.notices}>
        {state === 'active' && <LocationNotice />}
        {state === 'paused' && <Notice message="Paused: no track is recorded, and the time is not effort." />}
        {state === 'finished' && <Totals survey={survey} pointCount={pointCount} />}
        {state === 'finished' && <ChecksNotice project={project} surveyId={survey.id} />}
        {state === 'finished' && <BackupNotice project={project} />}
        <View style={styles.parked}>
          <ParkedChips recorder={recorder} />
        </View>
      </View>
      <View style={styles.buttons}>
        {onList && <IconButton raised icon="list" label="Record list" onPress={onList} />}
        <IconButton raised icon="edit" label="Details" onPress={onDetails} />
        {state === 'active' && <IconButton raised icon="pause" label="Pause" onPress={onPause} />}
      </View>
    </View>
  );
}

function Totals({ survey, pointCount }: Pick<Props, 'survey' | 'pointCount'>): ReactElement {
  const track = useStoreQuery(['track-summary', survey.id], [tracks], (db) =>
    loadTrackSummary(db, survey.key),
  ).data;
  const lengthM = survey.typedLengthM ?? (track?.fixCount ? track.lengthM : null);
  const parts = [
    countOf(pointCount, 'point'),
    `${formatElapsed(effortMs(survey.periods, 0))} effort`,
    lengthM === null ? 'no track' : formatLength(lengthM),
  ];
  return <Notice message={parts.join(' · ')} kind="info" />;
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    top: space.sm,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  notices: { flex: 1, maxWidth: 420, gap: space.sm, pointerEvents: 'box-none' },
  parked: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, pointerEvents: 'box-none' },
  buttons: { gap: space.sm },
});
