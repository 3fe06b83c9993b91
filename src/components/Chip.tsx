import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, RADIUS } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Makes the chip a radio button. Omit it for an action. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const backgroundColor = isSelected ? colors.primary : colors.softFill;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap={4} style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** Chips that scroll sideways, through the gutters of the parent. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 4, maxWidth: 280 },
  chip: {
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: 8, paddingHorizontal: GUTTER },
});
