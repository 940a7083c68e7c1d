import { DOCKET_SIZE } from '../src/constants/modes';
import { DEFAULT_SETTINGS } from '../src/constants/settings';
import { getLocalDay } from '../src/domain/calendar';
import { createAttempt } from '../src/domain/grading';
import { abandonRound, appendAttempt, createRound, isOpen } from '../src/domain/round';
import { createSegmentLog } from '../src/services/storage/segmentLog';
import { STORAGE_KEYS } from '../src/services/storage/storageKeys';
import { createUuid } from '../src/utils/ids';
import { createSeededRandom } from './seededRandom';

const MS_PER_DAY = 86400000;
const MS_PER_ANSWER = 20000;
// Fixed, so that a sample has the same dates on every machine.
const SAMPLE_TIME_ZONE = 'America/Chicago';
const SAMPLE_MODES = ['practice', 'trial'];

const getCorrectCall = ({ correctGround }) =>
  correctGround ? { answer: 'object', groundGiven: correctGround } : { answer: 'withhold' };

/** Returns a closed round. `calls[index]` answers `scenarios[index]`; fewer calls abandon it. */
export const createPlayedRound = ({
  scenarios,
  calls = scenarios.map(getCorrectCall),
  startedAtMs,
  localDay = getLocalDay(startedAtMs, SAMPLE_TIME_ZONE),
  ...fields
}) => {
  let round = createRound({
    mode: 'practice',
    itemIds: scenarios.map(({ id }) => id),
    startedAtMs,
    ...fields,
  });
  calls.forEach((call, index) => {
    const answeredAtMs = startedAtMs + (index + 1) * MS_PER_ANSWER;
    const responseMs = call.responseMs ?? null;
    round = appendAttempt(
      round,
      createAttempt({
        roundId: round.id,
        scenario: scenarios[index],
        call,
        responseMs,
        answeredAtMs,
        localDay,
      }),
    );
  });
  return isOpen(round) ? abandonRound(round, round.attempts.at(-1).answeredAtMs) : round;
};

/** Simulates a learner who improves over the `dayCount` days that end yesterday. */
export const createSampleRounds = ({
  bank,
  attemptCount,
  dayCount,
  nowMs,
  roundLength = 10,
  seed = 1,
}) => {
  const random = createSeededRandom(seed);
  const pickMember = (items) => items[Math.floor(random() * items.length)];
  const rounds = [];
  for (
    let answerCount = 0;
    answerCount < attemptCount;
    answerCount += rounds.at(-1).attempts.length
  ) {
    const progress = answerCount / attemptCount;
    const startedAtMs = Math.round(nowMs - MS_PER_DAY * (1 + (1 - progress) * (dayCount - 1)));
    const localDay = getLocalDay(startedAtMs, SAMPLE_TIME_ZONE);
    const isDocket = localDay !== rounds.at(-1)?.attempts[0].localDay;
    const mode = isDocket ? 'docket' : pickMember(SAMPLE_MODES);
    const scenarios = Array.from({ length: isDocket ? DOCKET_SIZE : roundLength }, () =>
      pickMember(bank.scenarios),
    );
    const calls = scenarios.slice(0, attemptCount - answerCount).map((scenario) => ({
      ...getCorrectCall(random() < 0.45 + progress * 0.4 ? scenario : pickMember(bank.scenarios)),
      responseMs: mode === 'trial' ? Math.round(1000 + random() * 5000) : null,
    }));
    rounds.push(
      createPlayedRound({
        id: createUuid(random),
        mode,
        scenarios,
        calls,
        startedAtMs,
        localDay,
        docketDay: isDocket ? localDay : null,
      }),
    );
  }
  return rounds;
};

/** Returns the storage keys and texts of a user who has accepted the disclaimer and played `rounds`. */
export const createStorageEntries = ({ rounds = [], settings = {} } = {}) => {
  let segmentCount = 0;
  const log = createSegmentLog(() => String((segmentCount += 1)).padStart(6, '0'));
  rounds.forEach(log.putRound);
  const entries = [
    [
      STORAGE_KEYS.settings,
      { ...DEFAULT_SETTINGS, disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z', ...settings },
    ],
    [STORAGE_KEYS.index, { segmentKeys: log.listKeys(), journal: {} }],
    ...log.listKeys().map((key) => [key, log.getSegmentValue(key)]),
  ];
  return Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
};
