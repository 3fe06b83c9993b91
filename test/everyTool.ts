import { createTestStore } from '../src/features/cbt/testStore';
import { appCollection } from '../src/features/appBuilder/schemas';
import { attemptCollection } from '../src/features/cbt/schemas';
import { createThreadStore } from '../src/features/chat/threadStore';
import { lessonProgressCollection } from '../src/features/courses/schemas';
import { createField } from '../src/features/forms/fields';
import {
  formCollection,
  responseCollection,
} from '../src/features/forms/schemas';
import { createForm } from '../src/features/forms/templates';
import { bookmarkCollection } from '../src/features/library/schemas';
import {
  publicationCollection,
  siteCollection,
} from '../src/features/siteBuilder/schemas';
import { todoCollection } from '../src/features/todos/schemas';
import { translationLogCollection } from '../src/features/translate/schemas';
import { shortLinkCollection } from '../src/features/urlShortener/schemas';
import { pdfCollection } from '../src/features/webToPdf/schemas';
import { getChildKey } from '../src/storage/childRecords';
import { getLoadedState } from '../src/storage/loadingSlice';
import { createStores } from '../src/storage/stores';
import { buildApp } from './appBuilderRecords';
import { buildAttempt, buildQuestions, buildTestSettings } from './cbtRecords';
import { buildProgress, getProgressKey } from './coursesRecords';
import { buildResponses, getResponseKey } from './formsRecords';
import { seedInventory } from './inventory';
import { buildBookmark } from './libraryRecords';
import { seedRecords } from './records';
import { buildPublication, buildSite } from './siteBuilderRecords';
import { buildTodo } from './todos';
import { buildTranslationLog } from './translateRecords';
import { buildShortLink } from './urlShortenerRecords';
import { buildPdf } from './webToPdfRecords';

/** Stores data in every tool, with "rice" in each title and `recordCount` records in each list that grows daily. */
export async function seedEveryTool(services, recordCount = 1) {
  const stores = await createStores(services);
  const numbers = Array.from({ length: recordCount }, (_, index) => index + 1);
  await seedLearningTools(stores);
  await seedWorkTools(stores, numbers);
  await seedBuilders(stores);
  await seedWebTools(stores, numbers);
  const { thread, appendMessage } = await getLoadedState(
    stores,
    createThreadStore,
  );
  for (const number of numbers) {
    await appendMessage({
      threadId: thread.id,
      role: 'bot',
      source: 'local',
      text: `Rice reply ${number}`,
    });
  }
}

async function seedLearningTools(stores) {
  const { services } = stores;
  const progress = buildProgress('bookkeeping-basics', [1, 2, 3]);
  await seedRecords(
    services,
    lessonProgressCollection,
    progress,
    getProgressKey,
  );
  await seedRecords(services, bookmarkCollection, [
    buildBookmark({ bookId: 'john', chapter: 3 }),
  ]);
  const questions = buildQuestions(3);
  const { createTest } = await getLoadedState(stores, createTestStore);
  await createTest(
    buildTestSettings({ title: 'Rice farming quiz' }),
    questions,
  );
  await seedRecords(
    services,
    attemptCollection,
    [buildAttempt(questions, [1, 0, null])],
    ({ testId, id }) => getChildKey(testId, id),
  );
}

async function seedWorkTools({ services }, numbers) {
  const todos = numbers.map(number =>
    buildTodo({ title: `Rice delivery ${number}` }),
  );
  await seedRecords(services, todoCollection, todos);
  await seedInventory(
    numbers.map(number => ({ name: `Rice, ${number} kg` })),
    services,
  );
  const form = createForm('Rice orders', [
    createField('number', { label: 'Bags' }),
  ]);
  await seedRecords(services, formCollection, [form]);
  const responses = buildResponses(
    form,
    numbers.map(number => [number]),
  );
  await seedRecords(services, responseCollection, responses, getResponseKey);
}

async function seedBuilders(stores) {
  const { services } = stores;
  const site = buildSite({ name: 'Rice and Beans Shop' });
  await seedRecords(services, siteCollection, [site]);
  await seedRecords(services, publicationCollection, [buildPublication(site)]);
  await seedRecords(services, appCollection, [
    buildApp({ iconUri: await seedFile(stores, 'png') }),
  ]);
}

async function seedWebTools(stores, numbers) {
  const { services } = stores;
  const pdf = buildPdf({
    title: 'How rice is milled',
    fileUri: await seedFile(stores, 'pdf'),
  });
  await seedRecords(services, pdfCollection, [pdf]);
  await seedRecords(
    services,
    translationLogCollection,
    numbers.map(number =>
      buildTranslationLog({ input: `Rice price ${number}` }),
    ),
  );
  await seedRecords(
    services,
    shortLinkCollection,
    numbers.map(number =>
      buildShortLink({ longUrl: `https://example.com/rice/${number}` }),
    ),
  );
}

async function seedFile({ services: { files }, storedFiles }, extension) {
  const path = `${files.cacheDirectory}/sample`;
  await files.writeFile(path, `Sample ${extension} content`, 'utf8');
  return storedFiles.importFile(path, extension);
}
