import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { ToolRequest } from '../../api/useToolRequest';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormChanges } from '../../hooks/useFormChanges';
import { createFormResolver } from '../../i18n/formResolver';
import { webAddressSchema } from '../../utils/webAddress';
import type { LinkUrls } from './schemas';
import { useShortenRequest } from './useShortenRequest';

const shortenFormSchema = z.object({ longUrl: webAddressSchema });
type ShortenFormValues = z.infer<typeof shortenFormSchema>;

export interface ShortenFormState {
  control: Control<ShortenFormValues>;
  request: ToolRequest<string, LinkUrls>;
  submitForm(): Promise<void>;
  /** Submits the form unless it is empty. */
  retrySubmit(): Promise<void>;
}

/** The field is emptied once its link exists, and editing it clears the last result or error. */
export function useShortenForm(): ShortenFormState {
  const request = useShortenRequest();
  const form = useForm<ShortenFormValues>({
    resolver: createFormResolver(shortenFormSchema),
    defaultValues: { longUrl: '' },
  });
  const submitForm = form.handleSubmit(({ longUrl }) => {
    Keyboard.dismiss();
    request.sendRequest(longUrl);
  });

  useDiscardGuard(form.formState.isDirty);
  useFormChanges(form, request.resetRequest);
  const { reset: resetForm } = form;
  useEffect(() => {
    if (request.result) {
      resetForm();
    }
  }, [request.result, resetForm]);

  return {
    control: form.control,
    request,
    submitForm: () => submitForm(),
    async retrySubmit() {
      if (form.getValues('longUrl') !== '') {
        await submitForm();
      }
    },
  };
}
