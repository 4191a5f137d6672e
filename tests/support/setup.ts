import { configureGlobal } from 'fast-check';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configureGlobal({ seed: 20270108 });

afterEach(() => globalThis.setTimeZone());
