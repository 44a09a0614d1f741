import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { shortenLongLists } from '~/api/long-lists';

async function scrolledFar() {
  const [queries, queryKey, queryFn] = [new QueryClient(), ['/transactions'], jest.fn(({ pageParam }) => pageParam)];
  shortenLongLists(queries);
  const list = new InfiniteQueryObserver(queries, {
    queryKey,
    queryFn,
    initialPageParam: 1,
    getNextPageParam: (page) => page + 1,
  });
  const close = list.subscribe(() => undefined);
  for (let page = 0; page < 200; page++) await list.fetchNextPage();
  const pages = () => queries.getQueryData(queryKey).pages;
  expect(pages()).toHaveLength(200);
  return { queries, queryFn: queryFn.mockClear(), close, pages };
}

test('a save reads only the newest pages of a long list again', async () => {
  const { queries, queryFn, pages } = await scrolledFar();
  await queries.invalidateQueries();
  expect(queryFn).toHaveBeenCalledTimes(4);
  expect(pages()).toEqual([1, 2, 3, 4]);
});

test('a closed list keeps only its newest pages', async () => {
  const { close, pages } = await scrolledFar();
  close();
  expect(pages()).toEqual([1, 2, 3, 4]);
});
