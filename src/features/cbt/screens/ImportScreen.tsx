import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SectionHeading } from '../../../components/SectionHeading';
import { TextField } from '../../../components/TextField';
import { useConfirmDiscard } from '../../../components/useConfirmDiscard';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { RouteProps } from '../../../navigation/routes';
import { useStores } from '../../../storage/StoresContext';
import { pickTextFile } from '../../../utils/textFiles';
import { ImportPreview } from '../components/ImportPreview';
import {
  applyImportPlan,
  createImportPlan,
  type ImportPlan,
} from '../importQuestions';

export function ImportScreen({
  route,
  navigation,
}: RouteProps<'CbtImport'>): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const stores = useStores();
  const confirmDiscard = useConfirmDiscard();
  const [file, setFile] = useState({ fileName: '', text: '' });
  const [text, setText] = useState('');
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const hasTypedText = text !== file.text;
  const closeScreen = useDiscardGuard(hasTypedText);

  const chooseFileAction = useAsyncAction(async () => {
    if (hasTypedText && !(await confirmDiscard())) {
      return;
    }
    const pickedFile = await pickTextFile(stores.services);
    if (pickedFile === null) {
      return;
    }
    const filePlan = createImportPlan(pickedFile.text, pickedFile.fileName);
    setPlan(filePlan);
    // The text of a test file would reveal an exam's answers.
    if (filePlan.source === 'aiken') {
      setFile(pickedFile);
      setText(pickedFile.text);
    }
  });

  const previewAction = useAsyncAction(async () =>
    setPlan(createImportPlan(text, file.fileName)),
  );

  async function handleImport(confirmedPlan: ImportPlan): Promise<void> {
    const testId = await applyImportPlan(
      stores,
      confirmedPlan,
      route.params.testId,
    );
    closeScreen();
    navigation.navigate('CbtTest', { testId });
  }

  if (plan) {
    return (
      <ImportPreview
        plan={plan}
        onImport={() => handleImport(plan)}
        onBack={() => setPlan(null)}
      />
    );
  }
  return (
    <ScrollScreen
      title={t('import.title')}
      footer={
        <>
          <Button
            isExpanded
            variant="secondary"
            label={t('common:chooseFile')}
            isBusy={chooseFileAction.isPending}
            onPress={chooseFileAction.run}
          />
          <Button
            isExpanded
            label={t('common:preview')}
            isDisabled={text.trim() === ''}
            onPress={previewAction.run}
          />
        </>
      }
    >
      <TextField
        multiline
        label={t('import.paste')}
        hint={t('import.hint')}
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Card>
        <SectionHeading title={t('import.exampleTitle')} />
        <AppText variant="supporting" color="textSecondary">
          {t('import.example')}
        </AppText>
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180 } });
