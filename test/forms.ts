import { screen } from '@testing-library/react-native';
import { createField } from '../src/features/forms/fields';
import {
  formCollection,
  responseCollection,
} from '../src/features/forms/schemas';
import { createForm } from '../src/features/forms/templates';
import { createFakeServices } from './fakes/fakeServices';
import { buildResponses, getResponseKey } from './formsRecords';
import { readRecords, seedRecords } from './records';
import { pressButton, renderTool } from './renderApp';

export const FORMS_TOOL = 'Form Builder';

/** Returns one field of each type. */
export function buildFields(required = false) {
  return [
    createField('text', { label: 'Name', required }),
    createField('number', { label: 'Bags', required }),
    createField('date', { label: 'Harvest', required }),
    createField('choice', {
      label: 'Crop',
      required,
      choices: ['Maize', 'Rice'],
    }),
    createField('checkbox', { label: 'Consent', required }),
  ];
}

/** Stores a form titled "Survey" with a response for each of `rows`, and opens its editor. */
export async function renderForm(fields = buildFields(), rows = []) {
  const services = createFakeServices();
  const form = createForm('Survey', fields);
  await seedRecords(services, formCollection, [form]);
  await seedRecords(
    services,
    responseCollection,
    buildResponses(form, rows),
    getResponseKey,
  );
  return openForm(services);
}

export function reopenForm(services) {
  screen.unmount();
  return openForm(services);
}

async function openForm(services) {
  const app = await renderTool(FORMS_TOOL, services);
  await pressButton('Survey');
  return app;
}

/** Returns the answers of each stored response. */
export async function readAnswers(services) {
  const responses = await readRecords(services, responseCollection);
  return responses.map(({ values }) => Object.values(values));
}
