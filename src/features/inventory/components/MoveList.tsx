import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { LoadFailedState } from '../../../components/LoadFailedState';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { GUTTER } from '../../../theme/layout';
import type { InventoryItem } from '../schemas';
import { useItemMoves } from '../useItemMoves';
import { ItemCard } from './ItemCard';
import { MoveRow } from './MoveRow';

/** An item's figures above its moves, newest first. */
export function MoveList({ item }: { item: InventoryItem }): ReactNode {
  const { t } = useTranslation('inventory');
  const { moves, status, retry, loadOlderMoves } = useItemMoves(item);
  const placeholders = {
    loading: <SkeletonRows />,
    failed: <LoadFailedState onRetry={retry} />,
    ready: (
      <EmptyState
        icon="swap-vertical-outline"
        title={t('empty.moves.title')}
        description={t('empty.moves.description')}
      />
    ),
  };
  return (
    <ScreenList
      data={moves}
      keyExtractor={move => move.id}
      renderItem={({ item: move }) => <MoveRow key={move.id} move={move} />}
      ListHeaderComponent={
        <>
          <View style={styles.card}>
            <ItemCard item={item} />
          </View>
          {item.moveCount > 0 && (
            <SectionHeading isInList title={t('item.moves')} />
          )}
        </>
      }
      ListEmptyComponent={placeholders[status]}
      onEndReached={loadOlderMoves}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: GUTTER } });
