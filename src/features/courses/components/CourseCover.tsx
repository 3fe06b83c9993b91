import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import { COVER_COLORS, COVER_TEXT_COLOR } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import type { Course } from '../content/contentTypes';

const SIZES = {
  small: {
    padding: 12,
    iconSize: 26,
    fontSize: 15,
    lineHeight: 20,
    minHeight: 120,
  },
  medium: {
    padding: 12,
    iconSize: 30,
    fontSize: 17,
    lineHeight: 22,
    minHeight: 132,
  },
  large: {
    padding: 18,
    iconSize: 52,
    fontSize: 28,
    lineHeight: 35,
    minHeight: 176,
  },
};
/** Keeps a long word of the large title on one line of a small phone. */
const MAX_LARGE_FONT_SCALE = 1.2;
/** Diameters of the circles behind the icon, as multiples of its size. */
const CIRCLE_SCALES = [2, 3.6, 5.2];

interface CourseCoverProps {
  course: Course;
  size: keyof typeof SIZES;
}

/** Fills the width of its parent, which rounds the corners. */
export function CourseCover({ course, size }: CourseCoverProps): ReactNode {
  const { padding, iconSize, minHeight, fontSize, lineHeight } = SIZES[size];
  const backgroundColor = COVER_COLORS[course.cover];
  return (
    <DirectionView
      style={[styles.cover, { padding, minHeight, backgroundColor }]}
    >
      <View style={styles.emblem}>
        {CIRCLE_SCALES.map(scale => (
          <View
            key={scale}
            style={[
              styles.circle,
              { width: iconSize * scale, height: iconSize * scale },
            ]}
          />
        ))}
        <Ionicons
          aria-hidden
          name={course.icon}
          size={iconSize}
          color={COVER_TEXT_COLOR}
        />
      </View>
      <AppText
        variant="readingTitle"
        maxFontSizeMultiplier={
          size === 'large' ? MAX_LARGE_FONT_SCALE : undefined
        }
        style={[styles.title, { fontSize, lineHeight }]}
      >
        {course.title}
      </AppText>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexGrow: 1,
    gap: 10,
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  emblem: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: COVER_TEXT_COLOR,
    opacity: 0.06,
  },
  title: { color: COVER_TEXT_COLOR },
});
