import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column, Row } from '../../../components/Stack';
import { GUTTER } from '../../../theme/layout';
import type { CollectionId } from '../content/contentTypes';

/** In the language of the texts, so they are not translated. */
const EXAMPLE_QUERIES: Record<CollectionId, string[]> = {
  bible: ['jn 3:16', 'Psalm 23', 'wisdom', '“love one another”'],
  quran: ['2:255', 'Yasin', 'mercy', 'الصبر', '“the straight path”'],
  story: ['tortoise', 'Ghana', 'kindness', '“Cheshire Cat”'],
  speech: ['exam', 'customer', 'grief', 'saving'],
};

interface SearchHelpProps {
  collection: CollectionId;
  onSelectQuery(query: string): void;
}

export function SearchHelp({
  collection,
  onSelectQuery,
}: SearchHelpProps): ReactNode {
  const { t } = useTranslation('library');
  return (
    <Column gap={8} style={styles.container}>
      <SectionHeading title={t('search.examples')} />
      <Row isWrapping style={styles.examples}>
        {EXAMPLE_QUERIES[collection].map(query => (
          <Chip
            key={query}
            icon="search-outline"
            label={query}
            onPress={() => onSelectQuery(query)}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textMuted">
        {t('search.help')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: GUTTER },
  examples: { columnGap: 8 },
});
