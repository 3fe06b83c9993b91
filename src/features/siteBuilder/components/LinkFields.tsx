import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import type { BlockFormValues } from '../blockForm';
import { LINK_KINDS, type Page } from '../schemas';
import { ChipField } from './ChipField';

const INPUT_MODES = {
  whatsApp: 'tel',
  phone: 'tel',
  email: 'email',
  url: 'url',
} as const;

interface LinkFieldsProps {
  control: Control<BlockFormValues>;
  pages: Page[];
}

export function LinkFields({ control, pages }: LinkFieldsProps): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const kindField = useController({
    control,
    name: 'linkKind',
    rules: { deps: 'linkAddress' },
  }).field;
  const pageField = useController({ control, name: 'linkPageId' }).field;
  const selectedKind = kindField.value;
  return (
    <>
      <ChipField
        label={t('link.opens')}
        options={LINK_KINDS.map(kind => ({
          value: kind,
          label: t(`link.${kind}.label`),
        }))}
        selectedValue={selectedKind}
        onChange={kindField.onChange}
      />
      {selectedKind === 'page' ? (
        <ChipField
          label={t('link.page.field')}
          options={pages.map(({ id, title }) => ({ value: id, label: title }))}
          selectedValue={pageField.value}
          onChange={pageField.onChange}
        />
      ) : (
        <FormTextField
          control={control}
          name="linkAddress"
          label={t(`link.${selectedKind}.field`)}
          hint={
            selectedKind === 'whatsApp' ? t('link.whatsApp.invalid') : undefined
          }
          inputMode={INPUT_MODES[selectedKind]}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}
