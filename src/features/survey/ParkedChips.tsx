import type { ReactElement } from 'react';

import { formatClock } from '../../domain/time';
import { Chip } from '../../ui/Chip';
import type { Recorder } from '../record';

/** Sightings that were put aside with Later. */
export function ParkedChips({ recorder }: { recorder: Recorder }): ReactElement[] {
  return recorder.parked.map((draft) => (
    <Chip
      key={draft.id}
      label={`Parked ${formatClock({ at: draft.observedAt, offsetMin: draft.offsetMin })} ${draft.values.speciesText}`.trim()}
      onPress={() => recorder.resume(draft)}
    />
  ));
}
