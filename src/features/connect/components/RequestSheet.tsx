import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { describeError } from '../../../i18n/describeError';
import { createFormResolver } from '../../../i18n/formResolver';
import type { MemberSummary } from '../../members';
import { useCreateRequest } from '../queries/requests';
import { requestFormSchema } from '../schemas';

interface RequestSheetProps {
  instructor: MemberSummary;
  onClose(): void;
}

export function RequestSheet({
  instructor,
  onClose,
}: RequestSheetProps): ReactNode {
  const { t } = useTranslation(['connect', 'common']);
  const createRequest = useCreateRequest(instructor.id);
  const { showToast } = useToast();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: createFormResolver(requestFormSchema),
    defaultValues: { message: '' },
  });
  const failureMessage = formState.errors.root?.message;

  const sendAction = useAsyncAction(
    handleSubmit(async ({ message }) => {
      try {
        await createRequest(message);
        onClose();
        showToast(t('request.sent'));
      } catch (error) {
        setError('root', { message: describeError(error) });
      }
    }),
  );

  return (
    <Sheet
      title={t('request.to', { nickname: instructor.nickname })}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="message"
        label={t('request.messageField')}
        hint={t('request.messageHint')}
      />
      {failureMessage !== undefined && (
        <Notice tone="danger" message={failureMessage} />
      )}
      <Button
        label={t('common:send')}
        isBusy={sendAction.isPending}
        onPress={sendAction.run}
      />
    </Sheet>
  );
}
