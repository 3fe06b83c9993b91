import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useImagePicker } from '../../../hooks/useImagePicker';
import { MAX_ICON_WIDTH } from '../launcherIcon';
import type { AppProject } from '../schemas';
import { LauncherIcon } from './LauncherIcon';

interface IconCardProps {
  app: AppProject;
  onChange(
    icon: Pick<AppProject, 'iconUri' | 'iconAspectRatio'>,
  ): Promise<void>;
}

/** The icon and name as launchers show them, with the controls that change the icon. */
export function IconCard({ app, onChange }: IconCardProps): ReactNode {
  const { t } = useTranslation(['appBuilder', 'common']);
  const { openPicker, isPending, isDenied } = useImagePicker(
    ({ fileName, width, height }) =>
      onChange({ iconUri: fileName, iconAspectRatio: width / height }),
    MAX_ICON_WIDTH,
  );
  const removeAction = useAsyncAction(() =>
    onChange({ iconUri: null, iconAspectRatio: 1 }),
  );
  return (
    <Card style={styles.card}>
      <Row gap={24} style={styles.centered}>
        <LauncherIcon app={app} size={48} shape="circle" />
        <LauncherIcon app={app} size={84} />
        <LauncherIcon app={app} size={48} shape="square" />
      </Row>
      <AppText isCentered variant="label" numberOfLines={1}>
        {app.name}
      </AppText>
      {isDenied && <Notice tone="web" message={t('common:image.denied')} />}
      <Row gap={4} style={styles.centered}>
        <Button
          size="small"
          variant="secondary"
          icon="images-outline"
          label={t(app.iconUri ? 'icon.replace' : 'icon.choose')}
          isBusy={isPending}
          onPress={openPicker}
        />
        {app.iconUri !== null && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('icon.remove')}
            onPress={removeAction.run}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 20 },
  centered: { justifyContent: 'center' },
});
