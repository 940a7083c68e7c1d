import { getLineDelays, getRevealDelayMs } from '../../src/domain/pacing';
import { getRuledHistory, listRuledIndexes } from '../../src/domain/round';
import { createAppStore } from '../../src/store/createAppStore';
import { fixtureContent, getScenario } from '../fixtures/fixtureBank';
import {
  answerItem,
  launchApp,
  objectOnGround,
  relaunchApp,
  revealItem,
  startRound,
} from '../support/storeDriver';
import { createTestServices } from '../support/testServices';

const startAtDecision = async (setup) => {
  const app = await launchApp();
  await startRound(app, setup);
  revealItem(app);
  return app;
};

test('no call is accepted before the decision line', async () => {
  const app = await launchApp();
  await startRound(app);
  app.state.withholdObjection();
  objectOnGround(app, 'hearsay');
  expect(app.state.attempts).toEqual([]);
});

test('an item takes one attempt, however many calls race', async () => {
  const app = await startAtDecision({ mode: 'trial' });
  app.state.withholdObjection();
  app.state.withholdObjection();
  app.clock.monotonicMs += 9000;
  app.state.enforceDeadline();
  objectOnGround(app, 'hearsay');
  expect(app.state.attempts).toMatchObject([{ answer: 'withhold' }]);
});

test('Trial counts neither paused time nor time in the picker, and cannot be cancelled', async () => {
  const app = await startAtDecision({ mode: 'trial' });
  app.clock.monotonicMs += 3000;
  app.state.pauseRound();
  app.clock.monotonicMs += 20000;
  app.state.enforceDeadline();
  app.state.resumeRound();
  app.clock.monotonicMs += 500;
  app.state.raiseObjection();
  app.clock.monotonicMs += 20000;
  app.state.cancelObjection();
  app.state.submitGround('hearsay');
  expect(app.state.attempts).toMatchObject([{ answer: 'object', responseMs: 3500 }]);
});

test('a tap after the deadline is a timeout, even before the timer fires', async () => {
  const app = await startAtDecision({ mode: 'trial' });
  app.clock.monotonicMs += 8001;
  objectOnGround(app, 'hearsay');
  expect(app.state.attempts).toMatchObject([
    { answer: 'timeout', responseMs: 8000, groundGiven: null },
  ]);
});

test('Practice has no deadline or response time, and its picker can be cancelled', async () => {
  const app = await startAtDecision();
  app.clock.monotonicMs += 60000;
  app.state.raiseObjection();
  app.state.cancelObjection();
  app.state.withholdObjection();
  expect(app.state.attempts).toMatchObject([{ answer: 'withhold', responseMs: null }]);
});

test('two taps on Start while the bank loads start one round, with no dialog', async () => {
  const store = createAppStore(createTestServices());
  const { startSetupRound } = store.getState();
  expect(await Promise.all([startSetupRound(), startSetupRound()])).toEqual([true, false]);
  expect(store.getState().dialog).toBeNull();
});

test('an export pauses the round', async () => {
  const app = await startAtDecision({ mode: 'trial' });
  await app.state.exportProgress();
  expect(app.state.player.isPaused).toBe(true);
});

test('blank free text is not an attempt', async () => {
  const app = await startAtDecision({ mode: 'recall' });
  app.state.raiseObjection();
  app.state.submitFreeText('  ');
  app.state.submitFreeText(' Objection, heresay! ');
  expect(app.state.attempts).toMatchObject([
    { freeText: 'Objection, heresay!', groundGiven: 'hearsay' },
  ]);
});

test('Pairs shows no ruling until both twins are answered', async () => {
  const app = await startAtDecision({ mode: 'pairs' });
  app.state.withholdObjection();
  expect([app.state.player.phase, listRuledIndexes(app.state.playerRound)]).toEqual([
    'revealing',
    [],
  ]);
  expect(getRuledHistory(app.state)).toEqual({ attempts: [], groundStats: new Map() });
  revealItem(app);
  app.state.withholdObjection();
  expect(getRuledHistory(app.state).attempts).toHaveLength(2);
  expect([app.state.player.phase, listRuledIndexes(app.state.playerRound)]).toEqual([
    'ruling',
    [1],
  ]);
});

test.each([
  [false, ['active']],
  [true, ['abandoned', 'active']],
])(
  'starting a second round with isConfirmed=%s leaves %j',
  async (isConfirmed, expectedStatuses) => {
    const app = await startAtDecision();
    answerItem(app);
    app.state.closePlayer(false);
    const result = app.state.startDrill([getScenario('vague.0')]);
    app.state.dialog.closeDialog(isConfirmed);
    expect(await result).toBe(isConfirmed);
    expect(app.state.rounds.map(({ status }) => status)).toEqual(expectedStatuses);
  },
);

test('a round with no answers resumes after a crash, and is dropped when ended', async () => {
  const app = await relaunchApp(await startAtDecision());
  expect(app.state.openRound.itemIds).toHaveLength(5);
  app.state.endOpenRound();
  expect((await relaunchApp(app)).state.rounds).toEqual([]);
});

test('an update that retires items ends the open round and rebuilds the docket', async () => {
  const app = await launchApp();
  await app.state.startDocket();
  answerItem(app);
  const retiredIds = app.state.openRound.itemIds;
  const scenarios = fixtureContent.scenarios.filter(({ id }) => !retiredIds.includes(id));
  const { state } = await relaunchApp(app, {
    loadBankContent: async () => ({ ...fixtureContent, scenarios }),
  });
  expect([state.openRound, state.attempts]).toEqual([null, app.state.attempts]);
  expect(
    state.docketState.dockets[0].scenarioIds.filter((id) => !retiredIds.includes(id)),
  ).toHaveLength(7);
});

test.each([
  [3, 1200],
  [12, 1200],
  [24, 2400],
  [60, 3600],
])('a line of %i words is followed after %i ms', (wordCount, expectedMs) => {
  expect(getRevealDelayMs('word '.repeat(wordCount), 1200)).toBe(expectedMs);
});

test.each([
  ['normal', 4600],
  ['brisk', 3220],
  ['manual', null],
])('a ten-word hearing line at the %s pace lasts %s ms', (hearingPace, expectedMs) => {
  expect(getLineDelays('running', 'word '.repeat(10), { hearingPace }).textDelayMs).toBe(
    expectedMs,
  );
});
