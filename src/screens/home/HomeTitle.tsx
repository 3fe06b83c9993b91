import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { HEADER_MAX_FONT_SCALE } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { useIsOnline } from '../../services/ConnectivityProvider';
import type { Colors } from '../../theme/colors';
import { RADIUS } from '../../theme/layout';
import { useStyles } from '../../theme/useStyles';

export function HomeTitle(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  return (
    <Row isExpanded gap={10}>
      <AppText role="heading" variant="wordmark" allowFontScaling={false}>
        {t('common:appName')}
      </AppText>
      {!isOnline && (
        <Row gap={4} style={styles.offlinePill}>
          <Icon name="cloud-offline-outline" size={14} color="textMuted" />
          <AppText
            variant="metadata"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            style={styles.offlineLabel}
          >
            {t('offline')}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    offlinePill: {
      flexShrink: 1,
      paddingVertical: 4,
      paddingHorizontal: 8,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.softFill,
    },
    offlineLabel: { flexShrink: 1 },
  });
}
