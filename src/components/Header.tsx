import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { Colors } from '../theme/colors';
import {
  GUTTER,
  HEADER_HEIGHT,
  MIN_TARGET_SIZE,
  RADIUS,
} from '../theme/layout';
import { getFloatingSurface } from '../theme/shadows';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { EdgeFade } from './EdgeFade';
import { IconButton, type IconButtonProps } from './IconButton';

/** The header has a fixed height, so its text follows the system size only this far. */
export const HEADER_MAX_FONT_SCALE = 1.3;

export interface HeaderProps {
  /** A string is centred; any other node is aligned to the start. */
  title: ReactNode;
  /** Replaces the Back button. Null removes it. */
  startAction?: IconButtonProps | null;
  /** At most two, which share one capsule. */
  actions?: IconButtonProps[];
  /** Shown in a capsule at the end, such as a timer. */
  endContent?: ReactNode;
}

export function Header({
  title,
  startAction,
  actions = [],
  endContent,
}: HeaderProps): ReactNode {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useScreenLayout(GUTTER).contentPadding;
  return (
    <View style={[styles.header, { paddingTop: top, paddingHorizontal }]}>
      <EdgeFade edge="top" />
      <View style={styles.row}>
        {startAction !== null && (
          <Capsule>
            {startAction ? <IconButton {...startAction} /> : <BackButton />}
          </Capsule>
        )}
        {typeof title === 'string' ? (
          <View style={[styles.title, styles.centeredTitle]}>
            {actions.length > 1 && <View style={styles.titleOffset} />}
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              style={styles.titleText}
            >
              {title}
            </AppText>
          </View>
        ) : (
          <View style={styles.title}>{title}</View>
        )}
        {(actions.length > 0 || endContent !== undefined) && (
          <Capsule>
            {endContent}
            {actions.map(action => (
              <IconButton key={action.label} {...action} />
            ))}
          </Capsule>
        )}
        {actions.length === 0 && endContent === undefined && (
          <View style={styles.capsulePlaceholder} />
        )}
      </View>
    </View>
  );
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('back')}
      onPress={navigation.goBack}
    />
  );
}

function Capsule({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles(createStyles).capsule}>{children}</View>;
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
    row: {
      height: HEADER_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
    },
    title: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    centeredTitle: { justifyContent: 'center' },
    // Balances the second action, and shrinks before the title is truncated.
    titleOffset: { width: MIN_TARGET_SIZE, flexShrink: 1 },
    titleText: { maxWidth: '100%', flexShrink: 0 },
    capsule: {
      ...getFloatingSurface(colors),
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      padding: 2,
      borderRadius: RADIUS.pill,
    },
    capsulePlaceholder: { width: 48 },
  });
}
