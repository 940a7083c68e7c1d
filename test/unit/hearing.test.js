import { annotateRecord, getBestScores } from '../../src/domain/hearing';
import { getScore, listRuledIndexes } from '../../src/domain/round';
import { getVisibleLines } from '../../src/domain/transcript';
import { fixtureBank } from '../fixtures/fixtureBank';
import { getProgress, launchApp, objectOnGround, relaunchApp } from '../support/storeDriver';

/** Plays the fixture hearing, objecting where `getGroundId(lineKey)` says. Returns the keys heard. */
const playHearing = async (app, getGroundId) => {
  const heardKeys = [];
  await app.state.startHearing(fixtureBank.hearings[0]);
  app.state.finishLine();
  while (app.state.player.phase !== 'finished') {
    const { key } = getVisibleLines(fixtureBank, app.state.playerRound, app.state.player).at(-1);
    heardKeys.push(key);
    if (getGroundId(key)) {
      objectOnGround(app, getGroundId(key));
      app.state.dismissRuling();
    } else {
      app.state.finishLine();
    }
  }
  app.state.closePlayer(true);
  return heardKeys;
};

const listOutcomes = (round) =>
  annotateRecord(fixtureBank, round).flatMap(({ annotation }) => annotation?.outcome ?? []);

test('a sustained question is not answered, and a missed one is answered in silence', async () => {
  const app = await launchApp();
  const heardKeys = await playHearing(app, (key) => key === '0.1' && 'hearsay');
  const [round] = app.state.rounds;
  expect(heardKeys).toEqual(['0.0', '0.1', '1.0', '1.1', '1.2', '2.0', '2.1', '2.2']);
  expect(listOutcomes(round)).toEqual(['caught', 'trapAvoided', 'waived']);
  expect(listRuledIndexes(round)).toEqual([0]);
  expect(app.state.groundStats.get('hearsay')).toMatchObject({ attempts: 3, correctCount: 2 });
});

test('objections on other lines are stored on the round, and are not attempts', async () => {
  const app = await launchApp();
  await playHearing(app, (key) => ['0.0', '2.1', '2.2'].includes(key) && 'vague');
  const [round] = app.state.rounds;
  expect(listOutcomes(round)).toEqual([
    'needless',
    'waived',
    'trapAvoided',
    'wrongGround',
    'untimely',
  ]);
  expect([round.attempts.length, getScore(round).callCount]).toEqual([3, 5]);
  expect(getProgress(await relaunchApp(app))).toEqual(getProgress(app));
});

test('objecting to every line scores below never objecting, and the best score is kept', async () => {
  const app = await launchApp();
  await playHearing(app, () => null);
  await playHearing(app, () => 'hearsay');
  expect(app.state.rounds.map((round) => getScore(round).ratio)).toEqual([1 / 3, 2 / 7]);
  expect(getBestScores(app.state.rounds)).toEqual(new Map([['h01', 1 / 3]]));
});
