require('react-native-reanimated').setUpTests();

// Jest has no GL context, fonts or wake lock; the browser flows cover what is drawn.
jest.mock('expo-gl', () => ({GLView: 'GLView'}));
jest.mock('expo-font', () => ({useFonts: () => [true, null], isLoaded: () => true}));
jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));
jest.mock('expo-constants', () => ({expoConfig: require('../app.json').expo}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
