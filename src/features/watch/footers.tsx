import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';

export interface Interruptible {
  /** For the next bird, which will not wait for a sheet. Null unless a flight can start. */
  onStartFlight: (() => void) | null;
}

/** At the left of each sheet's footer, so that the thumb always finds it. */
export function StartFlightButton({ onStartFlight }: Interruptible): ReactElement | null {
  return onStartFlight && <Button large kind="outline" label="Start flight" onPress={onStartFlight} />;
}

/** The footer of a sheet that stores each tap, and so has nothing to save. */
export function DoneFooter({
  onStartFlight,
  onClose,
}: Interruptible & { onClose: () => void }): ReactElement {
  return (
    <>
      <StartFlightButton onStartFlight={onStartFlight} />
      <Button large label="Done" onPress={onClose} style={layout.fill} />
    </>
  );
}
