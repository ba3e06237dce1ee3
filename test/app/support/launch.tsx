import { accountRoutes } from '@meokjul/domain/accounts';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { handwriting } from '../../../dev/server/handwriting';
import { createSend } from '../../../src/infrastructure/http/send';
import { exchange } from '../phone';

// The phone's own entry point runs once, and each launch builds a new app from the adapters that it hands in.
const createApp = jest.spyOn(require('../../../App'), 'createApp');
require('../../../index');
export const [ports] = createApp.mock.lastCall;

export const PASSWORD = 'meokjul-dev';

/** A new project, 망원동 아파트, with a customer and a member of staff of its own. */
export async function newSite(addition = '') {
  const url = `${process.env.TEST_SITES_URL}/${addition}`;
  return JSON.parse(String((await exchange('POST', url, {}).done).bytes));
}

/** Renders the whole app on React Native's renderer, against the real server. */
export function launch() {
  const App = createApp(ports);
  return render(<App />);
}

/** Text outside a Text, which a browser shows and a phone does not. */
const looseText = (node): string[] =>
  (node.children ?? []).flatMap(child =>
    typeof child !== 'string'
      ? looseText(child)
      : node.type === 'Text'
        ? []
        : child,
  );

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  expect(looseText(screen.toJSON())).toEqual([]);
  fireEvent.press(control);
}

/** Presses a button of the open dialog or sheet. */
export const answer = (name: string | RegExp) =>
  waitFor(() =>
    within(screen.getByTestId('modal')).getByRole('button', { name }),
  ).then(fireEvent.press);

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeVisible();

export async function signIn({ email }, password = PASSWORD) {
  await type('이메일', email);
  await type('비밀번호', password);
  await press('로그인');
}

/** Calls the API from another phone. */
export async function elsewhere({ email }) {
  const url = process.env.TEST_SERVER_URL;
  const { accessToken } = await createSend(url)(accountRoutes.logIn, {
    body: { email, password: PASSWORD },
  });
  return createSend(url, { authorization: `Bearer ${accessToken}` });
}

export async function drawSignature() {
  fireEvent(await screen.findByLabelText('서명란'), 'layout', {
    nativeEvent: { layout: handwriting },
  });
  for (const stroke of handwriting.strokes) {
    const [first, ...rest] = stroke.map(([x, y]) => ({ x, y }));
    act(() =>
      fireGestureHandler(
        screen.UNSAFE_getByType(GestureDetector).props.gesture,
        [
          { ...first, state: State.BEGAN },
          ...rest.map(point => ({ ...point, state: State.ACTIVE })),
        ],
      ),
    );
  }
}
