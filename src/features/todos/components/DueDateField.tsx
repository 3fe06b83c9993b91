import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { Column, Row } from '../../../components/Stack';
import { getCalendarDate } from '../../../utils/calendarDate';

const SHORTCUTS = [
  { labelKey: 'common:days.today', dayCount: 0 },
  { labelKey: 'common:days.tomorrow', dayCount: 1 },
  { labelKey: 'inOneWeek', dayCount: 7 },
] as const;

interface DueDateFieldProps {
  value: string | null;
  onChange(value: string | null): void;
}

export function DueDateField({
  value,
  onChange,
}: DueDateFieldProps): ReactNode {
  const { t } = useTranslation(['todos', 'common']);
  return (
    <Column gap={4}>
      <DateField label={t('fields.due')} value={value} onChange={onChange} />
      <Row isWrapping role="radiogroup" style={styles.shortcuts}>
        {SHORTCUTS.map(({ labelKey, dayCount }) => {
          const date = getCalendarDate(addDays(new Date(), dayCount));
          return (
            <Chip
              key={labelKey}
              label={t(labelKey)}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ shortcuts: { columnGap: 8 } });
