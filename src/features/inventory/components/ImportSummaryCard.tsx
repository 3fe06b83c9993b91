import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { formatNumber } from '../../../i18n/formatters';
import type { ImportPlan } from '../import/importPlan';
import type { ItemTable } from '../import/itemTable';
import { joinDetails } from '../labels';

const OUTCOMES = ['added', 'updated', 'rejected'] as const;

interface ImportSummaryCardProps {
  table: ItemTable;
  plan: ImportPlan;
}

export function ImportSummaryCard({
  table: { header, columns },
  plan,
}: ImportSummaryCardProps): ReactNode {
  const { t } = useTranslation('inventory');
  const renamedColumns = columns
    .map(({ name, field }) => ({ name, field: t(`fields.${field}`) }))
    .filter(({ name, field }) => name.toLowerCase() !== field.toLowerCase());
  const ignoredNames = header.cells.filter(
    (name, index) =>
      name !== '' && !columns.some(column => column.index === index),
  );
  const remarks = [
    plan.unchangedCount > 0 &&
      t('import.unchanged', { rowCount: plan.unchangedCount }),
    ...renamedColumns.map(column => t('import.renamedColumn', column)),
    ignoredNames.length > 0 &&
      t('import.ignoredColumns', { names: joinDetails(ignoredNames) }),
  ].filter(Boolean);
  return (
    <Card>
      <Row gap={8}>
        {OUTCOMES.map(outcome => (
          <Column key={outcome} accessible isExpanded>
            <AppText
              variant="heading"
              color={
                outcome === 'rejected' && plan.rejected.length > 0
                  ? 'danger'
                  : 'text'
              }
            >
              {formatNumber(plan[outcome].length)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`import.outcomes.${outcome}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      {remarks.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {remarks.join('\n')}
        </AppText>
      )}
    </Card>
  );
}
