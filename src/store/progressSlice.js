import { formatIsoTime } from '../domain/calendar';
import { addCompletedDays, EMPTY_DOCKET_STATE } from '../domain/docket';
import { abandonRound, deriveHistory, hasAttempts, isOpen } from '../domain/round';
import { replayAttempts } from '../domain/scheduling';
import { isPlayable } from '../domain/transcript';

/** The stored state. Every change passes through `commitState`, which also retries failed writes. */
export const createProgressSlice = ({ set, get, storageService, clock }) => ({
  rounds: [],
  attempts: [],
  groundStats: new Map(),
  openRound: null,
  docketState: EMPTY_DOCKET_STATE,
  hasUnsavedData: false,

  flushWrites: async () => {
    if (!get().isTabBlocked) await storageService.flushWrites();
  },

  commitState: (changes) => {
    const previousState = get();
    set(changes);
    storageService.enqueueRecords(get(), previousState);
    get().flushWrites();
  },

  updateSettings: (changes) => get().commitState({ settings: { ...get().settings, ...changes } }),

  acceptDisclaimer: () =>
    get().updateSettings({ disclaimerAcceptedAt: formatIsoTime(clock.getNowMs()) }),

  /** Inserts or replaces `round`. Its new attempts join the log and the statistics. */
  saveRound: (round) => {
    const { rounds, attempts, groundStats, docketState, openRound } = get();
    const index = rounds.findLastIndex(({ id }) => id === round.id);
    const newAttempts = round.attempts.slice(rounds[index]?.attempts.length ?? 0);
    const nextRounds = [...rounds];
    nextRounds[index === -1 ? rounds.length : index] = round;
    const otherOpenRound = openRound?.id === round.id ? null : openRound;
    storageService.enqueueRound(round);
    get().commitState({
      rounds: nextRounds,
      openRound: isOpen(round) ? round : otherOpenRound,
      docketState: addCompletedDays(docketState, [round]),
      ...(newAttempts.length > 0 && {
        attempts: attempts.concat(newAttempts),
        groundStats: replayAttempts(newAttempts, groundStats),
      }),
    });
  },

  deleteRound: (roundId) => {
    storageService.enqueueRoundRemoval(roundId);
    get().commitState(deriveHistory(get().rounds.filter(({ id }) => id !== roundId)));
  },

  /** Keeps the open round's answers as an abandoned round, or drops it if it has none. */
  endOpenRound: () => {
    const { openRound, saveRound, deleteRound } = get();
    if (!openRound) return;
    if (hasAttempts(openRound)) saveRound(abandonRound(openRound, clock.getNowMs()));
    else deleteRound(openRound.id);
  },

  /** Restores what derives from the log and the bank, after a launch, an import or a reset. */
  repairProgress: () => {
    const { bank, rounds, openRound, docketState, commitState, endOpenRound, refreshToday } = get();
    commitState({ docketState: addCompletedDays(docketState, rounds) });
    if (bank && openRound && !isPlayable(bank, openRound)) endOpenRound();
    refreshToday();
  },
});
