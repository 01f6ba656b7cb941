import { act, renderHook } from '@testing-library/react-native';
import { createTestDatabase } from '../../test/memoryStorage';
import { observeNewestSessions } from './sessionReads';
import { DatabaseContext, FIRST_RESULT_TIMEOUT_MS, useDatabaseQuery } from './useDatabaseQuery';

afterEach(() => jest.useRealTimers());

test('returns an error when the query fails', () => {
  jest.useFakeTimers();
  const database = createTestDatabase();
  jest
    .spyOn(database.adapter.underlyingAdapter, 'query')
    .mockImplementation((_, callback) => callback({ error: new Error('disk I/O error') }));
  const { result } = renderHook(() => useDatabaseQuery(observeNewestSessions, 1), {
    wrapper: ({ children }) => <DatabaseContext value={database}>{children}</DatabaseContext>,
  });

  act(() => jest.advanceTimersByTime(FIRST_RESULT_TIMEOUT_MS));

  expect(result.current.error).toMatchObject({ name: 'TimeoutError' });
});
