import { MODES } from '../constants/modes';
import { findDocket, findDocketRound } from '../domain/docket';
import { createRound, reopenRound } from '../domain/round';
import { getPool, planRetry, selectItemIds } from '../domain/roundBuilder';
import { formatCount } from '../utils/format';
import { createUuid } from '../utils/ids';

export const DEFAULT_SETUP = {
  mode: 'practice',
  topics: [],
  groundIds: [],
  roundLength: 10,
  isListenOnly: false,
};

/** Each `start…` action resolves to whether it opened the player. */
export const createRoundStartSlice = ({ set, get, clock, random }) => {
  const confirmEndOfOpenRound = async () => {
    const { openRound, showDialog, endOpenRound } = get();
    const isConfirmed = await showDialog({
      title: 'End the open round?',
      message: `Your ${MODES[openRound.mode].title} round is not finished. Starting another ends it. The answers you gave are kept.`,
      confirmLabel: 'End it and start',
    });
    if (isConfirmed) endOpenRound();
    return isConfirmed;
  };

  const playRound = async (round) => {
    const { openRound, openPlayer } = get();
    const hasConflict = openRound && openRound.id !== round.id && !round.isListenOnly;
    if (hasConflict && !(await confirmEndOfOpenRound())) return false;
    openPlayer({ ...reopenRound(round), voiceOn: get().settings.voiceOn });
    return true;
  };

  const createNewRound = (fields) =>
    createRound({ id: createUuid(random), startedAtMs: clock.getNowMs(), ...fields });

  const startFromPool = async (mode, pool, isListenOnly = false) => {
    const { setup, attempts, today, showToast } = get();
    const itemIds = selectItemIds({
      mode,
      pool,
      roundLength: setup.roundLength,
      attempts,
      today,
      random,
    });
    if (itemIds.length === 0) return false;
    const round = createNewRound({ mode, itemIds });
    const hasStarted = await playRound(isListenOnly ? { ...round, isListenOnly } : round);
    if (hasStarted && itemIds.length < setup.roundLength) {
      const sizeText =
        mode === 'pairs'
          ? formatCount(itemIds.length / 2, 'pair')
          : formatCount(itemIds.length, 'item');
      showToast(`Round shortened to ${sizeText}. No others match.`);
    }
    return hasStarted;
  };

  return {
    setup: DEFAULT_SETUP,
    updateSetup: (changes) => set({ setup: { ...get().setup, ...changes } }),

    // Train mounts again when the navigator has loaded, and an open filter must stay open.
    openFilterTitle: null,
    setOpenFilterTitle: (openFilterTitle) => set({ openFilterTitle }),

    startSetupRound: async () => {
      if (!get().bank) {
        await get().loadContent();
        // Only the first of several taps made while loading starts a round.
        if (!get().bank || get().player) return false;
      }
      const { bank, setup, settings } = get();
      return startFromPool(
        setup.mode,
        getPool(bank, setup),
        setup.isListenOnly && settings.voiceOn,
      );
    },

    startDrill: (scenarios) => startFromPool('practice', scenarios),

    startRetry: (round) => playRound(createNewRound(planRetry(get().bank, round, random))),

    startHearing: ({ id, scenarios }) =>
      playRound(
        createNewRound({
          mode: 'hearing',
          hearingId: id,
          itemIds: scenarios.map((scenario) => scenario.id),
        }),
      ),

    startDocket: async () => {
      get().refreshToday();
      const { rounds, docketState, today } = get();
      if (docketState.completedDays.includes(today)) return false;
      const round = findDocketRound(docketState, rounds, today);
      if (round) return playRound(round);
      return playRound(
        createNewRound({
          mode: 'docket',
          docketDay: today,
          itemIds: findDocket(docketState, today).scenarioIds,
        }),
      );
    },

    startOpenRound: () => playRound(get().openRound),
  };
};
