import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { formatTimestamp } from '../../../i18n/formatters';
import {
  isConfirmedPublication,
  type Publication,
  type SiteProject,
} from '../schemas';
import { PublicationAddress } from './PublicationAddress';
import { PublicationBadge } from './PublicationBadge';
import { SiteThumbnail } from './SiteThumbnail';

interface PublicationCardProps {
  site: SiteProject;
  publication: Publication | undefined;
}

export function PublicationCard({
  site,
  publication,
}: PublicationCardProps): ReactNode {
  const { t } = useTranslation('siteBuilder');

  function describeStatus(): string {
    if (!isConfirmedPublication(publication)) {
      return t(publication ? 'publish.unconfirmedHelp' : 'publish.description');
    }
    const isUpToDate = publication.projectUpdatedAt === site.updatedAt;
    return t(isUpToDate ? 'publish.upToDate' : 'publish.changed');
  }

  return (
    <Card style={styles.card}>
      <Row gap={14}>
        <SiteThumbnail appearance={site} width={72} />
        <Column isExpanded gap={6}>
          <AppText variant="title" numberOfLines={2}>
            {site.name}
          </AppText>
          <Row isWrapping gap={8}>
            {publication ? (
              <PublicationBadge publication={publication} />
            ) : (
              <Badge label={t('publish.notPublished')} />
            )}
            {isConfirmedPublication(publication) && (
              <AppText variant="caption" color="textMuted">
                {formatTimestamp(publication.publishedAt)}
              </AppText>
            )}
          </Row>
        </Column>
      </Row>
      <AppText variant="supporting" color="textSecondary">
        {describeStatus()}
      </AppText>
      {publication && <PublicationAddress publication={publication} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
