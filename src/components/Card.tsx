import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?(): void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  const cardStyle = [useStyles(createStyles).card, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: {
      gap: 8,
      padding: 14,
      borderWidth: StyleSheet.hairlineWidth,
      borderRadius: RADIUS.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
}
