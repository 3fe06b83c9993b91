import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { IconTile } from '../../../components/IconTile';
import { NoConnectionNotice } from '../../../components/NoConnection';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Column, Row } from '../../../components/Stack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFormResolver } from '../../../i18n/formResolver';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { useStores } from '../../../storage/StoresContext';
import { CommunityRules } from '../components/CommunityRules';
import { registerMember } from '../membership';
import { getNicknameError, joinFormSchema } from '../profileForm';

interface JoinScreenProps {
  /** Whether the server no longer knows this phone's earlier membership. */
  isUnrecognized: boolean;
}

export function JoinScreen({ isUnrecognized }: JoinScreenProps): ReactNode {
  const { t } = useTranslation('members');
  const stores = useStores();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({
    resolver: createFormResolver(joinFormSchema),
    defaultValues: { nickname: '' },
  });
  const joinAction = useAsyncAction(
    handleSubmit(({ nickname }) =>
      registerMember(stores, nickname).catch(error =>
        setError('nickname', getNicknameError(error)),
      ),
    ),
  );

  return (
    <ScrollScreen
      title={t('title')}
      footer={
        <Button
          isExpanded
          label={t('join.action')}
          isBusy={joinAction.isPending}
          onPress={joinAction.run}
        />
      }
    >
      {!isOnline && <NoConnectionNotice />}
      {isUnrecognized && <Notice tone="web" message={t('join.unrecognized')} />}
      <Row gap={14}>
        <IconTile size="large" icon="people-outline" tone="community" />
        <Column isExpanded gap={2}>
          <AppText role="heading" variant="heading">
            {t('join.title')}
          </AppText>
          <AppText variant="supporting" color="textMuted">
            {t('join.description')}
          </AppText>
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="nickname"
        label={t('fields.nickname')}
        hint={t('fields.nicknameHint')}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <CommunityRules />
    </ScrollScreen>
  );
}
