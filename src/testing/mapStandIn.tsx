// A blank map that takes the real one's props, so that tests can read what would be drawn.
import type { ReactElement } from 'react';
import { View } from 'react-native';

const blank = (name: string) =>
  function StandIn(props: { id?: string }): ReactElement {
    return <View {...props} testID={[name, props.id].filter(Boolean).join('-')} />;
  };

export const Map = blank('native-map');
export const Camera = blank('camera');
export const Marker = blank('marker');
export const Images = blank('images');
export const Layer = blank('layer');
export const GeoJSONSource = blank('source');
export const TransformRequestManager = { addHeader: (): string => '' };
