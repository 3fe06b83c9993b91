import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../api/apiErrors';
import { EmptyState } from '../../../components/EmptyState';
import {
  NoConnectionNotice,
  NoConnectionState,
} from '../../../components/NoConnection';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Column } from '../../../components/Stack';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { describeError } from '../../../i18n/describeError';
import type { Resource } from '../resources/useResource';

interface ResourceStateProps {
  resource: Resource<unknown>;
}

/** Replaces a resource that has no value: a skeleton, or the reason with Retry. */
export function ResourcePlaceholder({
  resource: { error, isDisconnected, refetch },
}: ResourceStateProps): ReactNode {
  const { t } = useTranslation();
  if (isRefusal(error, 'not_found')) {
    return <EmptyState icon="eye-off-outline" title={describeError(error)} />;
  }
  if (isDisconnected) {
    return <NoConnectionState onRetry={refetch} />;
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={describeError(error)}
        action={{ label: t('retry'), onPress: refetch }}
      />
    );
  }
  return <SkeletonRows />;
}

/** Says that the value on screen could not be refreshed. Requires `hasFailure(resource)`. */
export function ResourceNotice({ resource }: ResourceStateProps): ReactNode {
  const { t } = useTranslation();

  return resource.isDisconnected ? (
    <NoConnectionNotice onRetry={resource.refetch} />
  ) : (
    <Notice
      message={describeError(resource.error)}
      action={{ label: t('retry'), onPress: resource.refetch }}
    />
  );
}

/** Fills a `Screen` whose resource has no value. */
export function PlaceholderContent({
  resource,
}: ResourceStateProps): ReactNode {
  const { contentPadding } = useScreenLayout();
  return (
    <Column isExpanded style={contentPadding}>
      <ResourcePlaceholder resource={resource} />
    </Column>
  );
}

/** Replaces a screen whose resource has no value. */
export function PlaceholderScreen({
  title,
  resource,
}: ResourceStateProps & { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <PlaceholderContent resource={resource} />
    </Screen>
  );
}
