import * as fc from 'fast-check';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs Reanimated's mock, which runs no frame callback.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// React captures a stack trace for each element, and Jest raises this limit to 100 frames.
Error.stackTraceLimit = 10;

fc.configureGlobal({ seed: 16, numRuns: 100 });
