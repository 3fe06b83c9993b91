import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { useServices } from '../../../services/ServicesContext';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';

interface AttachmentImageProps {
  attachmentKey: string;
  width: number;
  height: number;
}

/** A reply's image from the server. One that fails to load is tried again when the connection changes. */
export function AttachmentImage(props: AttachmentImageProps): ReactNode {
  const { t } = useTranslation('forum');
  const { api } = useServices();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const { attachmentKey, ...size } = props;
  const recordFailure = useCallback(() => setHasFailed(true), []);
  useEffect(() => setHasFailed(false), [isOnline]);

  if (hasFailed) {
    return (
      <Column gap={4} style={[styles.image, styles.placeholder, size]}>
        <Icon name="image-outline" color="textMuted" />
        <AppText isCentered variant="caption" color="textMuted">
          {t('image.failed')}
        </AppText>
      </Column>
    );
  }
  return (
    <Image
      accessible
      aria-label={t('image.label')}
      source={{ uri: `${api.baseUrl}/attachments/${attachmentKey}` }}
      onError={recordFailure}
      style={[styles.image, size]}
    />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    image: { borderRadius: RADIUS.card, backgroundColor: colors.softFill },
    placeholder: { alignItems: 'center', justifyContent: 'center' },
  });
}
