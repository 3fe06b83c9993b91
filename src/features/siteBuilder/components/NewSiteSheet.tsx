import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFormResolver } from '../../../i18n/formResolver';
import { useAppStore } from '../../../storage/StoresContext';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';
import { siteNameSchema } from '../schemas';
import { createSiteStore } from '../siteStore';
import {
  createSite,
  STARTER_APPEARANCES,
  STARTER_NAMES,
  type StarterName,
} from '../starterSites';
import { SiteThumbnail } from './SiteThumbnail';
import { ThumbnailPicker } from './ThumbnailPicker';

export function NewSiteSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const navigation = useAppNavigation();
  const saveRecord = useAppStore(createSiteStore, state => state.saveRecord);
  const [starterName, setStarterName] = useState<StarterName>('shop');
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(z.object({ name: siteNameSchema })),
    defaultValues: { name: '' },
  });
  const createAction = useAsyncAction(
    handleSubmit(async ({ name }) => {
      const site = createSite(name, starterName);
      await saveRecord(site);
      onClose();
      navigation.navigate('SiteEditor', { siteId: site.id });
    }),
  );

  return (
    <Sheet
      title={t('newSite')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('siteName')}
        autoCapitalize="words"
      />
      <ThumbnailPicker<StarterName>
        label={t('startWith')}
        hint={t(`starters.${starterName}.description`)}
        options={STARTER_NAMES.map(name => ({
          value: name,
          label: t(`starters.${name}.label`),
          thumbnail: <StarterThumbnail name={name} />,
        }))}
        selectedValue={starterName}
        onChange={setStarterName}
      />
      <Button
        label={t('createSite')}
        isBusy={createAction.isPending}
        onPress={createAction.run}
      />
    </Sheet>
  );
}

function StarterThumbnail({ name }: { name: StarterName }): ReactNode {
  const styles = useStyles(createStyles);
  return name === 'empty' ? (
    <View style={styles.emptyThumbnail}>
      <Icon name="add" size={26} color="textMuted" />
    </View>
  ) : (
    <SiteThumbnail appearance={STARTER_APPEARANCES[name]} />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    emptyThumbnail: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      backgroundColor: colors.softFill,
    },
  });
}
