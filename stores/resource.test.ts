import { createPagedLoader, createResourceLoader, LOADING } from './resource';

function createList(rows) {
  let resource = LOADING;
  const loader = createPagedLoader({
    fetchPage: async ({ lastItem, limit }) =>
      rows.filter((row) => lastItem === null || row > lastItem).slice(0, limit),
    getResource: () => resource,
    setResource: (nextResource) => {
      resource = nextResource;
    },
  });
  return { ...loader, getData: () => resource.data };
}

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => index);
}

it('drops the result of a superseded load', async () => {
  const setResource = jest.fn();
  const load = createResourceLoader(async (value) => value, setResource);

  await Promise.all([load('first'), load('second')]);

  expect(setResource.mock.calls).toEqual([[{ status: 'ready', data: 'second' }]]);
});

it('reports no further page for exactly one page of rows', async () => {
  const list = createList(buildRows(30));

  await list.reload();

  expect(list.getData().hasMore).toBe(false);
});

it('keeps the loaded pages on reload', async () => {
  const list = createList(buildRows(100));
  await list.reload();
  await list.loadNextPage();

  await list.reload();

  expect(list.getData().items).toEqual(buildRows(60));
});

it('omits a deleted row when the next page is requested during a reload', async () => {
  const rows = buildRows(100);
  const list = createList(rows);
  await list.reload();
  rows.shift();

  await Promise.all([list.reload(), list.loadNextPage()]);

  expect(list.getData().items[0]).toBe(1);
});
