import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../../theme/layout';
import { ScreenList } from '../../../components/ScreenList';
import { Column } from '../../../components/Stack';

const CARD_GAP = 12;

interface CardListProps<Item> {
  data: Item[];
  renderItem: ListRenderItem<Item>;
  header: ReactNode;
}

/** A `ScreenList` of cards, evenly spaced beneath `header`. */
export function CardList<Item>({
  header,
  ...listProps
}: CardListProps<Item>): ReactNode {
  return (
    <ScreenList
      gutter={GUTTER}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <Column gap={CARD_GAP} style={styles.gap}>
          {header}
        </Column>
      }
      {...listProps}
    />
  );
}

function CardSeparator(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { paddingBottom: CARD_GAP } });
