import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionalText } from '../../../components/DirectionalText';
import { Column, Row } from '../../../components/Stack';
import { formatRelativeDay } from '../../../i18n/formatters';
import { getLanguageName } from '../languageNames';
import { getLanguageDirection } from '../languages';
import type { TranslationLog } from '../schemas';

/** The languages, day and opening words of a translation, as the content of a row. */
export function TranslationSummary({
  log,
}: {
  log: TranslationLog;
}): ReactNode {
  const { t } = useTranslation('translate');
  return (
    <Column gap={2} style={styles.summary}>
      <Row isWrapping style={styles.metadata}>
        <AppText variant="metadata" color="textMuted">
          {t('history.pair', {
            source: getLanguageName(log.sourceLang),
            target: getLanguageName(log.targetLang),
          })}
        </AppText>
        <AppText variant="metadata" color="textMuted">
          {formatRelativeDay(new Date(log.createdAt))}
        </AppText>
      </Row>
      <DirectionalText
        direction={getLanguageDirection(log.sourceLang)}
        numberOfLines={1}
      >
        {log.input}
      </DirectionalText>
      <DirectionalText
        direction={getLanguageDirection(log.targetLang)}
        color="learning"
        numberOfLines={2}
      >
        {log.output}
      </DirectionalText>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 12, paddingHorizontal: 16 },
  metadata: { justifyContent: 'space-between' },
});
