import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { Colors } from '../../../theme/colors';
import { GUTTER, RADIUS } from '../../../theme/layout';
import { getFloatingSurface } from '../../../theme/shadows';
import { useStyles } from '../../../theme/useStyles';
import { GoToPageSheet } from './GoToPageSheet';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
const ZOOM_STEP = 0.5;

interface ViewerControlsProps {
  pageNumber: number;
  pageCount: number;
  zoom: number;
  onPageRequest(pageNumber: number): void;
  onZoomChange(zoom: number): void;
}

export function ViewerControls({
  pageNumber,
  pageCount,
  zoom,
  onPageRequest,
  onZoomChange,
}: ViewerControlsProps): ReactNode {
  const { t } = useTranslation('webToPdf');
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const { paddingHorizontal } = useScreenLayout(GUTTER).contentPadding;
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return (
    <Row
      gap={10}
      style={[styles.bar, { paddingHorizontal, marginBottom: bottom }]}
    >
      <Touchable
        accessibilityHint={t('goToPage.title')}
        style={[styles.capsule, styles.pageButton]}
        onPress={() => setIsPromptOpen(true)}
      >
        <AppText variant="labelStrong" style={styles.pageLabel}>
          {t('viewer.position', { pageNumber, pageCount })}
        </AppText>
        <Icon name="chevron-expand-outline" size={16} color="textMuted" />
      </Touchable>
      <Row style={styles.capsule}>
        <IconButton
          icon="remove"
          label={t('viewer.zoomOut')}
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => onZoomChange(zoom - ZOOM_STEP)}
        />
        <IconButton
          icon="add"
          label={t('viewer.zoomIn')}
          isDisabled={zoom >= MAX_ZOOM}
          onPress={() => onZoomChange(zoom + ZOOM_STEP)}
        />
      </Row>
      {isPromptOpen && (
        <GoToPageSheet
          pageCount={pageCount}
          onSubmit={onPageRequest}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </Row>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    bar: { justifyContent: 'space-between', paddingVertical: 10 },
    capsule: {
      ...getFloatingSurface(colors),
      minHeight: 48,
      paddingHorizontal: 2,
      borderRadius: RADIUS.pill,
    },
    pageButton: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 18,
    },
    pageLabel: { flexShrink: 1 },
  });
}
