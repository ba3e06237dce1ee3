import { fireEvent, render, screen } from '@testing-library/react-native';
import WebSocket from 'ws';
import { createStore } from 'zustand/vanilla';
import { createApp } from '../../../App';
import { PhoneRemoteImage } from '../../../src/infrastructure/views/PhoneRemoteImage';
import { phoneMemory } from '../../support/phoneMemory';

const Nothing = () => null;

/** What a phone keeps between launches. */
export const newPhone = () => new Map<string, string>();

/** Renders the whole app on React Native's renderer, against the real server. */
export function launch(kept = newPhone(), otherPorts = {}) {
  const { storage, localFiles } = phoneMemory(kept);
  const ports = {
    serverUrl: process.env.TEST_SERVER_URL,
    alerts: {
      tapped: createStore(() => null),
      requestPermission: async () => {},
      isAllowed: async () => true,
      show: async () => {},
      dismiss: async () => {},
      dismissAll: async () => {},
    },
    device: {
      locale: () => 'ko-KR',
      appVersion: () => '1.0.0',
      model: () => 'Jest',
      store: 'ios',
    },
    localFiles,
    network: { watch: () => () => {} },
    openSocket: url => new WebSocket(url),
    secureStore: {
      read: () => storage.get('keychain'),
      write: secret => storage.set('keychain', secret),
      clear: () => storage.remove('keychain'),
    },
    storage,
    Gradient: Nothing,
    RemoteImage: PhoneRemoteImage,
    ...otherPorts,
  };
  const App = createApp(
    Object.fromEntries(
      Object.entries(ports).map(([name, port]) => [name, () => port]),
    ),
  );
  return render(<App />);
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Signs in as one of the sample firm's people. */
export async function signIn(who: string, password = 'meokjul-dev') {
  await type('이메일', `${who}@meokjul.example`);
  await type('비밀번호', password);
  await press('로그인');
}
