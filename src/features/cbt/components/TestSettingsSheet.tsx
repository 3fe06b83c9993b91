import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SwitchRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFormResolver } from '../../../i18n/formResolver';
import { i18n } from '../../../i18n/i18n';
import { parseDecimal } from '../../../utils/parseDecimal';
import {
  MAX_TIME_LIMIT_MIN,
  testSettingsSchema,
  type TestSettings,
} from '../schemas';

const SWITCH_NAMES = [
  'shufflesQuestions',
  'shufflesOptions',
  'isExamMode',
] as const;

const formSchema = testSettingsSchema.extend({
  timeLimitMin: z
    .string()
    .transform(text => parseDecimal(text) ?? NaN)
    .refine(
      minutes =>
        testSettingsSchema.shape.timeLimitMin.safeParse(minutes).success,
      {
        error: () =>
          i18n.t('cbt:settings.invalidTimeLimit', {
            limit: MAX_TIME_LIMIT_MIN,
          }),
      },
    ),
});

interface TestSettingsSheetProps {
  title: string;
  submitLabel: string;
  settings: TestSettings;
  onSubmit(settings: TestSettings): Promise<void>;
  onClose(): void;
}

export function TestSettingsSheet({
  title,
  submitLabel,
  settings,
  onSubmit,
  onClose,
}: TestSettingsSheetProps): ReactNode {
  const { t } = useTranslation('cbt');
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { ...settings, timeLimitMin: String(settings.timeLimitMin) },
  });
  const saveAction = useAsyncAction(
    handleSubmit(values => onSubmit(values).then(onClose)),
  );
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('settings.testTitle')}
        placeholder={t('settings.titlePlaceholder')}
        autoFocus={settings.title === ''}
      />
      <FormTextField
        control={control}
        name="timeLimitMin"
        label={t('settings.timeLimit')}
        inputMode="numeric"
      />
      <SettingsGroup>
        {SWITCH_NAMES.map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                label={t(`settings.${name}.label`)}
                description={t(`settings.${name}.description`)}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </SettingsGroup>
      <Button
        label={submitLabel}
        isBusy={saveAction.isPending}
        onPress={saveAction.run}
      />
    </Sheet>
  );
}
