import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../components/FormTextField';
import { Column } from '../../../components/Stack';
import type { TextFieldProps } from '../../../components/TextField';
import { listCostReadings } from '../costInput';
import type { ItemField, ItemFormValues, ItemInput } from '../inputSchemas';
import { useFormatMoney } from '../useFormatMoney';

interface ItemFieldsProps {
  form: UseFormReturn<ItemFormValues, unknown, ItemInput>;
  /** Only a new item has an opening stock. Later quantities come from moves. */
  isNewItem: boolean;
  onSubmit(): void;
}

export function ItemFields({
  form,
  isNewItem,
  onSubmit,
}: ItemFieldsProps): ReactNode {
  const { t } = useTranslation('inventory');
  const formatMoney = useFormatMoney();
  const { control, setFocus } = form;
  const [unitCost, otherReading] = listCostReadings(
    useWatch({ control, name: 'unitCost' }),
  );
  const hasOneReading = unitCost !== undefined && otherReading === undefined;

  function renderField(
    name: ItemField,
    nextName: ItemField | null,
    props: Partial<TextFieldProps>,
  ): ReactNode {
    return (
      <Column isExpanded>
        <FormTextField
          control={control}
          name={name}
          label={t(`fields.${name}`)}
          enterKeyHint={nextName ? 'next' : 'done'}
          submitBehavior="submit"
          onSubmitEditing={() => (nextName ? setFocus(nextName) : onSubmit())}
          {...props}
        />
      </Column>
    );
  }

  return (
    <>
      <View style={styles.row}>
        {renderField('name', isNewItem ? 'qty' : 'unit', {
          autoFocus: isNewItem,
          placeholder: t('item.namePlaceholder'),
        })}
      </View>
      <View style={styles.row}>
        {isNewItem &&
          renderField('qty', 'unit', {
            label: t('statuses.opening'),
            inputMode: 'numeric',
            placeholder: '0',
          })}
        {renderField('unit', 'unitCost', {
          autoCapitalize: 'none',
          placeholder: t('item.unitPlaceholder'),
        })}
      </View>
      <View style={styles.row}>
        {renderField('unitCost', 'reorderLevel', {
          inputMode: 'decimal',
          placeholder: formatMoney(0),
          hint: hasOneReading ? formatMoney(unitCost) : t('item.costHint'),
        })}
        {renderField('reorderLevel', 'sku', {
          inputMode: 'numeric',
          placeholder: '0',
          hint: t('item.reorderHint'),
        })}
      </View>
      <View style={styles.row}>
        {renderField('sku', null, {
          autoCapitalize: 'characters',
          autoCorrect: false,
          placeholder: t('item.skuPlaceholder'),
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 12 } });
