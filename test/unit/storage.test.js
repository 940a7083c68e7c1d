import * as fc from 'fast-check';
import { ANDROID_LIMITS, createMemoryStorage } from '../../dev/memoryStorage';
import { createSampleRounds, createStorageEntries } from '../../dev/sampleHistory';
import { deriveHistory } from '../../src/domain/round';
import { isRecoveryKey } from '../../src/services/storage/storageKeys';
import { fixtureBank } from '../fixtures/fixtureBank';
import { playSession, sessionArbitrary } from '../support/sessions';
import {
  answerItem,
  completeDocket,
  exportText,
  finishRound,
  getProgress,
  getStorageEntries,
  importText,
  launchApp,
  relaunchApp,
  startRound,
} from '../support/storeDriver';
import { START_MS } from '../support/testServices';

const createSampleStorage = (attemptCount, limits) =>
  createMemoryStorage({
    ...limits,
    entries: createStorageEntries({
      rounds: createSampleRounds({
        bank: fixtureBank,
        attemptCount,
        dayCount: 20,
        nowMs: START_MS,
      }),
    }),
  });

const READ_KEYS = [
  'attempts.v1',
  'attempts.v1.000001',
  'attempts.v1.000002',
  'rounds.v1',
  'docket.v1',
  'settings.v1',
];

/** Returns entries with a value under each of READ_KEYS: 607 attempts and an unanswered round. */
const createFullEntries = async () => {
  const app = await launchApp({ storage: createSampleStorage(600) });
  await completeDocket(app);
  await startRound(app);
  await app.state.flushWrites();
  return getStorageEntries(app);
};

const changeEveryKey = async (app) => {
  app.state.endOpenRound();
  await startRound(app);
  finishRound(app);
  app.state.updateSettings({ revealMs: 400 });
  await app.state.flushWrites();
};

test('replay and a relaunch equal the live statistics after any answers and deletions', () =>
  fc.assert(
    fc.asyncProperty(sessionArbitrary, async (session) => {
      const app = await playSession(session);
      expect(deriveHistory(app.state.rounds).groundStats).toEqual(app.state.groundStats);
      expect(getProgress(await relaunchApp(app))).toEqual(getProgress(app));
    }),
    { seed: 8, numRuns: 60 },
  ));

describe.each(READ_KEYS)('the key %s', (failingKey) => {
  test.each(['before', 'null'])(
    'is left untouched after a read fault of type %s',
    async (fault) => {
      const entries = await createFullEntries();
      const storage = createMemoryStorage({ entries });
      storage.getFault = ({ method, key }) => method === 'getItem' && key === failingKey && fault;
      const app = await launchApp({ storage });
      expect(app.state.toastMessages).toEqual([expect.stringContaining('could not be read')]);
      await changeEveryKey(app);
      expect(storage.values.get(failingKey)).toBe(entries[failingKey]);
      expect(app.state.hasUnsavedData).toBe(failingKey === 'settings.v1');
      expect(app.state.docketState.dockets[0].scenarioIds).toEqual(
        JSON.parse(entries['docket.v1']).scenarioIds,
      );
      expect((await relaunchApp(app)).state.attempts).toHaveLength(612);
    },
  );

  test.each(['{"truncated', '[1,2]'])('moves to a recovery key when it holds %s', async (text) => {
    const app = await launchApp({
      storage: createMemoryStorage({
        entries: { ...(await createFullEntries()), [failingKey]: text },
      }),
    });
    expect(app.state.toastMessages).toHaveLength(1);
    await changeEveryKey(app);
    const relaunchedApp = await relaunchApp(app);
    expect([...relaunchedApp.storage.values].filter(([key]) => isRecoveryKey(key))).toEqual([
      [expect.stringContaining(failingKey), text],
    ]);
    expect(relaunchedApp.state.toastMessages).toEqual([]);
    expect(getProgress(relaunchedApp)).toEqual(getProgress(app));
  });
});

test('a lost index is rebuilt from the segment keys', async () => {
  const storage = createSampleStorage(1200);
  const indexText = storage.values.get('attempts.v1');
  storage.values.delete('attempts.v1');
  const app = await launchApp({ storage });
  await changeEveryKey(app);
  expect([app.state.attempts.length, storage.values.get('attempts.v1')]).toEqual([1205, indexText]);
});

test('an answer that a full disk refused is flagged, exported, and saved at the next answer', async () => {
  const app = await launchApp();
  await startRound(app);
  app.storage.maxTotalLength = 0;
  answerItem(app);
  await app.state.flushWrites();
  expect(app.state.hasUnsavedData).toBe(true);
  expect(JSON.parse(await exportText(app)).attempts).toHaveLength(1);
  app.storage.maxTotalLength = Infinity;
  app.state.resumeRound();
  answerItem(app);
  await new Promise(setImmediate);
  expect(app.state.hasUnsavedData).toBe(false);
  expect((await relaunchApp(app)).state.attempts).toHaveLength(2);
});

test('reset works on a full disk, and removes only the keys of this app', async () => {
  const storage = createSampleStorage(1200);
  storage.values.set('other-app', 'kept').set('recovery.v1.settings.v1.1', 'old');
  const app = await launchApp({ storage });
  await changeEveryKey(app);
  storage.maxTotalLength = storage.getTotalLength();
  await app.state.resetProgress();
  expect(getProgress(await relaunchApp(app))).toEqual(getProgress(await launchApp()));
  expect([...storage.values.keys()].sort()).toEqual(['attempts.v1', 'docket.v1', 'other-app']);
});

test("50,000 attempts survive export, import and relaunch within Android's default limits", async () => {
  const storage = createSampleStorage(50000, ANDROID_LIMITS);
  const app = await launchApp({ storage });
  expect(storage.getTotalLength() / 50000).toBeLessThanOrEqual(50);
  const text = await exportText(app);
  expect(await importText(app, text)).toEqual([
    expect.stringContaining('The backup holds 50,000 attempts'),
  ]);
  const relaunchedApp = await launchApp({ storage });
  expect(relaunchedApp.state.attempts).toHaveLength(50000);
  expect((await exportText(relaunchedApp)) === text).toBe(true);
});
