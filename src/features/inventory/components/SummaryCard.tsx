import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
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
      <View accessible>
        <AppText variant="caption" color="textMuted">
          {t('totalValue')}
        </AppText>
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
