import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../../src/services/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

test('disables the third-party reachability check', () => {
  createConnectivity();

  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = netInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribing removes the system listener', () => {
  const removeListener = jest.fn();
  netInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('refreshing queries the system again', async () => {
  await createConnectivity().refreshState();

  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});
