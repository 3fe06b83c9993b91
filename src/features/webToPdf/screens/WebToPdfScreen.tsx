import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Screen } from '../../../components/Screen';
import { SearchPill } from '../../../components/SearchPill';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFormResolver } from '../../../i18n/formResolver';
import type { RouteProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import {
  AddressForm,
  addressFormSchema,
  type AddressFormValues,
} from '../components/AddressForm';
import { ConversionProgressView } from '../components/ConversionProgressView';
import { SavedPdfList } from '../components/SavedPdfList';
import { createPdfStore } from '../pdfStore';
import { useConversion } from '../useConversion';

export function WebToPdfScreen({
  navigation,
}: RouteProps<'WebToPdf'>): ReactNode {
  const { t } = useTranslation('webToPdf');
  const { PageLoader } = useServices();
  const { showToast } = useToast();
  const loadState = useLoadState(createPdfStore);
  const hasPdfs = useAppStore(
    createPdfStore,
    state => state.records.length > 0,
  );
  const conversion = useConversion();
  const [query, setQuery] = useState('');
  const [isAddressFocused, setIsAddressFocused] = useState(false);
  const form = useForm<AddressFormValues>({
    resolver: createFormResolver(addressFormSchema),
    defaultValues: { address: '', layout: 'page' },
  });

  async function convertPage({
    address,
    layout,
  }: AddressFormValues): Promise<void> {
    Keyboard.dismiss();
    setIsAddressFocused(false);
    const result = await conversion.startConversion(address, layout);
    if (result === null) {
      return;
    }
    form.reset({ address: '', layout });
    navigation.navigate('WebToPdfViewer', { pdfId: result.pdf.id });
    if (result.isArticleMissing) {
      showToast(t('warnings.noArticle'));
    } else if (result.missingImageCount > 0) {
      showToast(
        t('warnings.missingImages', { count: result.missingImageCount }),
      );
    }
  }
  const submitAction = useAsyncAction(form.handleSubmit(convertPage));

  if (conversion.progress) {
    return (
      <>
        {conversion.pageLoaderProps && (
          <PageLoader {...conversion.pageLoaderProps} />
        )}
        <ConversionProgressView
          {...conversion.progress}
          onCancel={conversion.cancelConversion}
        />
      </>
    );
  }
  // The search field rises with the keyboard, and would cover the form on a small phone.
  const isSearchVisible = (hasPdfs || query !== '') && !isAddressFocused;
  return (
    <Screen
      title={t('title')}
      loadState={loadState}
      footer={
        isSearchVisible && (
          <SearchPill
            label={t('saved.search')}
            query={query}
            onQueryChange={setQuery}
          />
        )
      }
    >
      <SavedPdfList
        query={query}
        header={
          <AddressForm
            control={form.control}
            conversionError={conversion.error}
            onFocusChange={setIsAddressFocused}
            onSubmit={submitAction.run}
          />
        }
      />
    </Screen>
  );
}
