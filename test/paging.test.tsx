import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { listPageItems, loadNextPage, usePagedQuery } from '../src/hooks/usePagedQuery';
import { queryClient } from '../src/services/api/queryClient';
import './support/renderApp';

const FIRST_PAGE = { items: ['a'], nextCursor: 'b' };
const LAST_PAGE = { items: ['b'], nextCursor: null };

async function renderWithFailedSecondPage() {
  jest.useFakeTimers();
  const fetchPage = jest.fn(async (cursor?: string) => (cursor ? LAST_PAGE : FIRST_PAGE));
  // The spread reads every property, so that each change of the query renders.
  const { result } = renderHook(() => ({ ...usePagedQuery({ queryKey: ['list'], fetchPage }) }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  fetchPage.mockRejectedValueOnce(new Error('Timeout'));
  loadNextPage(result.current);
  await waitFor(() => expect(result.current.isError).toBe(true));
  return { result, fetchPage };
}

test('a failed page is not retried automatically', async () => {
  const { result, fetchPage } = await renderWithFailedSecondPage();

  await act(async () => loadNextPage(result.current));

  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test('a failed page loads when the list reaches its end during a refetch', async () => {
  const { result, fetchPage } = await renderWithFailedSecondPage();
  fetchPage.mockReturnValueOnce(new Promise(() => undefined));
  void result.current.refetch();
  await waitFor(() => expect(result.current.isFetching).toBe(true));

  loadNextPage(result.current);

  await waitFor(() => expect(listPageItems(result.current.data)).toEqual(['a', 'b']));
});
