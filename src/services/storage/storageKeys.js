export const STORAGE_KEYS = {
  index: 'attempts.v1',
  openRound: 'rounds.v1',
  groundStats: 'groundstats.v1',
  docket: 'docket.v1',
  settings: 'settings.v1',
};

export const SEGMENT_KEY_PREFIX = 'attempts.v1.';
export const RECOVERY_KEY_PREFIX = 'recovery.v1.';

export const isSegmentKey = (key) => key.startsWith(SEGMENT_KEY_PREFIX);
export const isRecoveryKey = (key) => key.startsWith(RECOVERY_KEY_PREFIX);
