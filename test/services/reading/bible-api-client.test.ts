import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createBibleApiClient } from '@/services/reading/bible-api-client';
import { createResponse, createVerse, JOHN_3 } from '@/test/lib/reading/response-fixtures';

const CONTENT = [createVerse(1, 'First.')];

let server: Server;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createBibleApiClient(`http://127.0.0.1:${port}`);
}

function createResponder(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('returns the parsed chapter', async () => {
  const client = await startServer(createResponder(200, JSON.stringify(createResponse(CONTENT))));
  await expect(client.fetchChapter('en', JOHN_3)).resolves.toEqual({
    translationId: 'eng_asv',
    bookCode: 'JHN',
    chapter: 3,
    blocks: [{ type: 'paragraph', spans: [{ verse: 1, text: 'First.', isVerseStart: true }] }],
  });
});

test('requests the translation of the locale', async () => {
  const client = await startServer(
    createResponder(200, JSON.stringify(createResponse(CONTENT, 'fr')))
  );
  const [[request]] = await Promise.all([
    once(server, 'request'),
    client.fetchChapter('fr', JOHN_3),
  ]);
  expect(request.url).toBe('/api/fra_lsg/JHN/3.json');
});

test('rejects a non-2xx status', async () => {
  const client = await startServer(createResponder(503, 'Unavailable'));
  await expect(client.fetchChapter('en', JOHN_3)).rejects.toMatchObject({ status: 503 });
});

test('rejects an HTML page with status 200', async () => {
  const client = await startServer(createResponder(200, '<!doctype html><title>Not found</title>'));
  await expect(client.fetchChapter('en', JOHN_3)).rejects.toMatchObject({ name: 'ZodError' });
});

test('rejects a response for another chapter', async () => {
  const client = await startServer(createResponder(200, JSON.stringify(createResponse(CONTENT))));
  await expect(client.fetchChapter('en', { bookCode: 'JHN', chapter: 4 })).rejects.toThrow(
    'Expected chapter eng_asv/JHN/4, received eng_asv/JHN/3'
  );
});

test('rejects when the server is unreachable', async () => {
  const client = await startServer(createResponder(200, ''));
  await once(server.close(), 'close');
  await expect(client.fetchChapter('en', JOHN_3)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

describe('a slow server', () => {
  /** Resolves once the server holds the request, with the client's timeout on the fake clock. */
  async function startPendingRequest() {
    const client = await startServer(() => {});
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const result = client.fetchChapter('en', JOHN_3);
    const [, response] = await once(server, 'request');
    return { result, response };
  }

  test('can answer until just before 10 seconds', async () => {
    const { result, response } = await startPendingRequest();
    jest.advanceTimersByTime(9_999);
    response.end(JSON.stringify(createResponse(CONTENT)));
    await expect(result).resolves.toMatchObject({ chapter: 3 });
  });

  test('is aborted after 10 seconds without a response', async () => {
    const { result } = await startPendingRequest();
    jest.advanceTimersByTime(10_000);
    await expect(result).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });

  test('is aborted after 10 seconds in total while it sends the body', async () => {
    const { result, response } = await startPendingRequest();
    jest.advanceTimersByTime(6_000);
    await new Promise((resolve) => response.write('{"chapter":', resolve));
    jest.advanceTimersByTime(4_000);
    await expect(result).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });
});
