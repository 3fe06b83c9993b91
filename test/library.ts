import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, renderTool } from './renderApp';

export async function selectTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
  await advanceTime(0);
}

export async function pressText(text: RegExp) {
  await userEvent.press(await screen.findByText(text));
  await advanceTime(0);
}

/** Renders the app and searches the Bible for `query`. */
export async function renderSearch(query: string) {
  const app = await renderTool('Library');
  await pressButton('Search');
  await fillField('Search the Bible', query);
  await advanceTime(200);
  return app;
}

/** Renders the app with the reader open at `reference`. */
export async function renderReader(reference: string) {
  const app = await renderSearch(reference);
  await pressButton(new RegExp(`^${reference}`));
  return app;
}
