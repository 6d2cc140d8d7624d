import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Networking } from 'react-native';

interface NativeRequest {
  id: number;
  url: string;
  headers: Record<string, string>;
  body: unknown;
}

let lastRequestId = 0;

/**
 * Installs React Native's own XMLHttpRequest and FormData, and replaces only the native module below
 * them. The test answers each request.
 */
export function mockNativeNetwork() {
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  const requests: NativeRequest[] = [];
  jest.spyOn(Networking, 'abortRequest').mockImplementation(() => undefined);
  jest
    .spyOn(Networking, 'addListener')
    .mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener));
  jest
    .spyOn(Networking, 'sendRequest')
    .mockImplementation(
      (
        _method,
        _trackingName,
        url,
        headers,
        body,
        _responseType,
        _isIncremental,
        _timeout,
        onCreated,
      ) => {
        const id = (lastRequestId += 1);
        requests.push({ id, url, headers, body });
        onCreated(id);
      },
    );

  return {
    requests,
    async waitForRequest(index: number) {
      await waitFor(() => expect(requests.length).toBeGreaterThan(index), { interval: 1 });
      return requests[index];
    },
  };
}

export function sendResponse(
  { id, url }: NativeRequest,
  status: number,
  body: object | string,
  headers = {},
) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, headers, url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, text]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, '', false]);
}

export function failRequest({ id }: NativeRequest) {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'Connection reset', false]);
}

export function reportUploadProgress({ id }: NativeRequest, sentBytes: number, totalBytes: number) {
  DeviceEventEmitter.emit('didSendNetworkData', [id, sentBytes, totalBytes]);
}
