import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import {
  ReorderableCards,
  type ReorderableCard,
} from '../../../components/ReorderableCards';
import { SectionHeading } from '../../../components/SectionHeading';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatNumber } from '../../../i18n/formatters';
import { useAppStore } from '../../../storage/StoresContext';
import { moveItem } from '../../../utils/moveItem';
import { createFormStore } from '../formStore';
import { useResponseCount } from '../hooks/useRecords';
import type { FieldType, Form, FormField } from '../schemas';

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  text: 'text-outline',
  number: 'calculator-outline',
  date: 'calendar-outline',
  choice: 'radio-button-on-outline',
  checkbox: 'checkbox-outline',
};

interface FieldCardsProps {
  form: Form;
  onAdd(): void;
  onEdit(field: FormField): void;
}

export function FieldCards({
  form,
  onAdd,
  onEdit,
}: FieldCardsProps): ReactNode {
  const { t } = useTranslation('forms');
  const navigation = useAppNavigation();
  const responseCount = useResponseCount(form.id);
  const updateRecord = useAppStore(
    createFormStore,
    state => state.updateRecord,
  );
  const moveAction = useAsyncAction((fromIndex: number, toIndex: number) =>
    updateRecord(form.id, current => ({
      ...current,
      fields: moveItem(current.fields, fromIndex, toIndex),
    })),
  );

  function createCard(field: FormField): ReorderableCard {
    const typeName = t(`types.${field.type}.name`);
    return {
      id: field.id,
      caption: field.required
        ? `${typeName} · ${t('field.required')}`
        : typeName,
      title: field.label,
      startContent: (
        <IconTile icon={FIELD_TYPE_ICONS[field.type]} tone="work" />
      ),
      onPress: () => onEdit(field),
    };
  }

  return (
    <ReorderableCards
      cards={form.fields.map(createCard)}
      onMove={moveAction.run}
      header={
        <>
          <SettingsGroup>
            <SettingsRow
              icon="file-tray-full-outline"
              label={t('responses.title')}
              valueText={formatNumber(responseCount)}
              onPress={() =>
                navigation.navigate('FormResponses', { formId: form.id })
              }
            />
          </SettingsGroup>
          {form.fields.length > 0 && (
            <SectionHeading
              title={t('fieldCount', { count: form.fields.length })}
            />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="list-outline"
          title={t('editor.emptyTitle')}
          description={t('editor.emptyDescription')}
          action={{ icon: 'add', label: t('editor.addField'), onPress: onAdd }}
        />
      }
    />
  );
}
