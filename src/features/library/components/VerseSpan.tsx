import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Colors } from '../../../theme/colors';
import { FONTS } from '../../../theme/typography';
import { useStyles } from '../../../theme/useStyles';
import { splitItalics } from '../content/markup';
import { formatAyahMedallion, formatSuperscript } from '../reader/verseNumbers';
import type { TextRun } from '../reader/textBlock';

const NO_BREAK_SPACE = '\u00a0';

export type VerseHighlight = 'selected' | 'bookmarked';
export type VerseNumbering = 'none' | 'number' | 'medallion';

interface VerseSpanProps {
  run: TextRun;
  numbering: VerseNumbering;
  highlight: VerseHighlight | undefined;
  onPress(): void;
}

/** A pressable run of one verse. It inherits its font from the enclosing text. */
export function VerseSpan({
  run,
  numbering,
  highlight,
  onPress,
}: VerseSpanProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Text onPress={onPress} style={highlight && styles[highlight]}>
      {numbering === 'number' && run.isVerseStart && (
        <Text style={styles.number}>
          {formatSuperscript(run.verse) + NO_BREAK_SPACE}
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
    number: { color: colors.textMuted },
    italic: { fontFamily: FONTS.readingItalic },
    medallion: { color: colors.learning },
  });
}
