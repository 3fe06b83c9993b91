import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/FormTextField';
import { RequestNotice } from '../../../components/RequestNotice';
import { Column } from '../../../components/Stack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormChanges } from '../../../hooks/useFormChanges';
import { createFormResolver } from '../../../i18n/formResolver';
import { i18n } from '../../../i18n/i18n';
import { classifyAddressInput } from '../ipAddress';
import type { IpLookup } from '../useIpLookup';

const lookupFormSchema = z.object({
  address: z.string().superRefine((text, context) => {
    const { kind } = classifyAddressInput(text);
    if (kind === 'invalid' || kind === 'leadingZero') {
      context.addIssue(i18n.t(`ipLookup:errors.${kind}`));
    }
  }),
});

export function LookupForm({ lookup }: { lookup: IpLookup }): ReactNode {
  const { t } = useTranslation('ipLookup');
  const form = useForm({
    resolver: createFormResolver(lookupFormSchema),
    defaultValues: { address: '' },
    // A half-typed address is invalid, so validating each keystroke would show an error too early.
    reValidateMode: 'onSubmit',
  });
  const submitAction = useAsyncAction(
    form.handleSubmit(
      ({ address }) => lookup.lookUpAddress(address),
      lookup.resetLookup,
    ),
  );

  // A result names its address, so it can stay. These messages describe the text being replaced.
  useFormChanges(form, () => {
    form.clearErrors();
    if (lookup.isPrivateAddress) {
      lookup.resetLookup();
    }
  });

  async function retryLookup(): Promise<void> {
    if (lookup.error || form.getValues('address') !== '') {
      await submitAction.run();
    }
  }

  return (
    <>
      <Card>
        <Column gap={12}>
          <FormTextField
            control={form.control}
            name="address"
            label={t('form.address')}
            hint={t('form.hint')}
            placeholder={t('form.placeholder')}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={() => submitAction.run()}
          />
          <Button
            label={t('form.submit')}
            isBusy={lookup.isPending}
            onPress={submitAction.run}
          />
        </Column>
      </Card>
      <RequestNotice error={lookup.error} onRetry={retryLookup} />
    </>
  );
}
