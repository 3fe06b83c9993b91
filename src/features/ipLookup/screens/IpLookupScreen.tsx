import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { LookupForm } from '../components/LookupForm';
import { LookupResult } from '../components/LookupResult';
import { useIpLookup, type IpLookup } from '../useIpLookup';

export function IpLookupScreen(): ReactNode {
  const { t } = useTranslation('ipLookup');
  const lookup = useIpLookup();
  return (
    <ScrollScreen title={t('title')}>
      <LookupForm lookup={lookup} />
      <LookupOutcome lookup={lookup} />
    </ScrollScreen>
  );
}

function LookupOutcome({ lookup }: { lookup: IpLookup }): ReactNode {
  const { t } = useTranslation('ipLookup');
  const { result, isPending, isOwnAddress, isPrivateAddress } = lookup;
  if (isPrivateAddress) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('private.title')}
        description={
          isOwnAddress ? t('private.ownDescription') : t('private.description')
        }
      />
    );
  }
  if (isPending) {
    return (
      <SettingsGroup>
        <SkeletonRows />
      </SettingsGroup>
    );
  }
  return result ? (
    <LookupResult result={result} isOwnAddress={isOwnAddress} />
  ) : (
    <EmptyState
      icon="earth-outline"
      title={t('empty.title')}
      description={t('empty.description')}
    />
  );
}
