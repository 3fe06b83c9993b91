import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Column, Row } from '../../../components/Stack';
import { useBackButton } from '../../../hooks/useBackButton';
import { useTheme } from '../../../theme/ThemeProvider';
import { CONVERSION_STAGES } from '../conversion/createPdf';
import { getSiteName } from '../siteName';
import type { ConversionProgress } from '../useConversion';

interface ConversionProgressViewProps extends ConversionProgress {
  onCancel(): void;
}

export function ConversionProgressView({
  url,
  stage,
  onCancel,
}: ConversionProgressViewProps): ReactNode {
  const { t } = useTranslation(['webToPdf', 'common']);
  const { colors } = useTheme();
  const currentIndex = CONVERSION_STAGES.indexOf(stage);
  useBackButton(onCancel);
  return (
    <ScrollScreen
      title={t('title')}
      startAction={{
        icon: 'chevron-back',
        label: t('common:back'),
        onPress: onCancel,
      }}
      footer={
        <Button
          isExpanded
          variant="secondary"
          label={t('common:cancel')}
          isDisabled={stage === 'saving'}
          onPress={onCancel}
        />
      }
    >
      <Column gap={24} style={styles.content}>
        <Column gap={4} style={styles.summary}>
          <IconTile icon="document-text-outline" tone="web" size="large" />
          <AppText isCentered variant="heading" style={styles.heading}>
            {t('progress.title')}
          </AppText>
          <AppText
            isCentered
            variant="supporting"
            color="textMuted"
            numberOfLines={2}
          >
            {getSiteName(url)}
          </AppText>
        </Column>
        <Card style={styles.stages}>
          <ProgressBar
            color="web"
            label={t(`progress.${stage}`)}
            progress={(currentIndex + 0.5) / CONVERSION_STAGES.length}
          />
          {CONVERSION_STAGES.map((name, index) => (
            <Row key={name} gap={12}>
              {index < currentIndex && (
                <Icon name="checkmark-circle" color="web" />
              )}
              {index === currentIndex && (
                <ActivityIndicator
                  aria-hidden
                  color={colors.web}
                  style={styles.spinner}
                />
              )}
              {index > currentIndex && (
                <Icon name="ellipse-outline" color="textMuted" />
              )}
              <AppText
                variant={index === currentIndex ? 'bodyStrong' : 'body'}
                color={index > currentIndex ? 'textMuted' : 'text'}
                style={styles.stageLabel}
              >
                {t(`progress.${name}`)}
              </AppText>
            </Row>
          ))}
        </Card>
        <AppText isCentered variant="caption" color="textMuted">
          {t('progress.hint')}
        </AppText>
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 340,
  },
  summary: { alignItems: 'center' },
  heading: { marginTop: 12 },
  stages: { gap: 16, padding: 18 },
  spinner: { width: 22 },
  stageLabel: { flex: 1 },
});
