import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { HEADER_MAX_FONT_SCALE } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { useSetting } from '../../../settings/useSetting';
import { useAppStore } from '../../../storage/StoresContext';
import { createReplyStore } from '../replyStore';
import { useIsUploadAllowed } from '../useEnhancedReplies';

const ORIGIN_ICONS = {
  phoneOnly: 'lock-closed-outline',
  phone: 'phone-portrait-outline',
  server: 'cloud-outline',
} as const;

function useReplyOrigin(): keyof typeof ORIGIN_ICONS {
  const isEnhanced = useSetting('areEnhancedRepliesEnabled');
  const isUploadAllowed = useIsUploadAllowed();
  const hasFailed = useAppStore(
    createReplyStore,
    state => state.hasEnhancedReplyFailed,
  );
  if (!isEnhanced) {
    return 'phoneOnly';
  }
  return isUploadAllowed && !hasFailed ? 'server' : 'phone';
}

export function ChatTitle(): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const origin = useReplyOrigin();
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
        <Icon name={ORIGIN_ICONS[origin]} size={12} color="textMuted" />
        <Column isExpanded>
          <AppText
            variant="metadata"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {t(`origin.${origin}`)}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}
