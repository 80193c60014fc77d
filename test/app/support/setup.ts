import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 30_000});

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  // Recorded calls would keep every rendered tree in memory.
  jest.clearAllMocks();
});
