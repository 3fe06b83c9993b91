import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { itemCollection } from '../../../src/features/inventory/schemas';
import { todoCollection } from '../../../src/features/todos/schemas';
import { CHAT_SHORTCUT, sendChatMessage } from '../../../test/chat';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { seedInventory } from '../../../test/inventory';
import { readRecords } from '../../../test/records';
import {
  advanceTime,
  pressButton,
  renderTool,
  restartApp,
} from '../../../test/renderApp';

/** A command's writes, in order, after that of the user's message. */
const WRITES = [
  ['the draft', 2],
  ['the stock move', 3],
  ['the reply', 4],
];

async function openChatWithRice() {
  const services = createFakeServices();
  await seedInventory([{ name: 'Rice', unit: 'bag', qty: 20 }], services);
  await renderTool(CHAT_SHORTCUT, services);
  return services;
}

async function reopenChat(services) {
  await restartApp(services);
  await pressButton(CHAT_SHORTCUT);
  await advanceTime(500);
}

async function readRiceQuantity(services) {
  const [item] = await readRecords(services, itemCollection);
  return item.qty;
}

test.each([
  ['remind me to pay rent', /^Pay rent/, 'Priority'],
  ['how much rice is left', /^Rice/, 'Stock out'],
  ['John 3:16', /^John 3:16/, /named Nicodemus|For God didn’t send/],
  ['what is a primary key', /^Tables, rows and columns/, 'Mark done'],
])(
  'the card for "%s" opens its record',
  async (text, cardName, expectedText) => {
    await openChatWithRice();
    await sendChatMessage(text);

    await pressButton(cardName);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  },
);

test('Undo removes the added to-do', async () => {
  const services = await openChatWithRice();
  await sendChatMessage('remind me to pay rent');

  await pressButton('Undo');

  expect(await readRecords(services, todoCollection)).toEqual([]);
});

test('Undo works after a restart', async () => {
  const services = await openChatWithRice();
  await sendChatMessage('sold 3 bags of rice');
  await reopenChat(services);

  await pressButton('Undo');

  expect(await readRiceQuantity(services)).toBe(20);
});

test('an undone change offers no Undo after a restart', async () => {
  const services = await openChatWithRice();
  await sendChatMessage('sold 3 bags of rice');
  await pressButton('Undo');

  await reopenChat(services);

  expect(screen.getByText('Undone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo reverses once when it is pressed again after a failed write', async () => {
  const services = await openChatWithRice();
  await sendChatMessage('sold 3 bags of rice');
  services.storage.failNthWrite(2);
  await pressButton('Undo');

  await pressButton('Undo');

  expect(await readRiceQuantity(services)).toBe(20);
});

test.each(WRITES)(
  'Retry records a sale once when %s failed to save',
  async (_, writeOrdinal) => {
    const services = await openChatWithRice();
    services.storage.failNthWrite(writeOrdinal);
    await sendChatMessage('sold 3 bags of rice');

    await pressButton('Retry');
    await advanceTime(500);

    expect(await readRiceQuantity(services)).toBe(17);
    expect(screen.getByTestId('received-message')).toHaveTextContent(/17 bags/);
  },
);

test.each(WRITES)(
  'a restart records a sale once when %s was not saved',
  async (_, writeOrdinal) => {
    const services = await openChatWithRice();
    services.storage.failNthWrite(writeOrdinal);
    await sendChatMessage('sold 3 bags of rice');

    await reopenChat(services);

    expect(await readRiceQuantity(services)).toBe(17);
    expect(screen.getByTestId('received-message')).toHaveTextContent(/17 bags/);
  },
);

test("replies with the inventory's reason when it refuses a move", async () => {
  await openChatWithRice();

  await sendChatMessage('restocked 2 billion bags of rice');

  expect(screen.getByTestId('received-message')).toHaveTextContent(
    /at most 1,000,000,000/,
  );
});

test('announces a new reply to the screen reader', async () => {
  await openChatWithRice();

  await sendChatMessage('12 x 14');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('168'),
  );
});
