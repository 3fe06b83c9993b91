import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { Colors } from '../theme/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/layout';
import { CONTROL_MAX_FONT_SCALE } from '../theme/typography';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { haptics } = useServices();
  const styles = useStyles(createStyles);

  function selectValue(value: Value): void {
    haptics.triggerLightImpact();
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(segment.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.thumb} />}
            <AppText
              isCentered
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              variant="labelStrong"
              color={isSelected ? 'background' : 'text'}
              numberOfLines={2}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles(colors: Colors) {
  const pill = {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.pill,
  } as const;
  return StyleSheet.create({
    group: { flexDirection: 'row' },
    track: { ...pill, marginVertical: 2, backgroundColor: colors.softFill },
    thumb: {
      ...pill,
      marginVertical: 4,
      marginHorizontal: 2,
      backgroundColor: colors.text,
    },
    segment: {
      flex: 1,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      padding: 8,
    },
  });
}
