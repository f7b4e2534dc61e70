import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { useHeading } from './useHeading';

/** Takes the direction in which the phone points. Absent where there is no compass. */
export function PointPhone({ onPoint }: { onPoint: (trueDeg: number) => void }): ReactElement | null {
  const headingDeg = useHeading();
  return headingDeg === null ? null : (
    <Button kind="plain" icon="compass" label="Point phone" onPress={() => onPoint(headingDeg)} />
  );
}
