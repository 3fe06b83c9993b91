import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStores } from '../../../storage/StoresContext';
import type { SiteProject } from '../schemas';
import { exportSite } from '../siteExport';

export function ExportCard({ site }: { site: SiteProject }): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const stores = useStores();
  const exportAction = useAsyncAction(() => exportSite(stores, site));
  return (
    <Card>
      <AppText variant="bodyStrong">{t('export.title')}</AppText>
      <AppText variant="supporting" color="textSecondary">
        {t('export.description')}
      </AppText>
      <Button
        size="small"
        variant="secondary"
        icon="archive-outline"
        label={t('export.action')}
        isBusy={exportAction.isPending}
        onPress={exportAction.run}
      />
    </Card>
  );
}
