import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { CopyShareButtons } from '../../../components/CopyShareButtons';
import { DirectionalText } from '../../../components/DirectionalText';
import { IconButton } from '../../../components/IconButton';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services/ServicesContext';
import { MIN_TARGET_SIZE } from '../../../theme/layout';
import {
  formatResultText,
  listResultFields,
  type IpResult,
} from '../resultFields';
import { ResultFieldRow } from './ResultFieldRow';

/** The location data's licence requires this link beside each result. */
const DATA_PROVIDER_URL = 'https://db-ip.com';

interface LookupResultProps {
  result: IpResult;
  isOwnAddress: boolean;
}

export function LookupResult({
  result,
  isOwnAddress,
}: LookupResultProps): ReactNode {
  return (
    <Column gap={12}>
      <SettingsGroup>
        <AddressHeading result={result} isOwnAddress={isOwnAddress} />
        {listResultFields(result).map(field => (
          <ResultFieldRow key={field.name} {...field} />
        ))}
      </SettingsGroup>
      <CopyShareButtons text={formatResultText(result)} />
      <DataCredit />
    </Column>
  );
}

function AddressHeading({
  result: { query },
  isOwnAddress,
}: LookupResultProps): ReactNode {
  const { t } = useTranslation('ipLookup');
  const copyText = useCopyText();
  const isIpv6 = query.includes(':');
  return (
    <Row style={styles.heading}>
      <Column isExpanded gap={4} style={styles.headingTexts}>
        <DirectionalText
          selectable
          role="heading"
          aria-live="polite"
          direction="ltr"
          variant={isIpv6 ? 'title' : 'heading'}
        >
          {query}
        </DirectionalText>
        <Row gap={6}>
          <Badge tone="web" label={isIpv6 ? 'IPv6' : 'IPv4'} />
          {isOwnAddress && (
            <Badge tone="success" label={t('result.ownAddress')} />
          )}
        </Row>
      </Column>
      <IconButton
        icon="copy-outline"
        label={t('result.copyAddress')}
        onPress={() => copyText(query)}
      />
    </Row>
  );
}

function DataCredit(): ReactNode {
  const { t } = useTranslation('ipLookup');
  const { links } = useServices();
  const openAction = useAsyncAction(() => links.openUrl(DATA_PROVIDER_URL));
  return (
    <Column>
      <Touchable
        role="link"
        onPress={() => openAction.run()}
        style={styles.link}
      >
        <AppText variant="caption" color="link" isCentered>
          {t('credit.location')}
        </AppText>
      </Touchable>
      <AppText variant="metadata" color="textMuted" isCentered>
        {t('credit.network')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 12, paddingStart: 16, paddingEnd: 4 },
  headingTexts: { alignItems: 'flex-start' },
  link: {
    minHeight: MIN_TARGET_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
