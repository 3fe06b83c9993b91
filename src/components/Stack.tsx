import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  isExpanded?: boolean;
}

/** Lays out its children vertically, `gap` apart. */
export function Column({
  gap,
  isExpanded = false,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      style={[{ gap }, isExpanded && styles.expanded, style]}
      {...viewProps}
    />
  );
}

/** Lays out its children horizontally, `gap` apart and vertically centred. */
export function Row({
  isWrapping = false,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
