import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { OptionRow } from '../../../components/OptionRow';
import { PickerField } from '../../../components/PickerField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column } from '../../../components/Stack';
import type { SiteProject } from '../../siteBuilder';
import type { AppFormValues } from '../appForm';
import { SOURCE_TYPES } from '../schemas';

interface SourceFieldProps {
  control: Control<AppFormValues>;
  sites: SiteProject[];
}

export function SourceField({ control, sites }: SourceFieldProps): ReactNode {
  const { t } = useTranslation('appBuilder');
  const { field } = useController({ control, name: 'sourceType' });
  return (
    <Field label={t('source.label')}>
      <SegmentedControl
        label={t('source.label')}
        segments={SOURCE_TYPES.map(value => ({
          value,
          label: t(`source.types.${value}`),
        }))}
        selectedValue={field.value}
        onChange={field.onChange}
      />
      {field.value === 'site' ? (
        <SiteField control={control} sites={sites} />
      ) : (
        <FormTextField
          isLabelHidden
          control={control}
          name="url"
          label={t('source.url')}
          placeholder="example.com"
          hint={t('source.urlHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Field>
  );
}

/** Expands in place, because it can itself be inside a sheet. */
function SiteField({ control, sites }: SourceFieldProps): ReactNode {
  const { t } = useTranslation('appBuilder');
  const { field, fieldState } = useController({ control, name: 'siteId' });
  const [isExpanded, setIsExpanded] = useState(false);

  if (sites.length === 0) {
    return (
      <Notice
        tone={fieldState.error ? 'danger' : 'neutral'}
        message={t('source.noSites')}
      />
    );
  }
  return isExpanded ? (
    <Column gap={6} role="radiogroup" aria-label={t('source.site')}>
      {sites.map(({ id, name }) => (
        <OptionRow
          key={id}
          label={name}
          isSelected={id === field.value}
          onPress={() => {
            field.onChange(id);
            setIsExpanded(false);
          }}
        />
      ))}
    </Column>
  ) : (
    <PickerField
      isLabelHidden
      label={t('source.site')}
      valueText={sites.find(({ id }) => id === field.value)?.name ?? null}
      hint={t('source.siteHint')}
      error={fieldState.error?.message}
      onPress={() => setIsExpanded(true)}
    />
  );
}
