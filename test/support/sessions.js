import * as fc from 'fast-check';
import { MODES } from '../../src/constants/modes';
import { answerItem, launchApp, objectOnGround, revealItem, startRound } from './storeDriver';

const MS_PER_HOUR = 3600000;

/** Steps that each move the clock, play part of a round in some mode, and may delete a round. */
export const sessionArbitrary = fc.array(
  fc.record({
    mode: fc.constantFrom(...Object.keys(MODES)),
    results: fc.array(fc.boolean(), { maxLength: 12, size: 'max' }),
    freeText: fc.string({ unit: 'binary', maxLength: 12 }),
    hourCount: fc.oneof(fc.constant(0), fc.integer({ min: -30, max: 60 })),
    deletionIndex: fc.nat(20),
  }),
  { minLength: 1, maxLength: 10 },
);

const startMode = (app, mode) => {
  if (mode === 'docket') return app.state.startDocket();
  if (mode === 'hearing') return app.state.startHearing(app.state.bank.hearings[0]);
  return startRound(app, { mode, groundIds: ['hearsay', 'leading', 'bolstering'] });
};

const makeCall = (app, { mode, freeText }, result) => {
  revealItem(app);
  app.clock.nowMs += 2000;
  app.clock.monotonicMs += result ? 2500 : 9000;
  if (mode === 'hearing') {
    app.state.finishLine();
    if (result) objectOnGround(app, 'hearsay');
  } else if (mode === 'recall') {
    app.state.raiseObjection();
    app.state.submitFreeText(result ? 'hearsay' : `?${freeText}`);
  } else if (mode === 'respond') {
    app.state.raiseObjection();
    app.state.submitResponse(result ? 'withdraw' : 'hearsay.exception');
  } else {
    answerItem(app, result);
  }
  app.state.dismissRuling();
};

/** Returns an app on which `session` was played. Its last round may still be open. */
export const playSession = async (session) => {
  const app = await launchApp();
  app.state.acceptDisclaimer();
  for (const step of session) {
    app.state.endOpenRound();
    app.clock.nowMs += step.hourCount * MS_PER_HOUR;
    app.state.refreshToday();
    if (await startMode(app, step.mode)) {
      step.results.forEach((result) => makeCall(app, step, result));
      app.state.closePlayer(false);
    }
    const round = app.state.rounds[step.deletionIndex];
    if (round) app.state.deleteRound(round.id);
  }
  app.state.refreshToday();
  return app;
};
