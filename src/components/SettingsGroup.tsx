import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';
import { Column } from './Stack';

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows on one surface, separated by hairlines. */
export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): ReactNode {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap={8}>
      {title ? <SectionHeading title={title} /> : null}
      <Card style={styles.group}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separatedRow}>
            {row}
          </View>
        ))}
      </Card>
    </Column>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    group: {
      gap: 0,
      padding: 0,
      borderRadius: RADIUS.group,
      overflow: 'hidden',
    },
    separatedRow: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
  });
}
