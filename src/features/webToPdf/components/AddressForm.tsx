import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { NoConnectionNotice } from '../../../components/NoConnection';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column } from '../../../components/Stack';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { GUTTER } from '../../../theme/layout';
import { webAddressSchema } from '../../../utils/webAddress';
import { describeConversionError } from '../conversion/ConversionError';
import { pdfLayoutSchema } from '../conversion/snapshotProtocol';

export const addressFormSchema = z.object({
  address: webAddressSchema,
  layout: pdfLayoutSchema,
});
export type AddressFormValues = z.infer<typeof addressFormSchema>;

interface AddressFormProps {
  control: Control<AddressFormValues>;
  /** Null unless the last conversion failed. */
  conversionError: unknown;
  onFocusChange(isFocused: boolean): void;
  onSubmit(): void;
}

export function AddressForm({
  control,
  conversionError,
  onFocusChange,
  onSubmit,
}: AddressFormProps): ReactNode {
  const { t } = useTranslation('webToPdf');
  const isOnline = useIsOnline();
  return (
    <Column gap={12} style={styles.form}>
      {!isOnline && <NoConnectionNotice />}
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="address"
          label={t('form.address')}
          placeholder="example.com/article"
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          onSubmitEditing={isOnline ? () => onSubmit() : undefined}
        />
        {isOnline && <LayoutField control={control} />}

        {isOnline && conversionError !== null && (
          <Notice
            tone="danger"
            message={describeConversionError(conversionError)}
          />
        )}
        <Button
          label={t('form.submit')}
          isDisabled={!isOnline}
          onPress={onSubmit}
        />
      </Card>
    </Column>
  );
}

function LayoutField({
  control,
}: Pick<AddressFormProps, 'control'>): ReactNode {
  const { t } = useTranslation('webToPdf');
  const { field } = useController({ control, name: 'layout' });
  return (
    <Field
      isLabelHidden
      label={t('form.layout')}
      hint={t(`layouts.${field.value}.hint`)}
    >
      <SegmentedControl
        label={t('form.layout')}
        segments={pdfLayoutSchema.options.map(value => ({
          value,
          label: t(`layouts.${value}.label`),
        }))}
        selectedValue={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  form: { marginTop: 4, marginHorizontal: GUTTER },
  card: { gap: 12 },
});
