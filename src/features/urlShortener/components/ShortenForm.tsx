import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/FormTextField';
import { RequestNotice } from '../../../components/RequestNotice';
import { Column } from '../../../components/Stack';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { GUTTER } from '../../../theme/layout';
import type { ShortenFormState } from '../useShortenForm';
import { ShortLinkCard } from './ShortLinkCard';

interface ShortenFormProps {
  form: ShortenFormState;
  onFocusChange(isFocused: boolean): void;
}

/** The address field, and beneath it the link that was just created. */
export function ShortenForm({
  form,
  onFocusChange,
}: ShortenFormProps): ReactNode {
  const { t } = useTranslation('urlShortener');
  const isOnline = useIsOnline();
  const { result, error, isPending } = form.request;
  return (
    <Column gap={12} style={styles.container}>
      <Card style={styles.card}>
        <FormTextField
          control={form.control}
          name="longUrl"
          label={t('form.longUrl')}
          placeholder={t('form.placeholder')}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          onSubmitEditing={form.submitForm}
        />
        <Button
          label={t('form.submit')}
          isDisabled={!isOnline}
          isBusy={isPending}
          onPress={form.submitForm}
        />
      </Card>
      <RequestNotice error={error} onRetry={form.retrySubmit} />
      {result && <ShortLinkCard {...result} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 4, marginHorizontal: GUTTER },
  card: { gap: 12 },
});
