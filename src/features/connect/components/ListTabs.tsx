import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatNumber } from '../../../i18n/formatters';
import { GUTTER } from '../../../theme/layout';

interface ListTabsProps<Value> {
  /** A `count` above 0 follows the label. */
  tabs: { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

export function ListTabs<Value extends string>({
  tabs,
  ...controlProps
}: ListTabsProps<Value>): ReactNode {
  const { t } = useTranslation('connect');
  const segments = tabs.map(({ value, label, count }) => ({
    value,
    label: count ? `${label} · ${formatNumber(count)}` : label,
  }));
  return (
    <View style={styles.tabs}>
      <SegmentedControl
        label={t('tabs.label')}
        segments={segments}
        {...controlProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
