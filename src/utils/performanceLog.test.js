import { MAX_EVENTS_PER_REPORT } from '#domain/performance';
import { recordError, recordPageRequested, recordPageShown, takeEvents } from './performanceLog';

test('an error keeps its type and place, and none of its message', () => {
  const message = 'No tenant lea@example.com in notes.js:1:2';
  const stack = `TypeError: ${message}\n    at save (address at /data/app/index.android.bundle:1:2345)`;
  recordError(Object.assign(new TypeError(message), { stack }));
  recordError(Object.assign(new Error(), { name: 'lea@example.com', stack: undefined }));
  recordError('lea@example.com');

  const unknown = { page: 'App', errorType: 'Error', errorPlace: null };
  expect(takeEvents().errors).toEqual([
    { page: 'App', errorType: 'TypeError', errorPlace: 'index.android.bundle:1:2345' },
    unknown,
    unknown,
  ]);
  expect(takeEvents()).toBeNull();
});

test('a flood of errors still fits one report', () => {
  for (let count = 0; count < 1000; count += 1) recordError(new Error());
  expect(takeEvents().errors).toHaveLength(MAX_EVENTS_PER_REPORT);
});

test('the first page ends the start-up, and a later one is timed only from a navigation', () => {
  jest.useFakeTimers({ doNotFake: ['performance'] });
  recordPageShown('SignIn');
  recordPageShown('Home');
  recordPageRequested();
  recordPageShown('Profile');
  jest.runAllTimers();
  expect(takeEvents().timings).toMatchObject([
    { kind: 'startup', page: 'SignIn' },
    { kind: 'page', page: 'Profile' },
  ]);
  jest.useRealTimers();
});
