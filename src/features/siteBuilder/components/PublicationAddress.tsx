import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services/ServicesContext';
import { isConfirmedPublication, type Publication } from '../schemas';
import { useUnpublishAction } from '../useUnpublishAction';

const BUTTON_PROPS = {
  size: 'small',
  variant: 'secondary',
  isExpanded: true,
} as const;

/** A published site's address and everything that its owner can do with it. */
export function PublicationAddress({
  publication,
}: {
  publication: Publication;
}): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const unpublishAction = useUnpublishAction();
  return (
    <Column gap={10}>
      {isConfirmedPublication(publication) && (
        <View style={{ direction: 'ltr' }}>
          <AppText selectable variant="label" color="link">
            {publication.url}
          </AppText>
        </View>
      )}
      <Row isWrapping gap={8}>
        {isConfirmedPublication(publication) && (
          <AddressButtons url={publication.url} />
        )}
        <Button
          {...BUTTON_PROPS}
          variant="danger"
          label={t('unpublish.action')}
          isBusy={unpublishAction.isPending}
          onPress={() => unpublishAction.run(publication)}
        />
      </Row>
    </Column>
  );
}

function AddressButtons({ url }: { url: string }): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const { links, sharing } = useServices();
  const copyText = useCopyText();
  const openAction = useAsyncAction(() => links.openUrl(url));
  const shareAction = useAsyncAction(() => sharing.shareText(url));
  return (
    <>
      <Button
        {...BUTTON_PROPS}
        icon="open-outline"
        label={t('publish.open')}
        onPress={openAction.run}
      />
      <Button
        {...BUTTON_PROPS}
        icon="copy-outline"
        label={t('common:copy')}
        onPress={() => copyText(url)}
      />
      <Button
        {...BUTTON_PROPS}
        icon="share-social-outline"
        label={t('common:share')}
        onPress={shareAction.run}
      />
    </>
  );
}
