import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from './Text';
import { useTheme } from './theme';

/** Strokes on a 24-point grid. */
const PATHS = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M6 9l6 6 6-6',
  close: 'M6 6l12 12M18 6L6 18',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  pause: 'M9 5v14M15 5v14',
  list: 'M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5',
  edit: 'M4 20l1-4L16 5l3 3L8 19zM14 7l3 3',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  settings: 'M4 7h9M19 7h1M4 17h1M11 17h9M13 7a3 3 0 106 0 3 3 0 10-6 0M5 17a3 3 0 106 0 3 3 0 10-6 0',
  locate: 'M12 2v4M12 18v4M2 12h4M18 12h4M6 12a6 6 0 1012 0 6 6 0 10-12 0M12 12h.01',
  site: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5M12 12V8M12 12l3.5 2M12 12l-3.5 2',
  compass: 'M3 12a9 9 0 1018 0 9 9 0 10-18 0M16 8l-2.5 5.5L8 16l2.5-5.5z',
};

export type IconName = keyof typeof PATHS;

export function Icon({
  name,
  tone = 'ink',
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={useTheme()[tone]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
