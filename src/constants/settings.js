export const SPEECH_RATE_RANGE = { minimum: 0.5, maximum: 2, step: 0.1 };
export const REVEAL_MS_RANGE = { minimum: 400, maximum: 3000, step: 200 };

/** durationFactor scales a hearing line's time on screen; null waits for a tap. */
export const HEARING_PACES = {
  relaxed: { label: 'Relaxed', durationFactor: 1.4 },
  normal: { label: 'Normal', durationFactor: 1 },
  brisk: { label: 'Brisk', durationFactor: 0.7 },
  manual: { label: 'Tap to advance', durationFactor: null },
};

export const DEFAULT_SETTINGS = {
  voiceOn: false,
  speechRate: 1,
  voiceBySpeaker: {},
  revealMs: 1200,
  hearingPace: 'normal',
  disclaimerAcceptedAt: null,
};
