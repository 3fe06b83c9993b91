import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { SheetButtons } from '../../../components/SheetButtons';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFormResolver } from '../../../i18n/formResolver';
import { botPairSchema, type BotPair, type SiteProject } from '../schemas';
import { insertItem } from '../siteEditor';
import { useSiteEditor } from '../useSiteEditor';

interface BotPairSheetProps {
  site: SiteProject;
  /** An element of `site.botPairs`. Omit it to add a pair. */
  pair?: BotPair;
  onClose(): void;
}

export function BotPairSheet({
  site,
  pair,
  onClose,
}: BotPairSheetProps): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const { showToast } = useToast();
  const { updatePairs } = useSiteEditor(site.id);
  const schema = botPairSchema.refine(
    ({ q }) =>
      site.botPairs.every(
        other => other === pair || other.q.toLowerCase() !== q.toLowerCase(),
      ),
    { path: ['q'], error: t('chatbot.duplicate') },
  );
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: createFormResolver(schema),
    defaultValues: pair ?? { q: '', a: '' },
  });

  const saveAction = useAsyncAction(
    handleSubmit(async values => {
      await updatePairs(pairs =>
        pair
          ? pairs.map(other => (other === pair ? values : other))
          : [...pairs, values],
      );
      onClose();
    }),
  );
  const deleteAction = useAsyncAction(async (deletedPair: BotPair) => {
    const index = site.botPairs.indexOf(deletedPair);
    await updatePairs(pairs => pairs.filter(other => other !== deletedPair));
    onClose();
    showToast(t('chatbot.deleted'), {
      onUndo: () => updatePairs(pairs => insertItem(pairs, index, deletedPair)),
    });
  });

  return (
    <Sheet
      title={t(pair ? 'chatbot.editPair' : 'chatbot.newPair')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="q"
        label={t('chatbot.question')}
        placeholder={t('chatbot.questionExample')}
        autoFocus={!pair}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('a')}
      />
      <FormTextField
        multiline
        control={control}
        name="a"
        label={t('chatbot.answer')}
      />
      <SheetButtons
        submitAction={saveAction}
        onDelete={pair && (() => deleteAction.run(pair))}
      />
    </Sheet>
  );
}
