import type { ElementType, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import type { Figure, Mark, Palette } from '../../analysis/present/figure';
import { useTheme } from '../../ui/theme';

const ELEMENTS: Record<Mark['tag'], ElementType> = { rect: Rect, path: Path, circle: Circle, text: Text };
/** A browser's default for SVG has serifs. */
const FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
});

export function FigureView({ draw }: { draw: (palette: Palette) => Figure }): ReactElement {
  const { title, description, width, height, marks } = draw(useTheme());
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${description}`}
      style={{ width: '100%', maxWidth: width * 1.25, alignSelf: 'center' }}
    >
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} aria-hidden>
          {marks.map(({ tag, attributes, text }, index) => {
            const Element = ELEMENTS[tag];
            return (
              <Element key={index} {...(text !== undefined && { fontFamily: FONT })} {...attributes}>
                {text}
              </Element>
            );
          })}
        </Svg>
      </View>
    </View>
  );
}
