/**
 * The round player as a state machine.
 *
 * Drill phases: revealing -> reading (the decision line is being read aloud) -> deciding ->
 * naming -> ruling -> the next item, or finished.
 * Hearing phases: briefing -> running <-> naming -> ruling -> running, or finished.
 *
 * `context` is `{ rules, itemCount, lineCount, nowMs }`, with `nowMs` from a monotonic clock.
 */
export const createPlayer = (itemIndex, rules) => ({
  itemIndex,
  phase: rules.timing === 'live' ? 'briefing' : 'revealing',
  revealedCount: 0,
  elapsedMs: 0,
  clockStartedAtMs: null,
  isPaused: false,
});

export const getElapsedMs = ({ elapsedMs, clockStartedAtMs }, nowMs) =>
  clockStartedAtMs === null ? elapsedMs : elapsedMs + nowMs - clockStartedAtMs;

const stopClock = (player, { nowMs }) => ({
  elapsedMs: getElapsedMs(player, nowMs),
  clockStartedAtMs: null,
});

const startNextItem = ({ itemIndex }, { itemCount, rules }) =>
  itemIndex + 1 < itemCount ? createPlayer(itemIndex + 1, rules) : { phase: 'finished' };

const revealNextLine = ({ revealedCount }, { lineCount }) => ({
  revealedCount: revealedCount + 1,
  phase: revealedCount + 1 < lineCount ? 'revealing' : 'reading',
});

const continueHearing = ({ itemIndex, revealedCount }, { itemCount, lineCount }) => {
  if (revealedCount < lineCount) return { phase: 'running', revealedCount: revealedCount + 1 };
  return itemIndex + 1 < itemCount
    ? { phase: 'running', itemIndex: itemIndex + 1, revealedCount: 1 }
    : { phase: 'finished' };
};

const startDeciding = (player, { nowMs }) => ({ phase: 'deciding', clockStartedAtMs: nowMs });

const startNaming = (player, context) => ({ ...stopClock(player, context), phase: 'naming' });

const showRuling = (player, context) =>
  context.rules.ruling === 'pair' && player.itemIndex % 2 === 0
    ? startNextItem(player, context)
    : { ...stopClock(player, context), phase: 'ruling' };

const DRILL_TRANSITIONS = {
  revealing: { finishLine: revealNextLine },
  reading: { finishLine: startDeciding, object: startNaming, withhold: showRuling },
  deciding: { object: startNaming, withhold: showRuling, timeout: showRuling },
  naming: { name: showRuling, cancel: startDeciding },
  ruling: { next: startNextItem },
};

const TRANSITIONS_BY_TIMING = {
  untimed: DRILL_TRANSITIONS,
  timed: { ...DRILL_TRANSITIONS, naming: { name: showRuling } },
  live: {
    briefing: { finishLine: continueHearing },
    running: { finishLine: continueHearing, object: startNaming },
    naming: { name: showRuling, cancel: () => ({ phase: 'running' }) },
    ruling: { next: continueHearing },
  },
};

const pausePlayer = (player, context) => ({ ...stopClock(player, context), isPaused: true });

const resumePlayer = ({ phase }, { nowMs }) => ({
  isPaused: false,
  clockStartedAtMs: phase === 'deciding' ? nowMs : null,
});

const getTransition = (player, event, rules) => {
  if (player.isPaused) return event === 'resume' ? resumePlayer : undefined;
  return event === 'pause'
    ? pausePlayer
    : TRANSITIONS_BY_TIMING[rules.timing][player.phase]?.[event];
};

export const acceptsEvent = (player, event, rules) => Boolean(getTransition(player, event, rules));

/** Returns `player` itself when its state does not accept `event`. */
export const reducePlayer = (player, event, context) => {
  const applyTransition = getTransition(player, event, context.rules);
  return applyTransition ? { ...player, ...applyTransition(player, context) } : player;
};
