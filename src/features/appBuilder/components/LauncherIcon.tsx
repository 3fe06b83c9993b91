import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StoredImage } from '../../../components/StoredImage';
import { getTextColorOn } from '../../../theme/brandColors';
import { DEFAULT_ICON } from '../launcherIcon';
import type { AppProject } from '../schemas';

const RADIUS_FRACTIONS = { circle: 0.5, squircle: 0.3, square: 0.12 };

interface LauncherIconProps {
  app: AppProject;
  size: number;
  /** Each launcher crops an adaptive icon to its own shape. */
  shape?: keyof typeof RADIUS_FRACTIONS;
}

export function LauncherIcon({
  app,
  size,
  shape = 'squircle',
}: LauncherIconProps): ReactNode {
  const dimensions = { width: size, height: size };
  const borderRadius = size * RADIUS_FRACTIONS[shape];
  return (
    <View
      aria-hidden
      style={[
        styles.mask,
        dimensions,
        { borderRadius, backgroundColor: app.colour },
      ]}
    >
      {app.iconUri ? (
        <StoredImage fileName={app.iconUri} style={dimensions} />
      ) : (
        <Svg
          viewBox={`0 0 ${DEFAULT_ICON.size} ${DEFAULT_ICON.size}`}
          {...dimensions}
        >
          <Path
            d={DEFAULT_ICON.pathData}
            fill="none"
            stroke={getTextColorOn(app.colour)}
            strokeLinejoin="round"
            strokeWidth={DEFAULT_ICON.strokeWidth}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mask: { overflow: 'hidden' } });
