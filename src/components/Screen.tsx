import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { LoadState } from '../storage/StoresContext';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { LoadFailedState } from './LoadFailedState';
import { SkeletonRows } from './SkeletonRows';

export interface ScreenProps extends HeaderProps {
  /** Controls that float at the bottom, in a row aligned to the end. */
  footer?: ReactNode;
  /** Until it is ready, a skeleton or an error with Retry replaces the content and footer. */
  loadState?: LoadState;
}

interface ScreenContentProps {
  /** Shrinks the content to the space above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The frame of every screen. `children` extend under the header and footer: see `useScreenLayout`. */
export function Screen({
  footer,
  loadState,
  avoidsKeyboard = true,
  children,
  ...headerProps
}: ScreenProps & ScreenContentProps): ReactNode {
  const { contentPadding } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <Header {...headerProps} />
      {loadState && loadState.status !== 'ready' ? (
        <View style={[styles.fill, contentPadding]}>
          {loadState.status === 'loading' ? (
            <SkeletonRows />
          ) : (
            <LoadFailedState onRetry={loadState.retry} />
          )}
        </View>
      ) : (
        <>
          <KeyboardAvoidingView
            enabled={avoidsKeyboard}
            behavior="padding"
            // The keyboard covers the bottom inset, which `contentPadding` already includes.
            keyboardVerticalOffset={-bottom}
            style={styles.fill}
          >
            {children}
          </KeyboardAvoidingView>
          {footer ? <Footer>{footer}</Footer> : null}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
