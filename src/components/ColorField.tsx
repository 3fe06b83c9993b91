import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { BRAND_COLORS, getTextColorOn } from '../theme/brandColors';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { hexColorSchema } from '../utils/hexColor';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';
import { TextPromptSheet } from './TextPromptSheet';
import { Touchable } from './Touchable';

const COLOR_NAMES = Object.keys(BRAND_COLORS) as (keyof typeof BRAND_COLORS)[];

interface ColorFieldProps {
  label: string;
  /** As `#rrggbb`. */
  value: string;
  onChange(value: string): Promise<void>;
}

/** Swatches of the brand colours, and one that asks for any other colour's code. */
export function ColorField({
  label,
  value,
  onChange,
}: ColorFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeAction = useAsyncAction(onChange);
  const isCustom = !Object.values(BRAND_COLORS).includes(value);
  return (
    <Field label={label}>
      <Row isWrapping gap={4} role="radiogroup" aria-label={label}>
        {COLOR_NAMES.map(name => (
          <Swatch
            key={name}
            label={t(`color.names.${name}`)}
            color={BRAND_COLORS[name]}
            isSelected={BRAND_COLORS[name] === value}
            onPress={() => changeAction.run(BRAND_COLORS[name])}
          />
        ))}
        <Swatch
          label={t('color.custom')}
          color={isCustom ? value : undefined}
          isSelected={isCustom}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <TextPromptSheet
          title={t('color.custom')}
          field={{
            label: t('color.code'),
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          schema={hexColorSchema}
          initialText={value}
          submitLabel={t('save')}
          onSubmit={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

interface SwatchProps {
  label: string;
  color: string | undefined;
  isSelected: boolean;
  onPress(): void;
}

function Swatch({ label, color, isSelected, onPress }: SwatchProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      {color === undefined ? (
        <View style={styles.swatch}>
          <Icon name="eyedrop-outline" size={20} />
        </View>
      ) : (
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {isSelected && (
            <View
              style={[styles.dot, { backgroundColor: getTextColorOn(color) }]}
            />
          )}
        </View>
      )}
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    ring: {
      padding: 3,
      borderWidth: 2,
      borderRadius: RADIUS.pill,
      borderColor: 'transparent',
    },
    selectedRing: { borderColor: colors.text },
    swatch: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.softFill,
    },
    dot: { width: 12, height: 12, borderRadius: RADIUS.pill },
  });
}
