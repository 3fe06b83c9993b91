import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { FOOTER_CLEARANCE, GUTTER } from '../theme/layout';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
  children: ReactNode;
}

/** A form or short page. Children are 16 apart, and the focused field stays above the keyboard and footer. */
export function ScrollScreen({
  scrollRef,
  children,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  const { contentPadding } = useScreenLayout(GUTTER);
  return (
    <Screen {...screenProps} avoidsKeyboard={false}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: GUTTER } });
