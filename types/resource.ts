export type Resource<Data> =
  { status: 'loading' } | { status: 'error' } | { status: 'ready'; data: Data };

export interface PagedList<Item> {
  items: Item[];
  hasMore: boolean;
}

/** Selects at most limit rows that sort after lastItem, or from the start when it is null. */
export interface PageRequest<Item> {
  lastItem: Item | null;
  limit: number;
}
