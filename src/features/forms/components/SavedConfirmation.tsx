import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useResponseCount } from '../hooks/useRecords';
import type { Form } from '../schemas';

interface SavedConfirmationProps {
  form: Form;
  onFillAnother(): void;
}

export function SavedConfirmation({
  form,
  onFillAnother,
}: SavedConfirmationProps): ReactNode {
  const { t } = useTranslation('forms');
  const navigation = useAppNavigation();
  const responseCount = useResponseCount(form.id);
  return (
    <ScrollScreen
      title={form.title}
      footer={
        <Button
          isExpanded
          icon="add"
          label={t('fill.fillAnother')}
          onPress={onFillAnother}
        />
      }
    >
      <Card style={styles.card}>
        <IconTile icon="checkmark" tone="success" size="large" />
        <AppText isCentered role="heading" variant="heading">
          {t('fill.saved')}
        </AppText>
        <AppText isCentered variant="label" color="textSecondary">
          {t('fill.total', { total: responseCount })}
        </AppText>
      </Card>
      <SettingsGroup>
        <SettingsRow
          icon="file-tray-full-outline"
          label={t('responses.title')}
          onPress={() => navigation.popTo('FormResponses', { formId: form.id })}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 24 },
});
