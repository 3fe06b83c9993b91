import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { OptionSheet } from '../../../components/OptionSheet';
import { ReorderableCards } from '../../../components/ReorderableCards';
import { Screen } from '../../../components/Screen';
import { useConfirm } from '../../../components/useConfirm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RouteProps } from '../../../navigation/routes';
import { moveItem } from '../../../utils/moveItem';
import { PageTitleSheet } from '../components/PageTitleSheet';
import { SiteLoader } from '../components/SiteLoader';
import type { Page, SiteProject } from '../schemas';
import { useSiteEditor } from '../useSiteEditor';

type OpenSheet = { name: 'menu'; page: Page } | { name: 'title'; page?: Page };

export function SitePagesScreen({ route }: RouteProps<'SitePages'>): ReactNode {
  return (
    <SiteLoader siteId={route.params.siteId}>
      {site => <PageList site={site} />}
    </SiteLoader>
  );
}

function PageList({ site }: { site: SiteProject }): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const editor = useSiteEditor(site.id);
  const requestConfirmation = useConfirm();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const moveAction = useAsyncAction((fromIndex: number, toIndex: number) =>
    editor.updatePages(pages => moveItem(pages, fromIndex, toIndex)),
  );
  const deleteAction = useAsyncAction(async (page: Page) => {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle', { name: page.title }),
      message: t('page.deleteMessage'),
      confirmLabel: t('page.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await editor.updatePages(pages =>
        pages.filter(({ id }) => id !== page.id),
      );
    }
  });

  return (
    <Screen
      title={t('page.listTitle')}
      footer={
        <Button
          isExpanded
          icon="add"
          label={t('page.add')}
          onPress={() => setSheet({ name: 'title' })}
        />
      }
    >
      <ReorderableCards
        header={
          <AppText variant="supporting" color="textMuted">
            {t('page.orderHint')}
          </AppText>
        }
        cards={site.pages.map((page, index) => ({
          id: page.id,
          caption: t('block.count', { count: page.blocks.length }),
          title: page.title,
          startContent: (
            <IconTile
              icon={index === 0 ? 'home-outline' : 'document-outline'}
              tone="work"
            />
          ),
          onPress: () => setSheet({ name: 'menu', page }),
        }))}
        onMove={moveAction.run}
      />
      {sheet?.name === 'menu' && (
        <OptionSheet
          title={sheet.page.title}
          options={[
            {
              icon: 'pencil-outline',
              label: t('page.rename'),
              onPress: () => setSheet({ name: 'title', page: sheet.page }),
            },
            {
              icon: 'trash-outline',
              label: t('page.delete'),
              isDestructive: true,
              isDisabled: site.pages.length === 1,
              onPress: () => deleteAction.run(sheet.page),
            },
          ]}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'title' && (
        <PageTitleSheet
          siteId={site.id}
          page={sheet.page}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
