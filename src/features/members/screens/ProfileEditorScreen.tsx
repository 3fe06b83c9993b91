import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../api/apiErrors';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { describeError } from '../../../i18n/describeError';
import { createFormResolver } from '../../../i18n/formResolver';
import type { RouteProps } from '../../../navigation/routes';
import { getNicknameError, profileFormSchema } from '../profileForm';
import { useUpdateProfile } from '../queries/members';
import { requireMembership, useMember } from '../requireMembership';
import { ROLES } from '../schemas';

export const ProfileEditorScreen = requireMembership(ProfileEditor);

function ProfileEditor({ route }: RouteProps<'MemberEditor'>): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { nickname, role, subjects, bio } = useMember();
  const saveProfile = useUpdateProfile();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: createFormResolver(profileFormSchema),
    defaultValues: {
      nickname,
      role: route.params?.role ?? role,
      subjects: subjects.join(', '),
      bio,
    },
  });
  const isInstructor = useWatch({ control, name: 'role' }) === 'instructor';
  const closeScreen = useDiscardGuard(formState.isDirty);

  function showRefusal(error: unknown): void {
    if (isRefusal(error, 'role_in_use')) {
      setError('role', { message: describeError(error) });
    } else {
      setError('nickname', getNicknameError(error));
    }
  }
  const saveAction = useAsyncAction(
    handleSubmit(profile =>
      saveProfile(profile).then(closeScreen, showRefusal),
    ),
  );

  return (
    <ScrollScreen
      title={t('account.edit')}
      footer={
        <Button
          isExpanded
          label={t('common:save')}
          isBusy={saveAction.isPending}
          onPress={saveAction.run}
        />
      }
    >
      <FormTextField
        control={control}
        name="nickname"
        label={t('fields.nickname')}
        hint={t('fields.nicknameHint')}
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="role"
        render={({ field, fieldState }) => (
          <Field label={t('fields.role')} error={fieldState.error?.message}>
            <SegmentedControl
              label={t('fields.role')}
              segments={ROLES.map(value => ({
                value,
                label: t(`roles.${value}`),
              }))}
              selectedValue={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {isInstructor && (
        <FormTextField
          control={control}
          name="subjects"
          label={t('fields.subjects')}
          hint={t('fields.subjectsHint')}
          placeholder={t('fields.subjectsPlaceholder')}
          autoCapitalize="words"
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="bio"
        label={t('fields.bio')}
        hint={t('fields.bioHint')}
      />
    </ScrollScreen>
  );
}
