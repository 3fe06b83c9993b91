import { screen } from '@testing-library/react-native';
import { attemptCollection } from '../src/features/cbt/schemas';
import { messageCollection } from '../src/features/chat/schemas';
import { lessonProgressCollection } from '../src/features/courses/schemas';
import { responseCollection } from '../src/features/forms/schemas';
import { moveCollection } from '../src/features/inventory/schemas';
import { bookmarkCollection } from '../src/features/library/schemas';
import { todoCollection } from '../src/features/todos/schemas';
import { renderTest, startTest, submitTest } from '../test/cbt';
import { renderForm } from '../test/forms';
import { renderItemScreen } from '../test/inventorySteps';
import { renderReader } from '../test/library';
import { readRecords } from '../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
} from '../test/renderApp';

/** `prepare` stops just before the user commits, and `submit` commits. */
const FLOWS = [
  {
    name: 'a task',
    collection: todoCollection,
    async prepare() {
      const app = await renderTool('To-Do');
      await pressButton('Add task');
      await fillField('Title', 'Pay rent');
      return app;
    },
    submit: () => pressButton('Save'),
  },
  {
    name: 'a sale',
    collection: moveCollection,
    isResult: move => move.kind === 'out',
    async prepare() {
      const app = await renderItemScreen({ qty: 9 });
      await pressButton('Stock out');
      await fillField('Quantity', '2');
      return app;
    },
    submit: () => pressButton('Record stock out'),
  },
  {
    name: 'a form response',
    collection: responseCollection,
    async prepare() {
      const app = await renderForm();
      await pressButton('Fill');
      await fillField('Bags', '4');
      return app;
    },
    submit: () => pressButton('Save'),
  },
  {
    name: 'a test attempt',
    collection: attemptCollection,
    async prepare() {
      const app = await renderTest();
      await startTest();
      return app;
    },
    submit: submitTest,
  },
  {
    name: 'a bookmark',
    collection: bookmarkCollection,
    prepare: () => renderReader('Psalm 117'),
    submit: () => pressButton('Bookmark this chapter'),
  },
  {
    name: 'a finished lesson',
    collection: lessonProgressCollection,
    isResult: progress => progress.done,
    async prepare() {
      const app = await renderTool('Courses');
      await pressButton(/^Bookkeeping basics/);
      await pressButton('Start course');
      return app;
    },
    submit: () => pressButton('Mark done'),
  },
  {
    name: 'a chat message',
    collection: messageCollection,
    isResult: message => message.role === 'user',
    async prepare() {
      const app = await renderTool('Chat with Mynah');
      await fillField('Message', 'hello');
      return app;
    },
    submit: () => pressButton('Send'),
  },
];

/** Fails the flow's write number `ordinal`, and submits again if the app says that saving failed. */
async function runWithFailedWrite(
  { collection, isResult = Boolean, prepare, submit },
  ordinal,
) {
  const { services } = await prepare();
  // Lets the screen's own autosave finish first.
  await advanceTime(2000);
  const failingWriteNumber = services.storage.getWriteCount() + ordinal;
  services.storage.failNthWrite(ordinal);
  await submit();
  await advanceTime(500);
  if (screen.queryByText(/^Couldn’t save/)) {
    await submit();
  }
  const hasFailed = services.storage.getWriteCount() >= failingWriteNumber;
  screen.unmount();
  const results = (await readRecords(services, collection)).filter(isResult);
  return { hasFailed, resultCount: results.length };
}

test.each(FLOWS)(
  'stores $name exactly once whichever write fails',
  async flow => {
    const resultCounts = new Set();
    for (let ordinal = 1; ; ordinal++) {
      const { hasFailed, resultCount } = await runWithFailedWrite(
        flow,
        ordinal,
      );
      if (!hasFailed) {
        break;
      }
      resultCounts.add(resultCount);
    }

    expect([...resultCounts]).toEqual([1]);
  },
);
