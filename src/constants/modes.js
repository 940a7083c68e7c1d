const DRILL_RULES = {
  pool: 'all',
  timing: 'untimed',
  input: 'picker',
  ruling: 'full',
  side: 'objector',
};

/**
 * One row for each mode.
 * pool: a key of POOLS in domain/roundBuilder.js, or null when the items are fixed beforehand.
 * timing: untimed | timed | live. input: picker | text | response | none.
 * ruling: full | pair | short. side: the scenario field that names the user's client.
 */
export const MODES = {
  practice: { ...DRILL_RULES, title: 'Practice', hint: 'Untimed, full rulings' },
  trial: { ...DRILL_RULES, title: 'Trial', hint: 'Eight seconds to rise', timing: 'timed' },
  recall: { ...DRILL_RULES, title: 'Free recall', hint: 'No bench card', input: 'text' },
  pairs: {
    ...DRILL_RULES,
    title: 'Pairs',
    hint: 'One fact changes it',
    pool: 'pairs',
    ruling: 'pair',
  },
  expert: { ...DRILL_RULES, title: 'Expert drills', hint: 'Rules 702 to 705', pool: 'expert' },
  traps: { ...DRILL_RULES, title: 'Traps', hint: 'Most are bait, not all', pool: 'traps' },
  hearing: {
    ...DRILL_RULES,
    title: 'Live hearing',
    hint: 'Nobody tells you when',
    pool: null,
    timing: 'live',
    ruling: 'short',
  },
  respond: {
    ...DRILL_RULES,
    title: 'Respond',
    hint: 'Meet their objection',
    pool: 'respond',
    input: 'response',
    side: 'proponent',
  },
  docket: { ...DRILL_RULES, title: 'Docket', pool: null },
};

export const LISTEN_ONLY_RULES = {
  title: 'Listen only',
  timing: 'timed',
  input: 'none',
  ruling: 'full',
};

export const TRAIN_MODE_IDS = Object.keys(MODES).filter((modeId) => modeId !== 'docket');
export const ROUND_LENGTHS = [5, 10, 20];
export const TRIAL_WINDOW_MS = 8000;
export const DOCKET_SIZE = 7;
export const WITHDRAW_RESPONSE_ID = 'withdraw';
