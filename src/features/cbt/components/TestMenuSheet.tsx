import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStores } from '../../../storage/StoresContext';
import { useDeleteTest } from '../hooks/useDeleteTest';
import type { Question, Test } from '../schemas';
import { shareAiken, shareTest } from '../sharing';

interface TestMenuSheetProps {
  test: Test;
  questions: Question[];
  onClose(): void;
}

export function TestMenuSheet({
  test,
  questions,
  onClose,
}: TestMenuSheetProps): ReactNode {
  const { t } = useTranslation('cbt');
  const stores = useStores();
  const deleteTest = useDeleteTest(test);
  const shareAction = useAsyncAction(() => shareTest(stores, test, questions));
  const exportAction = useAsyncAction(() =>
    shareAiken(stores, test, questions),
  );
  return (
    <OptionSheet
      title={test.title}
      onClose={onClose}
      options={[
        {
          icon: 'share-outline',
          label: t('menu.share'),
          description: t(
            test.isExamMode
              ? 'menu.shareExamDescription'
              : 'menu.shareDescription',
          ),
          onPress: shareAction.run,
        },
        {
          icon: 'document-text-outline',
          label: t('menu.exportAiken'),
          description: t('menu.exportAikenDescription'),
          onPress: exportAction.run,
        },
        {
          icon: 'trash-outline',
          label: t('deleteTest.confirm'),
          isDestructive: true,
          onPress: deleteTest,
        },
      ]}
    />
  );
}
