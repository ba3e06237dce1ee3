import '../phone/runtime';
import '../phone/radio';
import '../phone/libraries';
import NetInfo from '@react-native-community/netinfo';
import { configure } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// Metro compiles this import. Here the same styles are registered below.
jest.mock('../../../src/theme/global.css', () => ({}));

configure({ asyncUtilTimeout: 30_000 });
setupAllComponents();

beforeEach(() => {
  registerCSS(process.env.TEST_STYLES, { inlineRem: 16 });
  // A real server answers when it does, so updates arrive outside act(), and tests wait for them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Otherwise it would go on probing the server.
afterEach(() => NetInfo.configure({ useNativeReachability: true }));

// React reports its faults as errors, and NativeWind a class that remounts its view as a log line.
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'log')];
afterEach(() => {
  expect(complaints.flatMap(({ mock }) => mock.calls.map(String))).toEqual([]);
});
