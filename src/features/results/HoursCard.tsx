import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { effortOf, transectsIn } from '../../analysis/effort';
import { againstTarget, effortCells, watchedSeasons } from '../../analysis/present/effort';
import type { Results } from '../../analysis/results';
import { countOf } from '../../domain/numbers';
import { TRAVEL_MODES } from '../../domain/survey';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { CardLink } from './CardLink';

const LATEST_SEASONS = 2;
const SHORT_NAME = 5;

export function HoursCard({ results }: { results: Results }): ReactElement {
  const styles = useStyles();
  const { project, views, stints } = results;
  const seasons = watchedSeasons(results).slice(-LATEST_SEASONS);
  const nameWidth = views.some(({ point }) => point.name.length > SHORT_NAME) ? '40%' : '16%';
  return (
    <Card title={seasons.length > 0 ? 'Hours watched' : 'Effort'}>
      {seasons.map(({ name, hours: byView }) => (
        <View key={name} style={styles.season}>
          <Hint>{name}</Hint>
          {byView.map((hours, index) => (
            <View key={index} style={layout.centredRow}>
              <Text variant="small" numberOfLines={2} style={{ width: nameWidth }}>
                {views[index]?.point.name}
              </Text>
              <View style={styles.track}>
                <View
                  style={[
                    styles.done,
                    hours < project.targetHours && styles.short,
                    { width: `${Math.min(100, (100 * hours) / project.targetHours)}%` },
                  ]}
                />
              </View>
              <Hint
                style={styles.hours}
              >{`${againstTarget(hours, project.targetHours)} of ${project.targetHours}`}</Hint>
            </View>
          ))}
        </View>
      ))}
      {TRAVEL_MODES.map((travel) => {
        const transects = transectsIn(stints, travel);
        const [{ surveyCount, km }, [hours, length]] = [effortOf(transects), effortCells(transects)];
        return (
          surveyCount > 0 && (
            <Text
              key={travel}
              variant="small"
            >{`${countOf(surveyCount, `${travel} transect`)} · ${hours} h${km ? ` · ${length} km` : ''}`}</Text>
          )
        );
      })}
      <CardLink label="Effort by month" onPress={() => router.push(`/project/${project.id}/effort`)} />
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  season: { gap: space.xs },
  hours: { minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 10, borderRadius: radius.round, backgroundColor: theme.tint },
  done: { height: 10, borderRadius: radius.round, backgroundColor: theme.action },
  short: { backgroundColor: theme.warning },
}));
