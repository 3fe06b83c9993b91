import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CopyShareButtons } from '../../../components/CopyShareButtons';
import { DirectionalText } from '../../../components/DirectionalText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import type { LinkUrls } from '../schemas';

export function ShortLinkCard({ longUrl, shortUrl }: LinkUrls): ReactNode {
  const { t } = useTranslation('urlShortener');
  return (
    <Card>
      <Row gap={6}>
        <Icon name="checkmark-circle" size={18} color="success" />
        <AppText aria-live="polite" variant="labelStrong" color="success">
          {t('result.title')}
        </AppText>
      </Row>
      <Column gap={12}>
        <Column gap={2}>
          <DirectionalText selectable direction="ltr" variant="bodyStrong">
            {shortUrl}
          </DirectionalText>
          <DirectionalText
            direction="ltr"
            variant="caption"
            color="textMuted"
            numberOfLines={2}
          >
            {longUrl}
          </DirectionalText>
        </Column>
        <CopyShareButtons text={shortUrl} />
      </Column>
    </Card>
  );
}
