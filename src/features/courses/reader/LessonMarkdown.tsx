import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';
import { DirectionView } from '../../../components/DirectionView';
import type { Colors } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { FONTS } from '../../../theme/typography';
import { CodeBlock } from './CodeBlock';
import { LessonTable } from './LessonTable';
import { useTextStyles, type TextStyles } from './textStyles';

const BLOCK_GAP = 16;

// Curls quotation marks, but leaves "(c)" and "--" as they are written.
const MARKDOWN_PARSER = MarkdownIt({ typographer: true }).disable(
  'replacements',
);

const RENDER_RULES: RenderRules = {
  text: (node, _children, _parents, _styles, inheritedStyle) => (
    <Text key={node.key} style={inheritedStyle}>
      {joinOperands(node.content)}
    </Text>
  ),
  heading2: (node, children) => (
    <View accessible role="heading" key={node.key} style={styles.heading}>
      {children}
    </View>
  ),
  table: node => <LessonTable key={node.key} node={node} />,
  fence: node => (
    <CodeBlock
      key={node.key}
      code={node.content.trimEnd()}
      // The library's type declarations omit `sourceInfo`.
      language={'sourceInfo' in node ? String(node.sourceInfo) : 'text'}
    />
  ),
};

/** Lays lesson text out left to right in every interface language. */
export function LessonMarkdown({ source }: { source: string }): ReactNode {
  const { colors } = useTheme();
  const textStyles = useTextStyles();
  // Markdown parses and remounts its whole tree whenever a prop changes identity.
  const markdownStyles = useMemo(
    () => createMarkdownStyles(colors, textStyles),
    [colors, textStyles],
  );
  return (
    <DirectionView>
      <Markdown
        markdownit={MARKDOWN_PARSER}
        rules={RENDER_RULES}
        style={markdownStyles}
        mergeStyle={false}
      >
        {source}
      </Markdown>
    </DirectionView>
  );
}

/** Inserts no-break spaces, so that a calculation wraps only after +, − or =. */
function joinOperands(text: string): string {
  return text
    .replace(/ ([×÷]) /g, '\u00a0$1\u00a0')
    .replace(/ ([+−=] )/g, '\u00a0$1');
}

function createMarkdownStyles(
  colors: Colors,
  { body, heading, code }: TextStyles,
) {
  const listMarker = {
    minWidth: body.fontSize * 1.4,
    paddingRight: 6,
    color: colors.textMuted,
  };
  return StyleSheet.create({
    body: { ...body, gap: BLOCK_GAP, color: colors.text },
    paragraph: {},
    textgroup: { textAlign: 'left' },
    heading2: heading,
    heading3: { fontFamily: FONTS.readingBold },
    strong: { fontFamily: FONTS.readingBold },
    em: { fontFamily: FONTS.readingItalic },
    bullet_list: { gap: BLOCK_GAP / 2 },
    ordered_list: { gap: BLOCK_GAP / 2 },
    bullet_list_icon: { ...listMarker, paddingLeft: 4 },
    ordered_list_icon: listMarker,
    blockquote: {
      gap: BLOCK_GAP / 2,
      paddingLeft: 16,
      borderLeftWidth: 3,
      borderColor: colors.learning,
      color: colors.textSecondary,
    },
    code_inline: {
      fontFamily: code.fontFamily,
      fontSize: code.fontSize + 1,
      backgroundColor: colors.softFill,
    },
  });
}

const styles = StyleSheet.create({
  heading: { marginTop: 12, marginBottom: -4 },
});
