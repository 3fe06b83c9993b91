import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import type { ToolTileDefinition } from '../../features/featureDefinition';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../services/ConnectivityProvider';
import type { Colors } from '../../theme/colors';
import { RADIUS } from '../../theme/layout';
import { useStyles } from '../../theme/useStyles';

/** An online tool is grey while offline but still opens, because its saved data is on the phone. */
export function ToolTile({ tile }: { tile: ToolTileDefinition }): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const isGreyedOut = !useIsOnline() && tile.needsConnection;
  const connectionLabel = t(isGreyedOut ? 'offline' : 'needsInternet');
  return (
    <Touchable
      accessibilityHint={tile.needsConnection ? connectionLabel : undefined}
      onPress={() => tile.openTool(navigation)}
      style={styles.tile}
    >
      <View>
        <IconTile
          size="large"
          icon={tile.icon}
          tone={isGreyedOut ? 'neutral' : tile.tone}
        />
        {tile.needsConnection && (
          <View style={styles.cloudBadge}>
            <Icon
              name={isGreyedOut ? 'cloud-offline-outline' : 'cloud-outline'}
              size={13}
              color="textMuted"
            />
          </View>
        )}
        {tile.Badge && (
          <View style={styles.featureBadge}>
            <tile.Badge />
          </View>
        )}
      </View>
      <AppText
        isCentered
        variant="tileLabel"
        color={isGreyedOut ? 'textMuted' : 'text'}
      >
        {tile.getLabel()}
      </AppText>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    tile: { alignItems: 'center', gap: 6 },
    cloudBadge: {
      position: 'absolute',
      top: -5,
      end: -7,
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: StyleSheet.hairlineWidth,
      borderRadius: RADIUS.pill,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    featureBadge: { position: 'absolute', top: -5, start: -7 },
  });
}
