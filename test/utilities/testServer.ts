import { setTimeout as waitRealTime } from 'node:timers/promises';
import { runInThisContext } from 'node:vm';

import { act } from '@testing-library/react-native';

import type { Collection, RemoteIdea } from '@/common/api/ideas';
import { startMemoryServer, type MemoryServer } from '@/dev/server/in-memory/startMemoryServer';
import { requestSignInCode, signIn } from '@/src/actions/cloud/account';
import { setSyncEnabled } from '@/src/actions/cloud/syncStates';
import { loadLibrary } from '@/src/actions/library/loadLibrary';
import { createHttpClient } from '@/src/device/httpClient';
import type { HttpRequest, HttpResponse } from '@/src/services/HttpClient';
import { createRuntime, type Runtime } from '@/src/state/runtime';

import { createFakeServices } from '../fakes/createFakeServices';

export const EMAIL = 'mia@sixteens.test';
export const SERVER_ERROR = { status: 500, headers: {}, data: { message: 'The disk failed.' } };

/** jest-expo replaces `fetch` with a stub, so this is the one outside Jest's sandbox. */
const nodeFetch = runInThisContext('fetch');

type Interceptor = (
  request: HttpRequest,
  send: () => Promise<HttpResponse>,
) => Promise<HttpResponse>;

/** Connects phones under fake timers to the in-memory server, through the app's own HTTP client. */
export class TestServer {
  server!: MemoryServer;
  /** A test replaces it to fail or change chosen requests. */
  interceptRequest!: Interceptor;
  private requestCount = 0;
  private pendingResponses = new Set<Promise<HttpResponse>>();

  async start() {
    jest.useRealTimers();
    this.server = await startMemoryServer();
    this.interceptRequest = (_request, send) => send();
    this.pendingResponses = new Set();
    jest.useFakeTimers();
  }

  createPhone() {
    const client = createHttpClient(this.server.url, nodeFetch);
    const sendRequest = (request: HttpRequest) => {
      const response = this.interceptRequest(request, () => client.sendRequest(request));
      this.requestCount++;
      this.pendingResponses.add(response);
      return response.finally(() => this.pendingResponses.delete(response));
    };
    return createFakeServices({ httpClient: { sendRequest } });
  }

  /** Resolves once no request is under way. The fake clock moves by a few milliseconds. */
  async waitUntilIdle() {
    let previousCount;
    do {
      previousCount = this.requestCount;
      await act(async () => {
        while (this.pendingResponses.size > 0) {
          await Promise.race([Promise.allSettled(this.pendingResponses), waitRealTime(20)]);
          // The server shares the fake timers.
          await jest.advanceTimersByTimeAsync(1);
        }
        await jest.advanceTimersByTimeAsync(10);
      });
    } while (this.requestCount > previousCount);
  }

  /** Lets the requests of `promise` run, and returns its result. */
  async waitFor<Result>(promise: Promise<Result>) {
    return (await Promise.all([promise, this.waitUntilIdle()]))[0];
  }

  /** Runs the timers, and each request that they start. */
  async advanceTime(durationSec: number) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      await this.waitUntilIdle();
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }
    await this.waitUntilIdle();
  }

  async signIn(runtime: Runtime, email = EMAIL) {
    await this.waitFor(requestSignInCode(runtime, email));
    await this.waitFor(signIn(runtime, { email, code: this.server.getCode(email)! }));
  }

  async createSignedInPhone(email = EMAIL) {
    const services = this.createPhone();
    const runtime = createRuntime(services);
    await loadLibrary(runtime);
    await this.signIn(runtime, email);
    return services;
  }

  /** A subscriber's phone with Cloud Sync turned on. */
  async createSyncingPhone(email = EMAIL) {
    await this.server.setSyncActive(email, true);
    const services = await this.createSignedInPhone(email);
    setSyncEnabled(createRuntime(services), true);
    return services;
  }

  /** Reads the server's database directly. */
  async readDocuments(userId: string, collection: Collection): Promise<RemoteIdea[]> {
    const { ideas } = this.server.dependencies.database;
    const ids = (await ideas.listSummaries({ userId, collection })).map(({ id }) => id);
    return (await ideas.listByIds({ userId, collection }, ids)).map(({ json }) => JSON.parse(json));
  }

  /** Returns the requests since the last call, with `*` for each id and key. */
  takeRequests() {
    return this.server.requests.splice(0).map((line) => line.replace(/[\da-f-]{32,}/, '*'));
  }
}

/** Gives each test of the file an empty server. */
export function setUpTestServer() {
  const api = new TestServer();
  beforeEach(() => api.start());
  afterEach(() => api.server.stop());
  return api;
}
