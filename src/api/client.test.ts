/** Runs the client on the fetch polyfill that React Native uses, down to the XMLHttpRequest that reaches native code. */
import { fetch, Headers, Request, Response } from 'whatwg-fetch';
import { createApiClient } from './client';
import { ApiError, UnreachableError } from './errors';
import { listAllPages } from './responses';

const queuedResponses: { status: number; contentType: string; body: string }[] =
  [];
const sentBodies: unknown[] = [];

class FakeXmlHttpRequest {
  status = 0;
  responseText = '';
  private contentType = '';
  onload = () => {};
  open = () => {};
  setRequestHeader = () => {};
  getAllResponseHeaders = () => `Content-Type: ${this.contentType}`;

  send(body: unknown) {
    const response = queuedResponses.shift()!;
    sentBodies.push(body);
    this.status = response.status;
    this.contentType = response.contentType;
    this.responseText = response.body;
    this.onload();
  }
}

Object.assign(globalThis, {
  fetch,
  Headers,
  Request,
  Response,
  XMLHttpRequest: FakeXmlHttpRequest,
});
const api = createApiClient({ baseUrl: 'https://api.test' });

function queueJsonResponse(status: number, body: unknown) {
  queuedResponses.push({
    status,
    contentType: 'application/json; charset=utf-8',
    body: JSON.stringify(body),
  });
}

test('a FormData reaches the native layer as the same object, so a {uri} part stays intact', async () => {
  const form = new FormData();
  queueJsonResponse(201, {});

  await api.POST('/records/{id}/photos', {
    params: { path: { id: '1' } },
    body: { image: '' },
    bodySerializer: () => form,
  });

  expect(sentBodies.at(-1)).toBe(form);
});

test('an error body rejects with an ApiError', async () => {
  queueJsonResponse(404, { code: 'not_found', message: '' });

  await expect(api.GET('/me')).rejects.toBeInstanceOf(ApiError);
});

test.each([200, 401, 502])(
  'HTML with status %i counts as unreachable',
  async status => {
    queuedResponses.push({
      status,
      contentType: 'text/html',
      body: '<html></html>',
    });

    await expect(api.GET('/me')).rejects.toBeInstanceOf(UnreachableError);
  },
);

test("JSON that is not the API's error body counts as unreachable", async () => {
  queueJsonResponse(401, { error: 'proxy authentication required' });

  await expect(api.GET('/me')).rejects.toBeInstanceOf(UnreachableError);
});

test('listAllPages follows nextCursor to the end', async () => {
  queueJsonResponse(200, { items: [1], nextCursor: 'next' });
  queueJsonResponse(200, { items: [2] });

  const actual = await listAllPages(query =>
    api.GET('/visits', { params: { query } }),
  );

  expect(actual).toEqual([1, 2]);
});
