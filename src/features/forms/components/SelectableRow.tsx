import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { getControlStyle } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme/ThemeProvider';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface SelectableRowProps {
  role: keyof typeof ICONS;
  label: string;
  isChecked: boolean;
  hasError: boolean;
  endContent?: ReactNode;
  onPress(): void;
}

export function SelectableRow({
  role,
  label,
  isChecked,
  hasError,
  endContent,
  onPress,
}: SelectableRowProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        haptics.triggerLightImpact();
        onPress();
      }}
      style={[
        getControlStyle(colors, { hasError }),
        styles.row,
        isChecked && {
          borderColor: colors.work,
          backgroundColor: colors.workTint,
        },
      ]}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'work' : 'textMuted'}
      />
      <AppText style={styles.label}>{label}</AppText>
      {endContent}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1, paddingVertical: 10 },
});
