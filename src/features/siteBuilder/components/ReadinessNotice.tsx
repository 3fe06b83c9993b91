import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { findMissingPart } from '../rendering/completeness';
import type { SiteProject } from '../schemas';
import { findEmptyPage } from '../siteExport';

/** Names the first page that is empty, or else the first that has an incomplete block. */
export function ReadinessNotice({ site }: { site: SiteProject }): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const navigation = useAppNavigation();
  const emptyPage = findEmptyPage(site);
  const page =
    emptyPage?.page ??
    site.pages.find(({ blocks }) =>
      blocks.some(block => findMissingPart(site, block)),
    );
  if (!page) {
    return null;
  }
  return (
    <Notice
      tone={emptyPage ? 'danger' : 'web'}
      message={
        emptyPage?.message ??
        t('export.unfinishedBlocks', { title: page.title })
      }
      action={{
        label: t('common:edit'),
        onPress: () =>
          navigation.popTo('SiteEditor', { siteId: site.id, pageId: page.id }),
      }}
    />
  );
}
