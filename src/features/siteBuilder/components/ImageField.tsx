import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Column } from '../../../components/Stack';
import { StoredImage } from '../../../components/StoredImage';
import { useImagePicker } from '../../../hooks/useImagePicker';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';

interface ImageFieldProps {
  fileName: string | null;
  onChange(fileName: string): Promise<void>;
}

export function ImageField({ fileName, onChange }: ImageFieldProps): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const styles = useStyles(createStyles);
  const { openPicker, isPending, isDenied } = useImagePicker(image =>
    onChange(image.fileName),
  );
  return (
    <Column gap={10}>
      <View style={styles.frame}>
        {fileName ? (
          <StoredImage
            fileName={fileName}
            label={t('image.current')}
            resizeMode="contain"
            style={styles.image}
          />
        ) : (
          <Icon name="image-outline" size={32} color="textMuted" />
        )}
      </View>
      {isDenied && <Notice tone="web" message={t('common:image.denied')} />}
      <Button
        variant="secondary"
        size="small"
        icon="images-outline"
        label={t(fileName ? 'image.replace' : 'image.choose')}
        isBusy={isPending}
        onPress={openPicker}
      />
    </Column>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    frame: {
      minHeight: 110,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: RADIUS.card,
      borderColor: colors.border,
      backgroundColor: colors.background,
      overflow: 'hidden',
    },
    image: { width: '100%', height: 180 },
  });
}
