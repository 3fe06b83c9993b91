import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutDirection } from '../services/types';
import { AppText } from './AppText';

interface DirectionalTextProps extends ComponentProps<typeof AppText> {
  direction: LayoutDirection;
}

/** Text that runs in `direction`, whatever the interface language. */
export function DirectionalText({
  direction,
  style,
  ...textProps
}: DirectionalTextProps): ReactNode {
  return (
    <View style={[styles.container, { direction }]}>
      <AppText
        style={[{ writingDirection: direction }, style]}
        {...textProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
