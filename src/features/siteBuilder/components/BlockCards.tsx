import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import {
  ReorderableCards,
  type ReorderableCard,
} from '../../../components/ReorderableCards';
import { StoredImage } from '../../../components/StoredImage';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { RADIUS } from '../../../theme/layout';
import { moveItem } from '../../../utils/moveItem';
import { findMissingPart } from '../rendering/completeness';
import type { Block, Page, SiteProject } from '../schemas';
import { getPage } from '../siteEditor';
import { useSiteEditor } from '../useSiteEditor';
import { BLOCK_ICONS } from './blockIcons';

interface BlockCardsProps {
  site: SiteProject;
  page: Page;
  header: ReactNode;
  onOpen(block: Block): void;
}

export function BlockCards({
  site,
  page,
  header,
  onOpen,
}: BlockCardsProps): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const editor = useSiteEditor(site.id);
  const moveAction = useAsyncAction((fromIndex: number, toIndex: number) =>
    editor.updateBlocks(page.id, blocks =>
      moveItem(blocks, fromIndex, toIndex),
    ),
  );

  function getTitle({ type, content, imageUri }: Block): string {
    if (type === 'chatbot') {
      return t('chatbot.pairCount', { count: site.botPairs.length });
    }
    return (
      content.trim() ||
      t(imageUri ? 'block.types.image.field' : 'block.tapToEdit')
    );
  }

  /** Returns what the block lacks, or else what it links to. */
  function getDetail(block: Block): string | undefined {
    const missingPart = findMissingPart(site, block);
    if (missingPart) {
      return t(`block.missing.${missingPart}`);
    }
    const { link } = block;
    if (link === null) {
      return undefined;
    }
    return link.kind === 'page'
      ? getPage(site, link.target).title
      : t(`link.${link.kind}.label`);
  }

  function createCard(block: Block): ReorderableCard {
    const typeLabel = t(`block.types.${block.type}.label`);
    const detail = getDetail(block);
    return {
      id: block.id,
      caption: detail ? `${typeLabel} · ${detail}` : typeLabel,
      title: getTitle(block),
      startContent: block.imageUri ? (
        <StoredImage fileName={block.imageUri} style={styles.thumbnail} />
      ) : (
        <IconTile
          icon={BLOCK_ICONS[block.type]}
          tone={findMissingPart(site, block) ? 'web' : 'work'}
        />
      ),
      onPress: () => onOpen(block),
    };
  }

  return (
    <ReorderableCards
      cards={page.blocks.map(createCard)}
      header={header}
      emptyState={
        <EmptyState
          icon="layers-outline"
          title={t('page.emptyTitle')}
          description={t('page.emptyDescription')}
        />
      }
      onMove={moveAction.run}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.group },
});
