import { DeviceEventEmitter } from 'react-native';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import PhoneXmlHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { createWebResources } from '../../../src/services/native/webResources';

const REQUEST_ID = 1;

jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({}));

beforeEach(() => {
  global.XMLHttpRequest = PhoneXmlHttpRequest;
  Networking.abortRequest = jest.fn();
  Networking.sendRequest = (...args) =>
    args.find(argument => typeof argument === 'function')(REQUEST_ID);
});

function requestContentType(eventName: string, ...eventValues) {
  const contentType = createWebResources().getContentType(
    'https://example.com/',
    4000,
  );
  DeviceEventEmitter.emit(eventName, [REQUEST_ID, ...eventValues]);
  return contentType;
}

test.each([
  [200, 'application/zip'],
  [404, null],
])(
  'the content type of a response with status %i is %s',
  async (status, expected) => {
    const headers = { 'content-type': 'application/zip' };

    expect(
      await requestContentType('didReceiveNetworkResponse', status, headers),
    ).toBe(expected);
  },
);

test('aborts the download when the headers arrive', async () => {
  await requestContentType('didReceiveNetworkResponse', 200, {});

  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('returns null when the request fails', async () => {
  expect(
    await requestContentType('didCompleteNetworkResponse', 'timeout', true),
  ).toBeNull();
});
