import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { formatNumber } from '../../../i18n/formatters';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import type { PlannedRow } from '../import/importPlan';
import type { ItemField } from '../inputSchemas';
import type { ItemDraft } from '../itemDrafts';
import { joinDetails } from '../labels';
import { useFormatMoney } from '../useFormatMoney';

/** Unlike a `ListRow`, it never truncates its description, which is what the user approves. */
export function ImportRow({ row }: { row: PlannedRow }): ReactNode {
  const { t } = useTranslation('inventory');
  const styles = useStyles(createStyles);
  const formatMoney = useFormatMoney();
  const { name, sku } = row.outcome === 'rejected' ? row.values : row.draft;

  function formatField(values: ItemDraft, field: ItemField): string {
    const value = values[field];
    if (typeof value !== 'number') {
      return value || '—';
    }
    return field === 'unitCost' ? formatMoney(value) : formatNumber(value);
  }

  function describeRow(): string {
    switch (row.outcome) {
      case 'rejected':
        return row.error;
      case 'added':
        return joinDetails([
          row.draft.sku,
          formatMoney(row.draft.unitCost),
          t('inStockCount', { qty: row.draft.qty }),
        ]);
      case 'updated':
        return row.changedFields
          .map(field =>
            t('import.fieldChange', {
              field: t(`fields.${field}`),
              before: formatField(row.item, field),
              after: formatField(row.draft, field),
            }),
          )
          .join('\n');
    }
  }

  return (
    <Row accessible gap={12} style={styles.row}>
      <Column isExpanded>
        <AppText numberOfLines={2}>{name ?? sku ?? '—'}</AppText>
        <AppText
          variant="caption"
          color={row.outcome === 'rejected' ? 'danger' : 'textMuted'}
        >
          {describeRow()}
        </AppText>
      </Column>
      <AppText variant="metadata" color="textMuted">
        {t('import.rowNumber', { rowNumber: row.rowNumber })}
      </AppText>
    </Row>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      paddingVertical: 12,
      paddingHorizontal: 18,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
  });
}
