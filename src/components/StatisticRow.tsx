import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface StatisticRowProps {
  statistics: { label: string; value: string }[];
}

/** A few figures side by side, each above its label. They wrap when they do not fit. */
export function StatisticRow({ statistics }: StatisticRowProps): ReactNode {
  return (
    <Row isWrapping gap={8}>
      {statistics.map(({ label, value }) => (
        <Column accessible key={label} style={styles.statistic}>
          <AppText isCentered variant="bodyStrong">
            {value}
          </AppText>
          <AppText isCentered variant="metadata" color="textMuted">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, minWidth: '28%' },
});
