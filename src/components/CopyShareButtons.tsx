import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useCopyText } from '../hooks/useCopyText';
import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { Row } from './Stack';

/** Copy and Share for `text`, side by side. */
export function CopyShareButtons({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const copyText = useCopyText();
  const shareAction = useAsyncAction(() => sharing.shareText(text));
  return (
    <Row gap={8} isWrapping>
      <Button
        isExpanded
        size="small"
        variant="secondary"
        icon="copy-outline"
        label={t('copy')}
        onPress={() => copyText(text)}
      />
      <Button
        isExpanded
        size="small"
        variant="secondary"
        icon="share-outline"
        label={t('share')}
        onPress={shareAction.run}
      />
    </Row>
  );
}
