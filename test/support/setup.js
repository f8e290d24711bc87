import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
// The real icon re-renders when its font loads, outside any act() scope.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-localization', () => ({
  useCalendars: () => [require('./system').useSystemSettings()],
}));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => require('./system').useSystemSettings().colorScheme,
}));

// Reanimated keeps frame callbacks between tests, so all tests of a file share one fake clock.
jest.useFakeTimers();

const consoleMessages = [];

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-08T14:40:00Z'));
  require('./system').resetSystem();
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output: ${messages.join('\n')}`);
});
