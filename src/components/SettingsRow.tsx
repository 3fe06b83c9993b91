import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface SettingsRowProps extends RowContentProps {
  valueText?: string;
  /** Omit it for a row that only shows information. */
  onPress?(): void;
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A row of a `SettingsGroup`. */
export function SettingsRow({
  valueText,
  onPress,
  ...contentProps
}: SettingsRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const content = (
    <RowContent {...contentProps}>
      {valueText ? (
        <AppText variant="supporting" color="textMuted" style={styles.value}>
          {valueText}
        </AppText>
      ) : null}
      {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </RowContent>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

/** A row of a `SettingsGroup` that is one large switch. */
export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...contentProps
}: SwitchRowProps): ReactNode {
  const { haptics } = useServices();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      aria-checked={isOn}
      accessibilityHint={contentProps.description}
      disabled={isDisabled}
      onPress={() => {
        haptics.triggerLightImpact();
        onChange(!isOn);
      }}
    >
      <RowContent {...contentProps}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

function RowContent({
  label,
  description,
  icon,
  isDestructive = false,
  children,
}: RowContentProps & { children: ReactNode }): ReactNode {
  const styles = useStyles(createStyles);
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Row gap={12} style={styles.row}>
      {icon && <Icon name={icon} color={color} />}
      <Column isExpanded>
        <AppText color={color}>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: { paddingVertical: 14, paddingHorizontal: 16 },
    value: { maxWidth: '40%' },
    track: {
      width: 46,
      padding: 4,
      alignItems: 'flex-start',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: {
      width: 20,
      height: 20,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.textMuted,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
  });
}
