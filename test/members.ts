import { act, screen, userEvent, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { generateCredentials } from '../src/features/members/credentials';
import {
  CREDENTIALS_SECRET_KEY,
  MEMBERSHIP_KEY,
  membershipCollection,
} from '../src/features/members/schemas';
import { buildMember, buildPage } from './communityRecords';
import { createFakeServices } from './fakes/fakeServices';
import { seedRecords } from './records';
import { advanceTime, fillField, pressButton } from './renderApp';

export const NO_CONNECTION_TEXT = 'No connection — this tool needs internet';

/** Returns the services of a phone on which Amina has joined an empty community. */
export async function createMemberServices(profile = {}) {
  const services = createFakeServices();
  const member = buildMember({ nickname: 'Amina', ...profile });
  await services.secrets.setSecret(
    CREDENTIALS_SECRET_KEY,
    JSON.stringify(generateCredentials()),
  );
  await seedRecords(
    services,
    membershipCollection,
    [{ status: 'active', member }],
    () => MEMBERSHIP_KEY,
  );
  services.api.setSuccess('getOwnProfile', member);
  services.api.setSuccess('updateOwnProfile', ({ body }) =>
    Object.assign(member, body),
  );
  services.api.setSuccess('listTopics', buildPage([]));
  return { services, api: services.api, member };
}

export async function setOnline(services, isOnline: boolean) {
  await act(async () => services.connectivity.setOnline(isOnline));
  await advanceTime(0);
}

/** Notifies the listeners that are still subscribed to React Native's mock of `AppState`. */
export async function setAppState(appState: 'active' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () =>
    activeCalls.forEach(([, listener]) => listener(appState)),
  );
  await advanceTime(0);
}

/** Sends `text` from the composer named `label`. */
export async function sendText(label: string, text: string) {
  await fillField(label, text);
  await pressButton('Send');
}

export async function confirmDialog(title: string, buttonName: string) {
  const dialog = within(await screen.findByLabelText(title));
  await userEvent.press(dialog.getByRole('button', { name: buttonName }));
  await advanceTime(0);
}

export function listRequestBodies(api, operationId: string) {
  return api.getRequests(operationId).map(request => request.body);
}
