import { PAGE_SIZE } from '@/constants/limits';
import type { PagedList, PageRequest, Resource } from '@/types/resource';

export const LOADING = { status: 'loading' } as const;

/**
 * Returns a function that runs fetchData and passes the outcome to setResource. The previous data
 * stays visible meanwhile, and the result of a superseded call is dropped.
 */
export function createResourceLoader<Data, Arguments extends unknown[] = []>(
  fetchData: (...parameters: Arguments) => Promise<Data>,
  setResource: (resource: Resource<Data>) => void,
): (...parameters: Arguments) => Promise<void> {
  let latestRequestId = 0;
  return async (...parameters) => {
    latestRequestId += 1;
    const requestId = latestRequestId;
    let resource: Resource<Data>;
    try {
      resource = { status: 'ready', data: await fetchData(...parameters) };
    } catch {
      resource = { status: 'error' };
    }
    if (requestId === latestRequestId) {
      setResource(resource);
    }
  };
}

interface PagedLoaderOptions<Item> {
  fetchPage: (request: PageRequest<Item>) => Promise<Item[]>;
  getResource: () => Resource<PagedList<Item>>;
  setResource: (resource: Resource<PagedList<Item>>) => void;
}

interface PagedLoader {
  /** Reads again as many rows as the list holds, and at least one page. */
  reload: () => Promise<void>;
  loadNextPage: () => Promise<void>;
}

export function createPagedLoader<Item>({
  fetchPage,
  getResource,
  setResource,
}: PagedLoaderOptions<Item>): PagedLoader {
  let latestReload = Promise.resolve();

  const loadAfter = createResourceLoader(async (keptItems: Item[], rowCount: number) => {
    // One extra row shows whether another page exists.
    const rows = await fetchPage({ lastItem: keptItems.at(-1) ?? null, limit: rowCount + 1 });
    return { items: [...keptItems, ...rows.slice(0, rowCount)], hasMore: rows.length > rowCount };
  }, setResource);

  return {
    reload() {
      const resource = getResource();
      const loadedCount = resource.status === 'ready' ? resource.data.items.length : 0;
      latestReload = loadAfter([], Math.max(loadedCount, PAGE_SIZE));
      return latestReload;
    },
    async loadNextPage() {
      // Appending during a reload would supersede it and keep outdated rows.
      await latestReload;
      const resource = getResource();
      if (resource.status === 'ready' && resource.data.hasMore) {
        await loadAfter(resource.data.items, PAGE_SIZE);
      }
    },
  };
}
