import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useCopyText } from '../../../hooks/useCopyText';
import { formatTimestamp } from '../../../i18n/formatters';
import { formatUrl, splitUrl } from '../links';
import type { ShortLink } from '../schemas';

interface LinkRowProps {
  link: ShortLink;
  onPress(): void;
  onDelete(): void;
}

export function LinkRow({ link, onPress, onDelete }: LinkRowProps): ReactNode {
  const { t } = useTranslation(['urlShortener', 'common']);
  const copyText = useCopyText();
  const shortUrlText = formatUrl(link.shortUrl);
  const { host, remainder } = splitUrl(link.longUrl);
  return (
    <ListRow
      title={host}
      subtitle={
        <>
          <AppText variant="caption" color="web">
            {shortUrlText}
          </AppText>
          {remainder && `\n${remainder}`}
        </>
      }
      detail={formatTimestamp(link.createdAt)}
      startContent={<IconTile icon="link-outline" tone="web" />}
      endControl={
        <IconButton
          icon="copy-outline"
          color="textMuted"
          label={t('history.copyLink', { url: shortUrlText })}
          onPress={() => copyText(link.shortUrl)}
        />
      }
      swipeActions={[
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          color: 'danger',
          onPress: onDelete,
        },
      ]}
      onPress={onPress}
    />
  );
}
