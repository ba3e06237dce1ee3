// React Native's own fetch, XMLHttpRequest, FormData, WebSocket, URL and AbortController, in place of Node's.
// eslint-disable-next-line @react-native/no-deep-imports
import 'react-native/Libraries/Core/setUpXHR';
import { globals, methods, statics } from './notInHermes.json';

const remove = (owner: object, names: string[]) =>
  names.forEach(name => delete owner[name]);

remove(globalThis, globals);
for (const [owner, names] of Object.entries(statics)) {
  remove(globalThis[owner], names);
}
for (const [owner, names] of Object.entries(methods)) {
  remove(globalThis[owner].prototype, names);
}

// A phone set to Korean.
const { DateTimeFormat } = Intl;
jest
  .spyOn(Intl, 'DateTimeFormat')
  .mockImplementation(() => new DateTimeFormat('ko-KR'));

// An app's timers end with its process. Here they would keep Jest waiting.
const timers = [];
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (...given) => {
  timers.push(startTimer(...given));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));
