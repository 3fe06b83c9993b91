import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services/ServicesContext';
import { splitUrl } from '../links';
import type { ShortLink } from '../schemas';

interface LinkMenuSheetProps {
  link: ShortLink;
  onDelete(): void;
  onClose(): void;
}

export function LinkMenuSheet({
  link: { longUrl, shortUrl },
  onDelete,
  onClose,
}: LinkMenuSheetProps): ReactNode {
  const { t } = useTranslation(['urlShortener', 'common']);
  const { links, sharing } = useServices();
  const copyText = useCopyText();
  const shareAction = useAsyncAction(() => sharing.shareText(shortUrl));
  const openAction = useAsyncAction(() => links.openUrl(shortUrl));
  return (
    <OptionSheet
      title={splitUrl(longUrl).host}
      options={[
        {
          label: t('menu.copyShortUrl'),
          description: shortUrl,
          icon: 'copy-outline',
          onPress: () => copyText(shortUrl),
        },
        {
          label: t('common:share'),
          icon: 'share-outline',
          onPress: shareAction.run,
        },
        {
          label: t('menu.open'),
          icon: 'open-outline',
          onPress: openAction.run,
        },
        {
          label: t('menu.copyLongUrl'),
          icon: 'link-outline',
          onPress: () => copyText(longUrl),
        },
        {
          label: t('common:delete'),
          description: t('menu.deleteHint'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
      onClose={onClose}
    />
  );
}
