import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import type { PagedResource } from '../resources/usePagedResource';

/** Shows that the next page is loading, and loads it after a failure. Requires `resource.hasNextPage`. */
export function ShowMoreButton({
  resource,
}: {
  resource: PagedResource<unknown>;
}): ReactNode {
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();
  return (
    <Button
      size="small"
      variant="secondary"
      label={t('showMore')}
      isBusy={resource.isFetchingNextPage}
      isDisabled={!isOnline}
      onPress={resource.loadNextPage}
    />
  );
}
