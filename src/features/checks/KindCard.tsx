import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { countChecks, KINDS, type Check, type CheckKind } from '../../analysis/checks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Hint } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { placeOf } from './placeOf';

const AT_FIRST = 4;
const AT_A_TIME = 30;

interface Props {
  projectId: string;
  kind: CheckKind;
  checks: Check[];
  /** They are all of one survey, which then needs no naming. */
  ofSurvey: boolean;
  /** What turns these checks: `Accept` or `Reopen`. */
  verb: string;
  onTurn: (checks: Check[]) => void;
}

export function KindCard({ projectId, kind, checks, ofSurvey, verb, onTurn }: Props): ReactElement {
  const styles = useStyles();
  const [shown, setShown] = useState(AT_FIRST);
  const turnable = checks.filter(({ surveyId }) => surveyId !== null);
  return (
    <Card title={countChecks(kind, checks.length)}>
      <Hint>{KINDS[kind].advice}</Hint>
      <View role="list">
        {checks.slice(0, shown).map((check) => (
          <View key={check.id} role="listitem" style={[layout.centredRow, styles.line]}>
            <Row
              label={check.detail}
              detail={ofSurvey ? undefined : check.heading}
              onPress={() => router.push(placeOf(check, projectId))}
              style={layout.fill}
            />
            {check.surveyId !== null && <Button kind="plain" label={verb} onPress={() => onTurn([check])} />}
          </View>
        ))}
      </View>
      {(checks.length > shown || turnable.length > 1) && (
        <View style={styles.actions}>
          {turnable.length > 1 && (
            <Button kind="plain" label={`${verb} all ${turnable.length}`} onPress={() => onTurn(turnable)} />
          )}
          {checks.length > shown && (
            <Button kind="plain" label="Show more" onPress={() => setShown(shown + AT_A_TIME)} />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { borderTopWidth: 1, borderColor: theme.line },
  actions: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
}));
