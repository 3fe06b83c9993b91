import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { formatNumber } from '../../../i18n/formatters';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import { calculateStockValue, unscaleAmount } from '../money';
import type { InventoryItem } from '../schemas';
import { useFormatMoney } from '../useFormatMoney';
import { StockBadge } from './StockBadge';

/** The screen's header can truncate a longer name, so the card repeats it. */
const MAX_HEADER_TITLE_LENGTH = 14;

export function ItemCard({ item }: { item: InventoryItem }): ReactNode {
  const { t } = useTranslation('inventory');
  const styles = useStyles(createStyles);
  const formatMoney = useFormatMoney();
  const details = [
    { label: t('fields.unitCost'), text: formatMoney(item.unitCost) },
    {
      label: t('item.stockValue'),
      text: formatMoney(unscaleAmount(calculateStockValue(item))),
    },
    { label: t('fields.reorderLevel'), text: formatNumber(item.reorderLevel) },
    { label: t('fields.sku'), text: item.sku },
  ];
  return (
    <Card>
      {item.name.length > MAX_HEADER_TITLE_LENGTH && (
        <AppText variant="bodyStrong">{item.name}</AppText>
      )}
      <View accessible>
        <Row style={styles.labelRow}>
          <AppText variant="caption" color="textMuted">
            {t('item.inStock')}
          </AppText>
          <StockBadge item={item} />
        </Row>
        <Row isWrapping style={styles.quantityRow}>
          <AppText testID="item-quantity" variant="metric">
            {formatNumber(item.qty)}
          </AppText>
          <AppText color="textMuted">{item.unit}</AppText>
        </Row>
      </View>
      <View style={styles.details}>
        {details.map(({ label, text }) => (
          <View key={label} accessible style={styles.detail}>
            <AppText variant="metadata" color="textMuted">
              {label}
            </AppText>
            <AppText variant="subheading">{text}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    labelRow: { justifyContent: 'space-between' },
    quantityRow: { alignItems: 'baseline', columnGap: 8 },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: 10,
      paddingTop: 12,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    detail: { width: '50%', paddingEnd: 8 },
  });
}
