import { request, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import WebSocket from 'ws';
import { readUri, writeFile } from './disk';

const BOUNDARY = 'between-the-parts';

const emit = (event: string, payload: unknown) =>
  DeviceEventEmitter.emit(event, payload);

let hasSignal = true;
let lastId = 0;
const sockets = new Map<number, WebSocket>();
const exchanges = new Map<number, { stop(): void }>();

/** The server's answers during this test, each as `200 GET /path`. */
export const answers: string[] = [];

/** One real HTTP request, as the phone's native side makes it. */
export function exchange(method: string, url: string, headers, body?) {
  const sending = request(url, { method, headers, agent: false });
  const stop = () => sending.destroy(new Error('The link broke'));
  const done = new Promise<IncomingMessage>((resolve, reject) =>
    sending.on('response', resolve).on('error', reject),
  ).then(async reply => {
    const status = reply.statusCode;
    answers.push(`${status} ${method} ${sending.path}`);
    return { status, headers: reply.headers, bytes: await buffer(reply) };
  });
  hasSignal ? sending.end(body) : stop();
  return { done, stop };
}

const multipart = parts =>
  Buffer.concat(
    [
      ...parts.flatMap(({ headers, string, uri }) => [
        `--${BOUNDARY}\r\n`,
        ...Object.entries(headers).map(header => `${header.join(': ')}\r\n`),
        '\r\n',
        string ?? readUri(uri),
        '\r\n',
      ]),
      `--${BOUNDARY}--\r\n`,
    ].map(piece => Buffer.from(piece)),
  );

Object.assign(NativeModules.Networking, {
  sendRequest({ method, url, headers, data, responseType }, onCreated) {
    const id = ++lastId;
    const sent = data.formData
      ? exchange(
          method,
          url,
          {
            ...headers,
            'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
          },
          multipart(data.formData),
        )
      : exchange(method, url, headers, data.string);
    exchanges.set(id, sent);
    onCreated(id);
    sent.done.then(
      reply => {
        emit('didReceiveNetworkResponse', [id, reply.status, reply.headers]);
        if (responseType !== 'blob') {
          const encoding = responseType === 'text' ? 'utf8' : 'base64';
          emit('didReceiveNetworkData', [id, reply.bytes.toString(encoding)]);
        }
        emit('didCompleteNetworkResponse', [id]);
      },
      error => emit('didCompleteNetworkResponse', [id, error.message]),
    );
  },
  abortRequest: id => exchanges.get(id).stop(),
});

Object.assign(NativeModules.WebSocketModule, {
  connect(url, _protocols, _options, id) {
    const socket = new WebSocket(url)
      .on('open', () => emit('websocketOpen', { id }))
      .on('message', data =>
        emit('websocketMessage', { id, type: 'text', data: String(data) }),
      )
      .on('error', ({ message }) => emit('websocketFailed', { id, message }))
      .on('close', code => emit('websocketClosed', { id, code }));
    sockets.set(id, socket);
    if (!hasSignal) {
      socket.terminate();
    }
  },
  send: (text, id) => sockets.get(id).send(text),
  close: (code, _reason, id) => sockets.get(id).close(code),
});

// The last test's socket may finish closing after Jest has torn the environment down.
afterAll(() => sockets.forEach(socket => socket.removeAllListeners('close')));

// As on Android, where the system's own verdict says nothing about our server.
const linkState = () => ({ isConnected: hasSignal, isInternetReachable: true });

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => linkState(),
};

export function setSignal(on: boolean) {
  hasSignal = on;
  if (!on) {
    sockets.forEach(socket => socket.terminate());
  }
  emit('netInfo.networkStatusDidChange', linkState());
}

/** react-native-blob-util's download, which saves whatever the server answers. */
export const downloadTo = ({ path }) => ({
  fetch(method: string, url: string, headers) {
    const { done, stop } = exchange(method, url, headers);
    writeFile(path, Buffer.alloc(0));
    const task = done.then(({ status, bytes }) => {
      writeFile(path, bytes);
      return { info: () => ({ status }) };
    });
    return Object.assign(task, { progress: () => task, cancel: stop });
  },
});

beforeEach(() => {
  hasSignal = true;
  answers.length = 0;
});
