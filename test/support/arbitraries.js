import * as fc from 'fast-check';
import { fixtureBank } from '../fixtures/fixtureBank';

export const TODAY = 20825;

/** Converts `[scenario, correct, ageDays]` entries to an attempt log, the oldest first. */
export const createAttemptLog = (entries) =>
  entries
    .toSorted((first, second) => second[2] - first[2])
    .map(([scenario, correct, ageDays], index) => ({
      scenarioId: scenario.id,
      targetGround: scenario.targetGround,
      answer: 'object',
      correct,
      responseMs: null,
      localDay: TODAY - ageDays,
      sortKey: index + 1,
    }));

export const attemptLogArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...fixtureBank.scenarios), fc.boolean(), fc.nat(28)), {
    maxLength: 400,
    size: 'max',
  })
  .map(createAttemptLog);
