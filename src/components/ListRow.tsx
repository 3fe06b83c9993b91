import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import type { Colors } from '../theme/colors';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import {
  getAccessibilityActionProps,
  SwipeRow,
  type SwipeAction,
} from './SwipeRow';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleStyle?: StyleProp<TextStyle>;
  /** A string, or `Text` spans. */
  subtitle?: ReactNode;
  /** A further line under `subtitle`, never truncated. */
  detail?: string;
  /** Content inside the pressable area, such as an `IconTile` or a `Badge`. */
  startContent?: ReactNode;
  endContent?: ReactNode;
  /** Controls of their own, 44 wide, beside the pressable area. */
  startControl?: ReactNode;
  endControl?: ReactNode;
  hasChevron?: boolean;
  /** In a recycling list, give the row the record's ID as `key`, so that no other record inherits an open swipe. */
  swipeActions?: SwipeAction[];
  onPress?(): void;
}

export function ListRow({
  title,
  titleStyle,
  subtitle,
  detail,
  startContent,
  endContent,
  startControl,
  endControl,
  hasChevron = false,
  swipeActions,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const contentProps = {
    ...(swipeActions && getAccessibilityActionProps(swipeActions)),
    style: styles.content,
    children: (
      <>
        {startContent}
        <Column isExpanded>
          <AppText numberOfLines={2} style={titleStyle}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
          {detail ? (
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          ) : null}
        </Column>
        {endContent}
        {hasChevron && (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </>
    ),
  };
  const row = (
    <Row style={styles.row}>
      {startControl ? (
        <View style={styles.startControl}>{startControl}</View>
      ) : null}
      {onPress ? (
        <Touchable onPress={() => onPress()} {...contentProps} />
      ) : (
        <View accessible {...contentProps} />
      )}
      {endControl ? <View style={styles.endControl}>{endControl}</View> : null}
    </Row>
  );
  return swipeActions ? <SwipeRow actions={swipeActions}>{row}</SwipeRow> : row;
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      paddingHorizontal: 18,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    content: {
      flex: 1,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 12,
    },
    startControl: { marginStart: -10, marginEnd: 2 },
    endControl: { marginStart: 2, marginEnd: -10 },
  });
}
