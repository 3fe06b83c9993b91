import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { Screen } from '../../../components/Screen';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RouteProps } from '../../../navigation/routes';
import { BlockCards } from '../components/BlockCards';
import { BLOCK_ICONS } from '../components/blockIcons';
import { BlockSheet } from '../components/BlockSheet';
import { PageTabs } from '../components/PageTabs';
import { SiteLoader } from '../components/SiteLoader';
import { SiteMenuButton } from '../components/SiteMenuButton';
import { BLOCK_TYPES, type Block, type SiteProject } from '../schemas';
import { createBlock, getPage } from '../siteEditor';
import { useSiteEditor } from '../useSiteEditor';

export function SiteEditorScreen(props: RouteProps<'SiteEditor'>): ReactNode {
  return (
    <SiteLoader siteId={props.route.params.siteId}>
      {site => <PageEditor site={site} {...props} />}
    </SiteLoader>
  );
}

function PageEditor({
  site,
  route,
  navigation,
}: RouteProps<'SiteEditor'> & { site: SiteProject }): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const siteId = site.id;
  const page = getPage(site, route.params.pageId);
  const editor = useSiteEditor(siteId);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [openBlockId, setOpenBlockId] = useState<string | null>(null);
  const openBlock = page.blocks.find(({ id }) => id === openBlockId);

  const addAction = useAsyncAction(async (type: Block['type']) => {
    const block = createBlock(type);
    await editor.updateBlocks(page.id, blocks => [...blocks, block]);
    if (type === 'chatbot') {
      navigation.navigate('SiteChatbot', { siteId });
    } else {
      setOpenBlockId(block.id);
    }
  });

  return (
    <Screen
      title={site.name}
      actions={[
        {
          icon: 'eye-outline',
          label: t('common:preview'),
          onPress: () =>
            navigation.navigate('SitePreview', { siteId, pageId: page.id }),
        },
        {
          icon: 'share-outline',
          label: t('publish.title'),
          onPress: () => navigation.navigate('SitePublish', { siteId }),
        },
      ]}
      footer={
        <>
          <SiteMenuButton site={site} />
          <IconButton
            variant="floating"
            icon="color-palette-outline"
            label={t('design.title')}
            onPress={() => navigation.navigate('SiteDesign', { siteId })}
          />
          <Button
            isExpanded
            icon="add"
            label={t('block.add')}
            onPress={() => setIsChoosingType(true)}
          />
        </>
      }
    >
      <BlockCards
        site={site}
        page={page}
        header={
          <PageTabs
            site={site}
            selectedPageId={page.id}
            onSelect={pageId => navigation.setParams({ pageId })}
          />
        }
        onOpen={block => setOpenBlockId(block.id)}
      />
      {isChoosingType && (
        <OptionSheet
          title={t('block.add')}
          options={BLOCK_TYPES.map(type => ({
            icon: BLOCK_ICONS[type],
            label: t(`block.types.${type}.label`),
            description: t(`block.types.${type}.description`),
            onPress: () => addAction.run(type),
          }))}
          onClose={() => setIsChoosingType(false)}
        />
      )}
      {openBlock && (
        <BlockSheet
          site={site}
          page={page}
          block={openBlock}
          onClose={() => setOpenBlockId(null)}
        />
      )}
    </Screen>
  );
}
