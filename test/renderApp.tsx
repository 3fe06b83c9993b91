import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import { createFakeServices } from './fakes/fakeServices';

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, bottom: 16, left: 0, right: 0 },
};

/** Renders the whole app at Home, under fake timers. */
export async function renderApp(services = createFakeServices()) {
  jest.useFakeTimers({ now: Date.now() });
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  await advanceTime(0);
  return { services, user: userEvent.setup() };
}

/** Unmounts the app and renders it again over the same storage. */
export function restartApp(services) {
  screen.unmount();
  return renderApp(services);
}

/** Renders the app and presses the button named `toolName` on Home. */
export async function renderTool(
  toolName: string,
  services = createFakeServices(),
) {
  const app = await renderApp(services);
  await pressButton(toolName);
  return app;
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function selectRadio(name: string | RegExp) {
  return pressControl('radio', name);
}

/** Replaces the text of the input labelled `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Runs a row's swipe or drag action as a screen reader does. */
export async function runAccessibilityAction(element, actionName: string) {
  await act(async () =>
    element.props.onAccessibilityAction({ nativeEvent: { actionName } }),
  );
  await advanceTime(0);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
