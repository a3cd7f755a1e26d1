import { device } from '#test/jest/device';
import { api, OFFLINE, pagedList } from './api';
import { selectIsOnline } from './offline/connection';
import { FORMAT_VERSION } from './offline/persistence';
import { selectUnsentCount } from './slices';
import { openStore } from './store';
import { selectSession, selectUser, signedIn } from './users/session';
import { endSession, onSessionEnd } from './users/signOut';

jest.mock('./slices', () => {
  const reducer = (notes = [], { type, note }) => (type === 'noted' ? [...notes, note] : notes);
  const countUnsent = (state) => state.notes.length;
  return {
    accountSlices: [{ slice: { reducerPath: 'notes', reducer }, isSaved: true, countUnsent }],
    selectUnsentCount: countUnsent,
  };
});

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    kept: build.query({ query: (name) => `/${name}`, providesTags: [OFFLINE] }),
    passing: build.query({ query: () => '/passing' }),
    long: pagedList(build, { query: () => ({ url: '/long' }), providesTags: [OFFLINE] }),
  }),
});

const anne = { id: 'anne', locale: 'fr' };
const bruno = { id: 'bruno', locale: 'en' };

const answer = (reply) => (globalThis.fetch = async (request) => reply(request));
const answerJson = (body, status = 200) => answer(() => new Response(JSON.stringify(body), { status }));
const written = () => jest.advanceTimersByTimeAsync(100);
const restart = () => written().then(openStore);
const savedText = () => written().then(() => device.storage.get('persist:copro'));
const dataIn = (store, endpoint, arg) => endpoint.select(arg)(store.getState()).data;

let store;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  answerJson(null);
  store = await openStore();
  store.dispatch(signedIn(anne));
});
afterEach(() => jest.clearAllTimers());

describe('what is saved', () => {
  test('only replies marked for offline use, and they never expire', async () => {
    answerJson({ word: 'kept' });
    await store.dispatch(endpoints.kept.initiate('list'));
    answerJson({ word: 'secret' });
    await store.dispatch(endpoints.passing.initiate());
    expect(await savedText()).not.toContain('secret');

    const next = await restart();
    await jest.advanceTimersByTimeAsync(7 * 24 * 3600_000);
    expect(dataIn(next, endpoints.kept, 'list')).toEqual({ word: 'kept' });
  });

  test('a failed refresh keeps the last reply, and a 404 drops it for good', async () => {
    answerJson({ word: 'kept' });
    await Promise.all(['failing', 'gone'].map((name) => store.dispatch(endpoints.kept.initiate(name))));
    answer(({ url }) => new Response('{"code":"x"}', { status: url.endsWith('gone') ? 404 : 500 }));
    await Promise.all(
      ['failing', 'gone'].map((name) => store.dispatch(endpoints.kept.initiate(name, { forceRefetch: true }))),
    );

    answer(() => Promise.reject(new Error('offline')));
    await store.dispatch(endpoints.kept.initiate('gone', { forceRefetch: true }));

    const next = await restart();
    expect(dataIn(next, endpoints.kept, 'failing')).toEqual({ word: 'kept' });
    expect(dataIn(next, endpoints.kept, 'gone')).toBeUndefined();
  });

  test('a long list keeps its first pages, and the oldest replies give way when room runs out', async () => {
    answerJson({ text: 'x'.repeat(400_000) });
    for (const name of ['oldest', 'older', 'newest']) {
      await store.dispatch(endpoints.kept.initiate(name));
      await written();
    }
    answer(({ url }) => new Response(JSON.stringify({ items: [url], next: String(url.length) })));
    for (let page = 0; page < 4; page += 1)
      await store.dispatch(endpoints.long.initiate(undefined, { direction: 'forward' }));

    const next = await restart();
    expect(dataIn(next, endpoints.long).pages).toHaveLength(2);
    expect(['oldest', 'older', 'newest'].map((name) => !!dataIn(next, endpoints.kept, name))).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('a refresh writes to the device only if it brings something new', async () => {
    const refresh = () => store.dispatch(endpoints.kept.initiate('list', { forceRefetch: true }));
    answerJson({ word: 'first' });
    await refresh();
    await written();
    device.storage.clear();

    await refresh();
    expect(await savedText()).toBeUndefined();
    answerJson({ word: 'second' });
    await refresh();
    expect(await savedText()).toContain('second');
  });

  test('another format drops the cache, and keeps the session and unsent work', async () => {
    answerJson({ word: 'kept' });
    await store.dispatch(endpoints.kept.initiate('list'));
    store.dispatch({ type: 'noted', note: 'leak' });
    const saved = JSON.parse(await savedText());
    device.storage.set(
      'persist:copro',
      JSON.stringify({ ...saved, _persist: JSON.stringify({ version: FORMAT_VERSION + 1 }) }),
    );

    const next = await openStore();
    expect(dataIn(next, endpoints.kept, 'list')).toBeUndefined();
    expect(next.getState()).toMatchObject({ session: { user: anne }, notes: ['leak'] });
  });

  test('unreadable storage starts the app signed out', async () => {
    await written();
    device.storage.set('persist:copro', '{"session":');
    jest.spyOn(console, 'log').mockImplementationOnce(() => {});
    expect(selectUser((await openStore()).getState())).toBeNull();
  });
});

describe('the end of a session', () => {
  test('expiry keeps unsent work for that account alone, across restarts', async () => {
    store.dispatch({ type: 'noted', note: 'leak' });
    await store.dispatch(endSession('expired'));

    const next = await restart();
    next.dispatch(signedIn(bruno));
    expect(selectUnsentCount(next.getState())).toBe(0);
    await next.dispatch(endSession('signedOut'));
    next.dispatch(signedIn(anne));
    expect(next.getState().notes).toEqual(['leak']);
  });

  test('sign-out leaves nothing of the account in storage', async () => {
    answerJson({ word: 'private' });
    await store.dispatch(endpoints.kept.initiate('list'));
    store.dispatch({ type: 'noted', note: 'leak' });
    expect(await savedText()).toMatch(/private/);

    await store.dispatch(endSession('signedOut'));
    expect(await savedText()).not.toMatch(/private|leak|anne/);
  });

  test('an expiry while a deletion is only requested keeps the unsent work', async () => {
    store.dispatch(signedIn({ ...anne, deletionRequestedAt: '2027-01-05T08:00:00Z' }));
    store.dispatch({ type: 'noted', note: 'leak' });
    answerJson({ code: 'signed_out' }, 401);
    await store.dispatch(endpoints.kept.initiate('list'));
    store.dispatch(signedIn(anne));
    expect(store.getState().notes).toEqual(['leak']);
  });

  test('a completed deletion leaves nothing, not even unsent work', async () => {
    store.dispatch({ type: 'noted', note: 'leak' });
    answerJson({ code: 'account_deleted' }, 401);
    await store.dispatch(endpoints.kept.initiate('list'));
    expect(selectSession(store.getState())).toMatchObject({ user: null, endReason: 'deleted' });
    expect(await savedText()).not.toMatch(/leak|anne/);
  });

  test('several 401s cause one teardown', async () => {
    const cleanUp = jest.fn();
    const remove = onSessionEnd(cleanUp);
    answerJson({ code: 'signed_out' }, 401);
    await Promise.all(['a', 'b', 'c'].map((name) => store.dispatch(endpoints.kept.initiate(name))));
    remove();
    expect(cleanUp).toHaveBeenCalledTimes(1);
    expect(selectSession(store.getState())).toMatchObject({ user: null, endReason: 'expired' });
  });

  test.each([200, 401])('a late %d for the last account does nothing to the next', async (status) => {
    let reply;
    answer(() => new Promise((resolve) => (reply = resolve)));
    const request = store.dispatch(endpoints.kept.initiate('list'));
    await written();
    await store.dispatch(endSession('expired'));
    store.dispatch(signedIn(bruno));
    reply(new Response('{"word":"private"}', { status }));
    await request;
    expect(await savedText()).not.toContain('private');
    expect(selectUser(store.getState())).toEqual(bruno);
  });
});

test.each([
  ["a proxy's error page", 502, '<h1>Bad gateway</h1>', false],
  ["a Wi-Fi network's log-in page", 200, '<h1>Welcome</h1>', false],
  ["the portal's own refusal", 503, '{"code":"chat_unavailable"}', true],
])('%s (%d) decides whether the app is online', async (_name, status, body, isOnline) => {
  answer(() => new Response(body, { status }));
  const { error } = await store.dispatch(endpoints.passing.initiate());
  expect(error).toBeDefined();
  expect(selectIsOnline(store.getState())).toBe(isOnline);
});
