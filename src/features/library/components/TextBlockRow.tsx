import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import { useTheme } from '../../../theme/ThemeProvider';
import { FONTS, getReadingStyle } from '../../../theme/typography';
import { splitItalics } from '../content/markup';
import type { TextBlock } from '../reader/textBlock';
import { formatSuperscript } from '../reader/verseNumbers';
import { ARABIC_FONT_SCALE, getArabicStyle } from './arabicStyle';
import { VerseSpan } from './VerseSpan';
import type { VerseHighlight, VerseNumbering } from './VerseSpan';

interface TextBlockRowProps {
  block: TextBlock;
  fontSize: number;
  hasVerseNumbers: boolean;
  getHighlight(verse: number): VerseHighlight | undefined;
  onPressVerse(verse: number): void;
}

const BLOCK_COMPONENTS = {
  heading: Heading,
  paragraph: Paragraph,
  poetryLine: PoetryLine,
  arabic: ArabicText,
  translation: Translation,
};

export function TextBlockRow(props: TextBlockRowProps): ReactNode {
  const { block, fontSize } = props;
  const BlockComponent = BLOCK_COMPONENTS[block.kind];
  return (
    <DirectionView
      direction={block.kind === 'arabic' ? 'rtl' : 'ltr'}
      style={block.hasSpaceAbove && { paddingTop: Math.round(fontSize * 0.8) }}
    >
      <BlockComponent {...props} />
    </DirectionView>
  );
}

function Verses({
  block,
  fontSize,
  getHighlight,
  onPressVerse,
  numbering,
  style,
}: TextBlockRowProps & {
  numbering: VerseNumbering;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  return (
    <AppText style={[getReadingStyle(fontSize), style]}>
      {block.runs.map((run, index) => (
        <VerseSpan
          key={index}
          run={run}
          numbering={numbering}
          highlight={getHighlight(run.verse)}
          onPress={() => onPressVerse(run.verse)}
        />
      ))}
    </AppText>
  );
}

function Heading({ block, fontSize }: TextBlockRowProps): ReactNode {
  return (
    <AppText
      isCentered
      color="textMuted"
      style={[getReadingStyle(fontSize - 2), styles.heading]}
    >
      {block.runs.flatMap(run => splitItalics(run.text)).join('')}
    </AppText>
  );
}

function Paragraph(props: TextBlockRowProps): ReactNode {
  return (
    <Verses {...props} numbering={props.hasVerseNumbers ? 'number' : 'none'} />
  );
}

/** The verse number hangs in the margin, and the verse's later lines are indented. */
function PoetryLine(props: TextBlockRowProps): ReactNode {
  const { block, fontSize, hasVerseNumbers } = props;
  const hasNumber = hasVerseNumbers && block.runs[0]?.isVerseStart;
  const isIndented = hasVerseNumbers && !hasNumber;
  return (
    <View style={styles.poetryLine}>
      <AppText
        color="textMuted"
        style={[
          getReadingStyle(fontSize),
          {
            minWidth: fontSize * (isIndented ? 2.6 : 1.6),
          },
        ]}
      >
        {hasNumber ? formatSuperscript(block.verse) : ''}
      </AppText>
      <Verses {...props} numbering="none" style={styles.poetryText} />
    </View>
  );
}

function ArabicText(props: TextBlockRowProps): ReactNode {
  const style = getArabicStyle(props.fontSize * ARABIC_FONT_SCALE);
  return <Verses {...props} numbering="medallion" style={style} />;
}

function Translation(props: TextBlockRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.translation, { borderColor: colors.border }]}>
      <Verses
        {...props}
        fontSize={props.fontSize - 1}
        numbering="number"
        style={{ color: colors.textSecondary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { fontFamily: FONTS.readingItalic },
  poetryLine: {
    flexDirection: 'row',
    paddingBottom: 4,
  },
  poetryText: { flex: 1 },
  translation: {
    paddingTop: 4,
    paddingBottom: 18,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
