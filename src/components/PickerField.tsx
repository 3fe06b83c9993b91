import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Field, getControlStyle, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** The selection as the user reads it, or null when there is none. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  /** Adds a button that removes the selection. */
  onClear?(): void;
}

/** A field that shows a selection and opens its picker when pressed. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, error } = fieldProps;
  const text = valueText ?? placeholder ?? t('choose');
  return (
    <Field {...fieldProps}>
      <Row>
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={onPress}
          style={[
            getControlStyle(colors, { hasError: Boolean(error) }),
            styles.control,
          ]}
        >
          <AppText
            color={valueText === null ? 'textMuted' : 'text'}
            style={styles.text}
          >
            {text}
          </AppText>
          <Icon name={icon} size={18} color="textMuted" />
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('clearField', { label })}
            onPress={onClear}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, paddingVertical: 8 },
});
