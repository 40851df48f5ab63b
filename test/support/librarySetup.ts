import 'react-native-gesture-handler/jestSetup';

// The library's own set-up for Jest, where there are no native views for it to measure.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
