import BottomSheet from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { Colors } from '../theme/colors';
import { GUTTER, RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Overlay } from './OverlayProvider';
import { Row } from './Stack';
import { useToast } from './ToastProvider';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetTitleProps {
  title: string;
  onClose(): void;
}

interface SheetFrameProps extends SheetTitleProps {
  /** Fills the screen instead of fitting the content. */
  isFullHeight?: boolean;
  canSwipeToClose?: boolean;
  /** One of the bottom sheet library's scrollable components. */
  children: ReactNode;
}

/** The scrim, surface and handle shared by every sheet. Visible while it is mounted. */
export function SheetFrame({
  title,
  onClose,
  isFullHeight = false,
  canSwipeToClose = true,
  children,
}: SheetFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useScreenLayout().contentPadding;
  const isScreenFocused = useIsFocused();
  // A keyboard opened by the screen beneath would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // An earlier action's Undo would lie over the sheet's fields.
  const { hideToast } = useToast();
  useLayoutEffect(hideToast, [hideToast]);
  if (!isScreenFocused) {
    return null;
  }
  return (
    <Overlay>
      <ModalLayer label={title} onDismiss={onClose}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + GUTTER}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enablePanDownToClose={canSwipeToClose}
          keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: paddingHorizontal }}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </ModalLayer>
    </Overlay>
  );
}

export function SheetTitle({ title, onClose }: SheetTitleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.titleRow}>
      <AppText
        role="heading"
        variant="sheetTitle"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('close')}
        onPress={onClose}
      />
    </Row>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles(createStyles).background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles(createStyles).handle} />;
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    background: {
      borderTopStartRadius: RADIUS.sheet,
      borderTopEndRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: 10,
      marginBottom: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    titleRow: { marginStart: 4, marginEnd: -6 },
    title: { flex: 1 },
  });
}
