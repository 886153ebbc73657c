/* global jest */

// The real provider renders nothing until the phone has reported its insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
