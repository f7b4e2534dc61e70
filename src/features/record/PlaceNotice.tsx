import type { ReactElement } from 'react';

import { placeAtFix } from '../../domain/place';
import { MINUTE_MS } from '../../domain/time';
import { fixWarning } from '../../domain/track';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { FieldError } from '../../ui/TextField';
import { useCurrentFix } from '../location';
import type { FormPart } from './useRecordForm';

/** A fix taken later than this after the sighting may be of somewhere else altogether. */
const SAME_SPOT_MS = 2 * MINUTE_MS;

const WARNINGS = {
  stale: 'Poor GPS: the last fix is over 30 s old.',
  inaccurate: 'Poor GPS: the fix is worse than 30 m.',
};

type Props = FormPart & { observedAt: number };

export function PlaceNotice(props: Props): ReactElement | null {
  const { values, errors, change } = props;
  if (values.place && !values.fixWarning) return null;
  return (
    <>
      {values.fixWarning ? (
        <Notice
          message={WARNINGS[values.fixWarning]}
          action={{ label: 'Use anyway', onPress: () => change({ fixWarning: null }) }}
        />
      ) : (
        <Notice message="Poor GPS: there is no fix. Tap Place bird to use the map or type coordinates." />
      )}
      <BetterFix {...props} />
      <FieldError message={errors.place} />
    </>
  );
}

function BetterFix({ observedAt, change }: Props): ReactElement | null {
  const fix = useCurrentFix();
  if (!fix || fixWarning(fix, observedAt) || fix.at - observedAt > SAME_SPOT_MS) return null;
  return (
    <Button
      kind="outline"
      label={`Use new fix (±${Math.round(fix.accuracyM)} m)`}
      onPress={() => change({ place: placeAtFix(fix), fixWarning: null })}
    />
  );
}
