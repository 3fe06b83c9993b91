import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { HEADER_MAX_FONT_SCALE } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';

export function ChatTitle(): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  return (
    <Column isExpanded>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {t('common:appName')}
      </AppText>
      <Row gap={4}>
        <Icon name="lock-closed-outline" size={12} color="textMuted" />
        <Column isExpanded>
          <AppText
            variant="metadata"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {t('staysOnPhone')}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}
