import { formatISO9075 } from 'date-fns/formatISO9075';
import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { shareCsv, type CsvRow } from '../../utils/csv';
import { listReportedFields } from './fields';
import { getResponseStoreFactory } from './responseStore';
import type { Answer, Form, FormResponse } from './schemas';

/** Shares the responses to `form` as a CSV file, oldest first. */
export async function exportResponses(
  stores: Stores,
  form: Form,
): Promise<void> {
  const { responses } = await getLoadedState(
    stores,
    getResponseStoreFactory(form.id),
  );
  const rows = createResponseRows(form, [...responses].reverse());
  await shareCsv(stores.services, form.title, rows);
}

function createResponseRows(form: Form, responses: FormResponse[]): CsvRow[] {
  const fields = listReportedFields(form, responses);
  const yesText = i18n.t('forms:yes');
  const noText = i18n.t('forms:no');

  function createCell(answer: Answer = ''): string | number {
    if (typeof answer === 'boolean') {
      return answer ? yesText : noText;
    }
    return answer;
  }

  return [
    [i18n.t('forms:responses.savedAt'), ...fields.map(({ label }) => label)],
    ...responses.map(({ createdAt, values }) => [
      formatISO9075(new Date(createdAt)),
      ...fields.map(({ id }) => createCell(values[id])),
    ]),
  ];
}
