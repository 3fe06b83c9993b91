import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';
import { getPalette, type Palette } from '../rendering/palette';
import type { SiteAppearance } from '../schemas';

type Shape = [
  color: keyof Palette,
  x: number,
  y: number,
  width: number,
  height: number,
];

/** Each theme's home page, drawn in a square of 48. */
const SKETCHES: Record<
  SiteAppearance['theme'],
  { radius: number; shapes: Shape[] }
> = {
  fresh: {
    radius: 4,
    shapes: [
      ['accent', 5, 4, 3, 3],
      ['text', 10, 4.75, 11, 1.5],
      ['accent', 3, 10, 42, 24],
      ['onAccent', 7, 15, 26, 2.6],
      ['onAccent', 7, 19.5, 17, 2.6],
      ['onAccent', 7, 26, 11, 4],
      ['text', 5, 38, 16, 2],
      ['border', 5, 42, 34, 1.5],
    ],
  },
  classic: {
    radius: 0.3,
    shapes: [
      ['accent', 0, 0, 48, 1.5],
      ['text', 16, 5, 16, 1.8],
      ['muted', 5, 10, 38, 0.4],
      ['text', 9, 16, 30, 2.2],
      ['text', 14, 20.5, 20, 2.2],
      ['accent', 18, 27, 12, 4],
      ['border', 5, 36, 38, 0.4],
      ['border', 9, 40, 30, 1.5],
    ],
  },
  bold: {
    radius: 0,
    shapes: [
      ['accent', 5, 4, 3, 3],
      ['text', 10, 4.75, 11, 1.5],
      ['border', 0, 10, 48, 0.5],
      ['text', 5, 15, 34, 4.5],
      ['text', 5, 21, 24, 4.5],
      ['accent', 5, 29, 14, 4.5],
      ['border', 5, 38, 38, 1.5],
      ['border', 5, 42, 28, 1.5],
    ],
  },
};

interface SiteThumbnailProps {
  appearance: SiteAppearance;
  width?: DimensionValue;
}

export function SiteThumbnail({
  appearance,
  width = '100%',
}: SiteThumbnailProps): ReactNode {
  const styles = useStyles(createStyles);
  const palette = getPalette(appearance);
  const { radius, shapes } = SKETCHES[appearance.theme];
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, backgroundColor: palette.background }]}
    >
      <Svg viewBox="0 0 48 48" width="100%" height="100%">
        {shapes.map(([color, x, y, shapeWidth, height], index) => (
          <Rect
            key={index}
            x={x}
            y={y}
            width={shapeWidth}
            height={height}
            rx={Math.min(radius, height / 2)}
            fill={palette[color]}
          />
        ))}
      </Svg>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    frame: {
      aspectRatio: 1,
      borderWidth: 1,
      borderRadius: RADIUS.input,
      borderColor: colors.border,
      overflow: 'hidden',
    },
  });
}
