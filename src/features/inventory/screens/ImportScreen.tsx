import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { TextField } from '../../../components/TextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { describeError } from '../../../i18n/describeError';
import type { RouteProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { pickTextFile } from '../../../utils/textFiles';
import { ExampleTable } from '../components/ExampleTable';
import { parseItemTable } from '../import/itemTable';

export function ImportScreen({
  navigation,
}: RouteProps<'InventoryImport'>): ReactNode {
  const { t } = useTranslation(['inventory', 'common']);
  const services = useServices();
  const isFocused = useIsFocused();
  const [pastedText, setPastedText] = useState('');
  const [errors, setErrors] = useState<{ file?: string; pastedText?: string }>(
    {},
  );
  const hasPastedText = pastedText.trim() !== '';
  useDiscardGuard(isFocused && hasPastedText);

  const previewAction = useAsyncAction(async (source: keyof typeof errors) => {
    setErrors({});
    try {
      const text =
        source === 'file' ? (await pickTextFile(services))?.text : pastedText;
      if (text !== undefined) {
        navigation.navigate('InventoryImportPreview', {
          table: parseItemTable(text),
        });
      }
    } catch (error) {
      setErrors({ [source]: describeError(error) });
    }
  });

  return (
    <ScrollScreen
      title={t('import.title')}
      footer={
        <>
          <Button
            isExpanded
            variant={hasPastedText ? 'secondary' : 'primary'}
            label={t('common:chooseFile')}
            isBusy={previewAction.isPending}
            onPress={() => previewAction.run('file')}
          />
          {hasPastedText && (
            <Button
              isExpanded
              label={t('common:preview')}
              onPress={() => previewAction.run('pastedText')}
            />
          )}
        </>
      }
    >
      {errors.file && <Notice tone="danger" message={errors.file} />}
      <AppText color="textSecondary">{t('import.introduction')}</AppText>
      <ExampleTable />
      <AppText variant="caption" color="textMuted">
        {t('import.columnHelp')}
      </AppText>
      <TextField
        multiline
        label={t('import.pasteLabel')}
        placeholder={t('import.pastePlaceholder')}
        error={errors.pastedText}
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        onChangeText={setPastedText}
      />
    </ScrollScreen>
  );
}
