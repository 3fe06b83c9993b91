import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionalText } from '../../../components/DirectionalText';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useCopyText } from '../../../hooks/useCopyText';
import type { ResultField } from '../resultFields';

const FIELD_ICONS: Record<ResultField['name'], IconName> = {
  country: 'flag-outline',
  region: 'map-outline',
  city: 'business-outline',
  isp: 'wifi-outline',
  timezone: 'time-outline',
  coordinates: 'navigate-outline',
};

/** Pressing the row copies `value`, unless it is unknown. */
export function ResultFieldRow({ name, value }: ResultField): ReactNode {
  const { t } = useTranslation('ipLookup');
  const copyText = useCopyText();
  const label = t(`fields.${name}`);
  const content = (
    <Row gap={14} style={styles.row}>
      <Icon name={FIELD_ICONS[name]} size={20} color="web" />
      <Column isExpanded style={styles.texts}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <DirectionalText
          direction="ltr"
          color={value === null ? 'textMuted' : 'text'}
        >
          {value ?? t('result.unknown')}
        </DirectionalText>
      </Column>
      {value !== null && (
        <Icon name="copy-outline" size={18} color="textMuted" />
      )}
    </Row>
  );
  return value === null ? (
    <View accessible>{content}</View>
  ) : (
    <Touchable
      aria-label={t('result.copyField', { label, value })}
      onPress={() => copyText(value)}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8, paddingHorizontal: 16 },
  texts: { alignItems: 'flex-start' },
});
