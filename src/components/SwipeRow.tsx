import { useState, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View, type ViewProps } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useLayoutDirection } from '../i18n/useLayoutDirection';
import { useServices } from '../services/ServicesContext';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { CONTROL_MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onPress(): void;
}

interface SwipeRowProps {
  actions: SwipeAction[];
  children: ReactNode;
}

/** Reveals `actions` at the end of a row that is swiped. */
export function SwipeRow({ actions, children }: SwipeRowProps): ReactNode {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const direction = useLayoutDirection();
  const [isOpen, setIsOpen] = useState(false);

  function renderActions(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ): ReactNode {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label, icon, color, onPress }) => (
          <Touchable
            key={label}
            tabIndex={isOpen ? 0 : -1}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[color] }]}
          >
            <Icon name={icon} size={20} color="onPrimary" />
            <AppText
              variant="badge"
              color="onPrimary"
              isCentered
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              numberOfLines={2}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={direction === 'rtl' ? renderActions : undefined}
      renderRightActions={direction === 'ltr' ? renderActions : undefined}
      // Swipeable assumes the direction that I18nManager had at launch.
      containerStyle={{ direction: I18nManager.isRTL ? 'rtl' : 'ltr' }}
      childrenContainerStyle={{ direction }}
      onSwipeableWillOpen={() => {
        haptics.triggerLightImpact();
        setIsOpen(true);
      }}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </Swipeable>
  );
}

/** Returns the props that offer `actions` to a screen reader, which cannot swipe or drag. */
export function getAccessibilityActionProps(
  actions: { label: string; onPress(): void }[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: 70, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
