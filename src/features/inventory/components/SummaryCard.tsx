import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { useToday } from '../../../hooks/useToday';
import { unscaleAmount } from '../money';
import { listChartDays } from '../movement';
import type { InventorySummary } from '../summary';
import { useFormatMoney } from '../useFormatMoney';
import { MovementChart } from './MovementChart';

/** A longer amount does not fit a narrow phone at the metric size. */
const MAX_METRIC_LENGTH = 12;

export function SummaryCard({
  summary,
}: {
  summary: InventorySummary;
}): ReactNode {
  const { t } = useTranslation('inventory');
  const formatMoney = useFormatMoney();
  const today = useToday();
  const totalText = formatMoney(unscaleAmount(summary.totalValue));
  return (
    <Card>
      <View>
        <Row isWrapping style={styles.labelRow}>
          <AppText variant="caption" color="textMuted">
            {t('totalValue')}
          </AppText>
          {summary.lowStockCount > 0 && (
            <Badge
              tone="danger"
              label={t('badges.lowCount', { itemCount: summary.lowStockCount })}
            />
          )}
        </Row>
        <AppText
          variant={totalText.length > MAX_METRIC_LENGTH ? 'heading' : 'metric'}
        >
          {totalText}
        </AppText>
      </View>
      <MovementChart days={listChartDays(summary.movementByDate, today)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  labelRow: { justifyContent: 'space-between' },
});
