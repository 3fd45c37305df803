const MAX_PAGE_SIZE = 500;

type Result<Data> = Promise<{ data?: Data }>;

/** Returns a response's body: `await getData(api.GET('/me'))`. */
export async function getData<Data>(request: Result<Data>): Promise<Data> {
  return (await request).data as Data;
}

/** Follows `nextCursor` to the end: `listAllPages(page => api.GET('/visits', {params: {query: {series, ...page}}}))`. */
export async function listAllPages<Item>(
  getPage: (page: {
    limit: number;
    cursor?: string;
  }) => Result<{ items: Item[]; nextCursor?: string }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await getData(getPage({ limit: MAX_PAGE_SIZE, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Returns the body of a request that was made with `parseAs: 'blob'`, in base64. */
export async function getBase64(request: Result<Blob>): Promise<string> {
  const blob = await getData(request);
  const dataUri = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
