import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { Touchable } from '../../../components/Touchable';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';
import type { ChoiceFieldProps } from './ChipField';

/** A row of pictured choices. */
export function ThumbnailPicker<Value extends string>({
  label,
  hint,
  options,
  selectedValue,
  onChange,
}: ChoiceFieldProps<Value, { thumbnail: ReactNode }>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                {option.thumbnail}
              </View>
              <AppText
                isCentered
                variant="tileLabel"
                color={isSelected ? 'text' : 'textMuted'}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    group: { flexDirection: 'row', gap: 4 },
    option: { flex: 1, maxWidth: 120, gap: 4 },
    ring: {
      padding: 3,
      borderWidth: 2,
      borderRadius: RADIUS.card,
      borderColor: 'transparent',
    },
    selectedRing: { borderColor: colors.text },
  });
}
