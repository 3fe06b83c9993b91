import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { createFormResolver } from '../../../i18n/formResolver';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { useAppStore } from '../../../storage/StoresContext';
import { requireMembership } from '../../members';
import { createPostOutbox } from '../postOutbox';
import { topicFormSchema } from '../schemas';

export const NewTopicScreen = requireMembership(NewTopic);

function NewTopic(): ReactNode {
  const { t } = useTranslation('forum');
  const isOnline = useIsOnline();
  const addItem = useAppStore(createPostOutbox, state => state.addItem);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: createFormResolver(topicFormSchema),
    defaultValues: { title: '', body: '' },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const postAction = useAsyncAction(
    handleSubmit(async topic => {
      await addItem({ kind: 'topic', ...topic });
      closeScreen();
    }),
  );

  return (
    <ScrollScreen
      title={t('newTopic.title')}
      footer={
        <Button
          isExpanded
          label={t('newTopic.post')}
          // The button stays on screen during the closing transition.
          isBusy={postAction.isPending || formState.isSubmitSuccessful}
          onPress={postAction.run}
        />
      }
    >
      {!isOnline && (
        <Notice icon="cloud-offline-outline" message={t('newTopic.offline')} />
      )}
      <FormTextField
        autoFocus
        control={control}
        name="title"
        label={t('newTopic.titleField')}
        placeholder={t('newTopic.titlePlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('newTopic.bodyField')}
        hint={t('newTopic.bodyHint')}
        style={styles.body}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
