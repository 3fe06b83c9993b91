import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatNumber } from '../../../i18n/formatters';
import { openItem } from '../itemSearch';
import { joinDetails } from '../labels';
import { useFormatMoney } from '../useFormatMoney';
import { useItem } from '../useItem';
import { MOVE_ICONS } from './moveIcons';
import { StockBadge } from './StockBadge';

interface ItemRowProps {
  itemId: string;
  onStockOut(itemId: string): void;
}

export function ItemRow({ itemId, onStockOut }: ItemRowProps): ReactNode {
  const { t } = useTranslation('inventory');
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const item = useItem(itemId);
  if (item === undefined) {
    return null;
  }
  return (
    <ListRow
      hasChevron
      title={item.name}
      subtitle={joinDetails([item.sku, formatMoney(item.unitCost)])}
      endContent={
        <>
          <StockBadge item={item} />
          <View style={styles.quantity}>
            <AppText variant="bodyStrong">{formatNumber(item.qty)}</AppText>
            {item.unit !== '' && (
              <AppText
                variant="metadata"
                color="textMuted"
                numberOfLines={1}
                style={styles.unit}
              >
                {item.unit}
              </AppText>
            )}
          </View>
        </>
      }
      swipeActions={[
        {
          label: t('kinds.out'),
          icon: MOVE_ICONS.out,
          color: 'work',
          onPress: () => onStockOut(itemId),
        },
      ]}
      onPress={() => openItem(navigation, itemId)}
    />
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: 28, alignItems: 'flex-end' },
  unit: { maxWidth: 72 },
});
