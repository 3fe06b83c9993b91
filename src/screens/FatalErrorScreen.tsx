import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Column } from '../components/Stack';
import { NewerSchemaVersionError } from '../storage/errors';
import { useTheme } from '../theme/ThemeProvider';

export function FatalErrorScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column isExpanded style={{ backgroundColor: colors.background }}>
      {error instanceof NewerSchemaVersionError ? (
        <EmptyState
          icon="arrow-up-circle-outline"
          title={t('newerData.title')}
          description={t('newerData.description')}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('fatalError.title')}
          description={t('fatalError.description')}
          action={{
            label: t('fatalError.restart'),
            onPress: resetErrorBoundary,
          }}
        />
      )}
    </Column>
  );
}
