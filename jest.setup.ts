import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  // The library's mock omits these two exports.
  createAnimatedComponent: (component: unknown) => component,
  useReducedMotion: () => false,
}));

// @react-navigation/stack imports the deprecated InteractionManager, which warns in every suite.
const logWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((message: unknown, ...details: unknown[]) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
});
