import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { pageTitleSchema, type Page } from '../schemas';
import { createPage, updateById } from '../siteEditor';
import { useSiteEditor } from '../useSiteEditor';

interface PageTitleSheetProps {
  siteId: string;
  /** The page to rename. Omit it to add a page. */
  page?: Page;
  onAdded?(pageId: string): void;
  onClose(): void;
}

export function PageTitleSheet({
  siteId,
  page,
  onAdded,
  onClose,
}: PageTitleSheetProps): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const editor = useSiteEditor(siteId);

  async function saveTitle(title: string): Promise<void> {
    if (page) {
      await editor.updatePages(pages =>
        updateById(pages, page.id, current => ({ ...current, title })),
      );
    } else {
      const newPage = createPage(title);
      await editor.updatePages(pages => [...pages, newPage]);
      onAdded?.(newPage.id);
    }
  }

  return (
    <TextPromptSheet
      title={t(page ? 'page.rename' : 'page.new')}
      field={{ label: t('page.titleField') }}
      schema={pageTitleSchema}
      initialText={page?.title}
      submitLabel={t(page ? 'common:save' : 'common:add')}
      onSubmit={saveTitle}
      onClose={onClose}
    />
  );
}
