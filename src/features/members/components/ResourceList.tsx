import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList } from '../../../components/ScreenList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { GUTTER } from '../../../theme/layout';
import type { PagedResource } from '../resources/usePagedResource';
import { hasFailure } from '../resources/useResource';
import { ResourceNotice, ResourcePlaceholder } from './ResourceStates';
import { ShowMoreButton } from './ShowMoreButton';

interface ResourceListProps<Item> {
  resource: PagedResource<Item>;
  renderItem(item: Item): ReactElement;
  emptyState: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** When false, only Show more loads the next page. */
  loadsOnScroll?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A server's list, with paging, pull to refresh, and its loading, offline and failed states. */
export function ResourceList<Item extends { id: string }>({
  resource,
  renderItem,
  emptyState,
  header,
  footer,
  loadsOnScroll = true,
  ref,
}: ResourceListProps<Item>): ReactNode {
  const { paddingTop } = useScreenLayout().contentPadding;
  const refreshAction = useAsyncAction(resource.refetch);
  return (
    <ScreenList
      ref={ref}
      data={resource.value ?? []}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      refreshing={refreshAction.isPending}
      progressViewOffset={paddingTop}
      onRefresh={refreshAction.run}
      onEndReached={
        loadsOnScroll && !resource.error ? resource.loadNextPage : undefined
      }
      ListHeaderComponent={
        <>
          {resource.value && hasFailure(resource) && (
            <View style={styles.inset}>
              <ResourceNotice resource={resource} />
            </View>
          )}
          {header}
        </>
      }
      ListEmptyComponent={
        resource.value ? (
          <>{emptyState}</>
        ) : (
          <ResourcePlaceholder resource={resource} />
        )
      }
      ListFooterComponent={
        <>
          {resource.hasNextPage && (
            <View style={styles.inset}>
              <ShowMoreButton resource={resource} />
            </View>
          )}
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
