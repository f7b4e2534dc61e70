import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { placeAtFix } from '../../domain/place';
import { MINUTE_MS } from '../../domain/time';
import { fixWarning, FRESH_MS, type Fix } from '../../domain/track';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { FieldError } from '../../ui/TextField';
import { useCurrentFix } from '../location';
import type { FormPart } from './useRecordForm';

/** A fix taken later than this after the sighting may be of somewhere else altogether. */
const SAME_SPOT_MS = 2 * MINUTE_MS;

const WARNINGS = {
  stale: 'Poor GPS: over 30 s old.',
  inaccurate: 'Poor GPS: worse than 30 m.',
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

function BetterFix({ values, observedAt, change }: Props): ReactElement | null {
  const latest = useCurrentFix();
  const fix =
    latest && !fixWarning(latest, observedAt) && latest.at - observedAt <= SAME_SPOT_MS ? latest : null;
  const adopt = (better: Fix): void => change({ place: placeAtFix(better), fixWarning: null });

  // A first fix just after the tap is as good as one just before it.
  const first = !values.place && fix && fix.at - observedAt <= FRESH_MS ? fix : null;
  const adoptFirst = useEffectEvent(adopt);
  useEffect(() => {
    if (first) adoptFirst(first);
  }, [first]);

  return (
    fix && (
      <Button
        kind="outline"
        label={`Use new fix (±${Math.round(fix.accuracyM)} m)`}
        onPress={() => adopt(fix)}
      />
    )
  );
}
