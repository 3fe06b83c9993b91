import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import {
  COVER_COLORS,
  COVER_SPINE_COLOR,
  COVER_TEXT_COLOR,
} from '../../../theme/colors';
import { FONTS } from '../../../theme/typography';
import type { BookInfo } from '../content/contentTypes';

interface BookCoverProps {
  book: BookInfo;
  width: number;
}

/** A typographic cover. Every dimension is a fraction of `width`. */
export function BookCover({ book, width }: BookCoverProps): ReactNode {
  const { color = 'slate', icon = 'book-outline' } = book.cover ?? {};
  return (
    <DirectionView
      style={[styles.cover, { width, backgroundColor: COVER_COLORS[color] }]}
    >
      <View style={styles.spine} />
      <View style={[styles.face, { padding: width * 0.09 }]}>
        <AppText
          allowFontScaling={false}
          style={[
            styles.title,
            { fontSize: width * 0.118, lineHeight: width * 0.15 },
          ]}
        >
          {book.title}
        </AppText>
        <Ionicons
          aria-hidden
          name={icon}
          size={width * 0.24}
          color={COVER_TEXT_COLOR}
          style={styles.emblem}
        />
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 3 / 4,
    flexDirection: 'row',
    borderRadius: 10,
    overflow: 'hidden',
  },
  spine: { width: '5%', backgroundColor: COVER_SPINE_COLOR },
  face: { flex: 1, justifyContent: 'space-between' },
  title: { fontFamily: FONTS.readingBold, color: COVER_TEXT_COLOR },
  emblem: { alignSelf: 'flex-end', opacity: 0.45 },
});
