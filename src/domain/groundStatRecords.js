import { formatIsoDate, formatIsoTime } from './calendar';
import { getMastery } from './mastery';

/** These records are output only: the statistics are always recomputed from the attempts. */
export const createGroundStatRecords = (groundStats) =>
  [...groundStats].map(([groundId, groundStat]) => ({
    groundId,
    attempts: groundStat.attempts,
    correctCount: groundStat.correctCount,
    ease: groundStat.ease,
    intervalDays: groundStat.intervalDays,
    repetitions: groundStat.repetitions,
    dueOn: formatIsoDate(groundStat.dueDay),
    mastery: getMastery(groundStat),
    lastSeenAt: formatIsoTime(groundStat.lastSeenAtMs),
  }));
