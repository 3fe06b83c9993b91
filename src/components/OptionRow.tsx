import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

export interface Option {
  label: string;
  description?: string;
  icon?: IconName;
  /** Makes the row a radio button. Omit it for an action. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  icon,
  isSelected,
  isDestructive = false,
  isDisabled,
  onPress,
}: Option): ReactNode {
  const styles = useStyles(createStyles);
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Column isExpanded>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={color}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </Column>
      {isSelected && <Icon name="checkmark" size={20} />}
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 14,
      paddingHorizontal: 16,
      borderRadius: RADIUS.card,
      backgroundColor: colors.softFill,
    },
  });
}
