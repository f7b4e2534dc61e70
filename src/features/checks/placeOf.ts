import type { Href } from 'expo-router';

import type { Check } from '../../analysis/checks';

/** The address of the place where a check is mended. */
export function placeOf({ remedy }: Check, id: string): Href {
  switch (remedy.in) {
    case 'conflict':
      return { pathname: '/project/[id]/team', params: { id } };
    case 'vantagePoint':
      return { pathname: '/project/[id]', params: { id, tab: 'site', open: remedy.id } };
    case 'typedName':
      return { pathname: '/project/[id]/species', params: { id, open: remedy.id } };
    case 'birdInputs':
      return { pathname: '/project/[id]/estimate', params: { id, species: remedy.id, open: 'bird' } };
    default: {
      const { in: kind, ...params } = remedy;
      return { pathname: `/${kind}/[id]`, params };
    }
  }
}
