import { Highlight, type PrismTheme } from 'prism-react-renderer';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { useCopyText } from '../../../hooks/useCopyText';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import { useTextStyles } from './textStyles';

interface CodeBlockProps {
  code: string;
  /** A Prism language. `text`, such as a program's output, has no label or Copy button. */
  language: string;
}

export function CodeBlock({ code, language }: CodeBlockProps): ReactNode {
  const { t } = useTranslation('courses');
  const styles = useStyles(createStyles);
  const copyText = useCopyText();
  const isPlainText = language === 'text';
  return (
    <Card style={[styles.card, isPlainText && styles.plainCard]}>
      {!isPlainText && (
        <Row style={styles.toolbar}>
          <AppText variant="badge" color="textMuted">
            {language.toUpperCase()}
          </AppText>
          <IconButton
            icon="copy-outline"
            color="textMuted"
            label={t('lesson.copyCode')}
            onPress={() => copyText(code)}
          />
        </Row>
      )}
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={styles.code}
      >
        <HighlightedCode code={code} language={language} />
      </ScrollView>
    </Card>
  );
}

function HighlightedCode({ code, language }: CodeBlockProps): ReactNode {
  const textStyles = useTextStyles();
  const theme = useStyles(createSyntaxTheme);
  return (
    <Highlight code={code} language={language} theme={theme}>
      {({ tokens: lines, getTokenProps }) => (
        <AppText style={textStyles.code}>
          {lines.map((tokens, lineIndex) => (
            <Fragment key={lineIndex}>
              {lineIndex > 0 && '\n'}
              {tokens
                .filter(token => !token.empty)
                .map((token, index) => (
                  <Text
                    key={index}
                    style={{ color: getTokenProps({ token }).style?.color }}
                  >
                    {token.content}
                  </Text>
                ))}
            </Fragment>
          ))}
        </AppText>
      )}
    </Highlight>
  );
}

function createSyntaxTheme(colors: Colors): PrismTheme {
  return {
    plain: {},
    styles: [
      {
        types: ['keyword', 'tag', 'selector', 'atrule'],
        style: { color: colors.community },
      },
      {
        types: ['function', 'builtin', 'attr-name', 'property'],
        style: { color: colors.learning },
      },
      { types: ['string', 'attr-value'], style: { color: colors.work } },
      { types: ['number', 'boolean'], style: { color: colors.web } },
      { types: ['comment', 'punctuation'], style: { color: colors.textMuted } },
    ],
  };
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: 'hidden' },
    plainCard: { borderWidth: 0, backgroundColor: colors.softFill },
    toolbar: {
      justifyContent: 'space-between',
      paddingLeft: 14,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    code: { padding: 14 },
  });
}
