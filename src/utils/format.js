import { NO_VALUE_LABEL } from '../constants/labels';

export const formatPercent = (ratio) =>
  ratio === null ? NO_VALUE_LABEL : `${Math.round(ratio * 100)}%`;

export const formatSeconds = (durationMs) =>
  durationMs === null ? NO_VALUE_LABEL : `${(durationMs / 1000).toFixed(1)} s`;

export const formatCount = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

export const quoteText = (text) => `“${text}”`;

/** Returns "Q. " or "Counsel: ", to precede a line's text. */
export const formatSpeakerPrefix = (label) => (label.endsWith('.') ? `${label} ` : `${label}: `);
