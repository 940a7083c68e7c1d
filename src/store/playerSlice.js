import { TRIAL_WINDOW_MS } from '../constants/modes';
import { getLocalDay } from '../domain/calendar';
import { createAttempt, createResponseCall } from '../domain/grading';
import { addStrayObjection } from '../domain/hearing';
import { listPromotions } from '../domain/mastery';
import { acceptsEvent, createPlayer, getElapsedMs, reducePlayer } from '../domain/playerMachine';
import { readTypedGround } from '../domain/recall';
import { MAX_FREE_TEXT_LENGTH } from '../domain/recordSchemas';
import { appendAttempt, getRules, isOpen } from '../domain/round';
import { getItemLines, getItemScenario } from '../domain/transcript';

/** Connects the player's state machine to the clock and the log. */
export const createPlayerSlice = ({ set, get, clock }) => {
  let initialGroundStats = new Map();

  const getLines = () => getItemLines(get().bank, get().playerRound, get().player.itemIndex);
  const getCurrentLine = () => getLines()[get().player.revealedCount - 1];
  const getScenario = () => getItemScenario(get().bank, get().playerRound, get().player.itemIndex);
  const getTiming = () => getRules(get().playerRound).timing;
  const getRemainingMs = () =>
    Math.max(0, TRIAL_WINDOW_MS - getElapsedMs(get().player, clock.getMonotonicMs()));
  const isAccepted = (event) =>
    get().player !== null && acceptsEvent(get().player, event, getRules(get().playerRound));

  const updateRound = (round) => {
    set({ playerRound: round });
    if (!round.isListenOnly) get().saveRound(round);
  };

  const setOpenStatus = (status) =>
    updateRound(isOpen(get().playerRound) ? { ...get().playerRound, status } : get().playerRound);

  const recordCall = (call) => {
    const { player, playerRound: round, attempts } = get();
    // An item takes one attempt, and Listen only takes none.
    if (round.isListenOnly || round.attempts.length !== player.itemIndex) return;
    const answeredAtMs = clock.getNowMs();
    const attempt = createAttempt({
      roundId: round.id,
      scenario: getScenario(),
      call,
      responseMs: getTiming() === 'timed' ? Math.round(TRIAL_WINDOW_MS - getRemainingMs()) : null,
      answeredAtMs,
      localDay: getLocalDay(answeredAtMs, get().timeZone),
      previousAttempt: attempts.at(-1),
    });
    updateRound(appendAttempt(round, attempt));
  };

  /** Runs `applyEffect` and the transition only if the player's state accepts `event`. */
  const dispatchEvent = (event, applyEffect) => {
    if (!isAccepted(event)) return;
    applyEffect?.();
    const { player, playerRound: round } = get();
    const context = {
      rules: getRules(round),
      itemCount: round.itemIds.length,
      lineCount: getLines().length,
      nowMs: clock.getMonotonicMs(),
    };
    set({ player: reducePlayer(player, event, context) });
  };

  /** The monotonic clock owns the deadline, so a tap that beats a late timer is still a timeout. */
  const enforceDeadline = () => {
    if (!isAccepted('timeout') || getTiming() !== 'timed' || getRemainingMs() > 0) return;
    get().raiseTapShield(null);
    dispatchEvent('timeout', () => recordCall({ answer: 'timeout' }));
  };

  return {
    player: null,
    playerRound: null,
    // `{ roundId, promotions, isDocketComplete }` of the round that was closed last.
    celebration: null,
    // Free recall's text is kept here so that a pause does not discard it.
    draftText: '',
    setDraftText: (draftText) => set({ draftText }),
    getRemainingMs,
    enforceDeadline,

    openPlayer: (round) => {
      initialGroundStats = get().groundStats;
      set({
        playerRound: round,
        player: createPlayer(round.attempts.length, getRules(round)),
        celebration: null,
      });
      updateRound(round);
      get().prepareNarration(round.voiceOn);
    },

    /** Leaves the player. Unless `shouldEndRound`, an unfinished round stays open for Resume. */
    closePlayer: (shouldEndRound) => {
      const { playerRound: round, openRound, groundStats, endOpenRound } = get();
      const isDocketComplete = round.mode === 'docket' && round.status === 'complete';
      const promotions = listPromotions(initialGroundStats, groundStats);
      set({
        player: null,
        playerRound: null,
        celebration: { roundId: round.id, promotions, isDocketComplete },
      });
      if (shouldEndRound && openRound?.id === round.id) endOpenRound();
      else get().flushWrites();
    },

    clearCelebration: () => set({ celebration: null }),

    finishLine: () =>
      dispatchEvent('finishLine', () => {
        if (getTiming() === 'live' && getCurrentLine()?.isDecisionLine)
          recordCall({ answer: 'withhold' });
      }),

    raiseObjection: () => {
      enforceDeadline();
      dispatchEvent('object', () => set({ draftText: '' }));
    },

    withholdObjection: () => {
      enforceDeadline();
      dispatchEvent('withhold', () => recordCall({ answer: 'withhold' }));
    },

    submitGround: (groundGiven) =>
      dispatchEvent('name', () => {
        const line = getCurrentLine();
        if (line.isDecisionLine) recordCall({ answer: 'object', groundGiven });
        else updateRound(addStrayObjection(get().playerRound, line, groundGiven));
      }),

    submitFreeText: (text) => {
      const freeText = text.trim().slice(0, MAX_FREE_TEXT_LENGTH);
      if (freeText === '') return;
      dispatchEvent('name', () =>
        recordCall({
          answer: 'object',
          freeText,
          groundGiven: readTypedGround(freeText, get().bank.grounds, getScenario()),
        }),
      );
    },

    submitResponse: (responseId) =>
      dispatchEvent('name', () => recordCall(createResponseCall(getScenario(), responseId))),

    cancelObjection: () => dispatchEvent('cancel'),
    dismissRuling: () => dispatchEvent('next'),
    pauseRound: () => dispatchEvent('pause', () => setOpenStatus('paused')),
    resumeRound: () => dispatchEvent('resume', () => setOpenStatus('active')),
  };
};
