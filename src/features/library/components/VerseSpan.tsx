import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Colors } from '../../../theme/colors';
import { FONTS } from '../../../theme/typography';
import { useStyles } from '../../../theme/useStyles';
import { splitItalics } from '../content/markup';
import { formatAyahMedallion } from '../reader/quranBlocks';
import type { TextRun } from '../reader/textBlock';

const NO_BREAK_SPACE = '\u00a0';
export const NUMBER_FONT_SCALE = 0.62;

export type VerseHighlight = 'selected' | 'bookmarked';
export type VerseNumbering = 'none' | 'number' | 'medallion';

interface VerseSpanProps {
  run: TextRun;
  numbering: VerseNumbering;
  fontSize: number;
  highlight: VerseHighlight | undefined;
  onPress(): void;
}

/** A pressable run of one verse. It inherits its font from the enclosing text. */
export function VerseSpan({
  run,
  numbering,
  fontSize,
  highlight,
  onPress,
}: VerseSpanProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Text onPress={onPress} style={highlight && styles[highlight]}>
      {numbering === 'number' && run.isVerseStart && (
        <Text
          style={[styles.number, { fontSize: fontSize * NUMBER_FONT_SCALE }]}
        >
          {run.verse + NO_BREAK_SPACE}
        </Text>
      )}
      {splitItalics(run.text).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={styles.italic}>
            {part}
          </Text>
        ),
      )}
      {numbering === 'medallion' && (
        <Text style={styles.medallion}>
          {NO_BREAK_SPACE + formatAyahMedallion(run.verse)}
        </Text>
      )}{' '}
    </Text>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    selected: { backgroundColor: colors.learningTint },
    bookmarked: { backgroundColor: colors.webTint },
    number: { fontFamily: FONTS.medium, color: colors.textMuted },
    italic: { fontFamily: FONTS.readingItalic },
    medallion: { color: colors.learning },
  });
}
