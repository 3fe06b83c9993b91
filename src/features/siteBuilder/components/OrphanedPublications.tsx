import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { GUTTER } from '../../../theme/layout';
import type { Publication } from '../schemas';
import { PublicationAddress } from './PublicationAddress';

/** Published sites whose project no longer exists. */
export function OrphanedPublications({
  publications,
}: {
  publications: Publication[];
}): ReactNode {
  const { t } = useTranslation('siteBuilder');
  return (
    <Column gap={8} style={styles.section}>
      <SectionHeading title={t('orphaned.title')} />
      <AppText variant="caption" color="textMuted">
        {t('orphaned.description')}
      </AppText>
      {publications.map(publication => (
        <Card key={publication.id}>
          <AppText variant="bodyStrong">{publication.siteName}</AppText>
          <PublicationAddress publication={publication} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { padding: GUTTER } });
