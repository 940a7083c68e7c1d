import { HEARING_PACES } from '../constants/settings';

const STANDARD_LINE_WORD_COUNT = 12;
const MAX_REVEAL_FACTOR = 3;
const READING_MS_PER_WORD = 280;
const HEARING_REACTION_MS = 1800;

const countWords = (text) => text.trim().split(/\s+/).length;

export const getReadingMs = (text) => countWords(text) * READING_MS_PER_WORD;

/** Returns the delay between showing `text` in a drill and showing the next line. */
export const getRevealDelayMs = (text, revealMs) =>
  revealMs * Math.min(MAX_REVEAL_FACTOR, Math.max(1, countWords(text) / STANDARD_LINE_WORD_COUNT));

/**
 * Returns `{ textDelayMs, spokenDelayMs }`: the wait after `text` appears, or after it has been
 * read aloud, before the player moves on. A null delay waits for a tap.
 */
export const getLineDelays = (phase, text, { revealMs, hearingPace, hasScreenReader }) => {
  // A screen reader must finish a line before the next one, or before Trial's clock starts.
  const announcementMs = hasScreenReader ? getReadingMs(text) : 0;
  if (phase === 'revealing')
    return { textDelayMs: announcementMs + getRevealDelayMs(text, revealMs), spokenDelayMs: 0 };
  if (phase === 'reading') return { textDelayMs: announcementMs, spokenDelayMs: 0 };
  if (phase === 'briefing') return { textDelayMs: null, spokenDelayMs: 0 };
  const { durationFactor } = HEARING_PACES[hearingPace];
  if (durationFactor === null) return { textDelayMs: null, spokenDelayMs: null };
  return {
    textDelayMs: (getReadingMs(text) + HEARING_REACTION_MS) * durationFactor,
    spokenDelayMs: HEARING_REACTION_MS * durationFactor,
  };
};
