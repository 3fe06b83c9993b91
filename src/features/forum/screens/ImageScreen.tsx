import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { RouteProps } from '../../../navigation/routes';
import { GUTTER } from '../../../theme/layout';
import { AttachmentImage } from '../components/AttachmentImage';

const ZOOM_FACTOR = 3;

/** A reply's whole image. Zoomed in, it scrolls in both directions. */
export function ImageScreen({ route }: RouteProps<'ForumImage'>): ReactNode {
  const { t } = useTranslation('forum');
  const { attachmentKey, aspectRatio } = route.params;
  const [isZoomed, setIsZoomed] = useState(false);
  const fittedWidth = useScreenLayout().contentWidth - 2 * GUTTER;
  const width = isZoomed ? fittedWidth * ZOOM_FACTOR : fittedWidth;
  return (
    <ScrollScreen
      title={t('image.title')}
      actions={[
        {
          icon: isZoomed ? 'contract-outline' : 'expand-outline',
          label: t(isZoomed ? 'image.zoomOut' : 'image.zoomIn'),
          onPress: () => setIsZoomed(!isZoomed),
        },
      ]}
    >
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <AttachmentImage
          attachmentKey={attachmentKey}
          width={width}
          height={width / aspectRatio}
        />
      </ScrollView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
