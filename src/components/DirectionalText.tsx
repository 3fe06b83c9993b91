import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LayoutDirection } from '../services/types';
import { AppText } from './AppText';
import { DirectionView } from './DirectionView';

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
    <DirectionView direction={direction} style={styles.container}>
      <AppText
        style={[{ writingDirection: direction }, style]}
        {...textProps}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
