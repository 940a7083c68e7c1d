import { splitCites } from './bank';
import { getLineDelays, getReadingMs } from './pacing';
import { getRules, getRulingAttempts } from './round';
import { getBriefing, getItemLines, getItemScenario } from './transcript';
import { describeCorrectCall, getStrayVerdict, getUngradedVerdict, getVerdict } from './verdict';

const PAIR_PREFIXES = ['First item. ', 'Second item. '];

const composeRulingText = (bank, round, scenario, verdict) =>
  `${verdict.title}. The right call: ${describeCorrectCall(bank, scenario, getRules(round).side)}. ${splitCites(scenario.cite)[0]}.`;

const getRulingStep = (bank, round, line) => {
  const scenario = getItemScenario(bank, round, line.itemIndex);
  const step = { speaker: 'Court', event: 'next', textDelayMs: null, spokenDelayMs: null };
  if (round.isListenOnly) {
    const text = `${composeRulingText(bank, round, scenario, getUngradedVerdict(scenario))} ${scenario.explanation}`;
    return { ...step, text, textDelayMs: getReadingMs(text), spokenDelayMs: 1000 };
  }
  if (round.mode === 'hearing' && !line.isDecisionLine) {
    const { title, detail } = getStrayVerdict(scenario, line);
    return { ...step, text: `${title}. ${detail}.` };
  }
  const texts = getRulingAttempts(round, line.itemIndex).map((attempt) =>
    composeRulingText(
      bank,
      round,
      bank.scenariosById.get(attempt.scenarioId),
      getVerdict(bank, attempt),
    ),
  );
  return {
    ...step,
    text:
      texts.length === 1
        ? texts[0]
        : texts.map((text, index) => PAIR_PREFIXES[index] + text).join(' '),
  };
};

/**
 * Returns what the player presents now, as `{ speaker, text, event, textDelayMs, spokenDelayMs }`,
 * or null while it waits for the user. `event` follows after the delay, unless that is null.
 */
export const getNarrationStep = (bank, round, player, settings) => {
  const { phase, itemIndex, revealedCount, isPaused } = player;
  if (isPaused || ['deciding', 'naming', 'finished'].includes(phase)) return null;
  const line = getItemLines(bank, round, itemIndex)[revealedCount - 1];
  if (phase === 'ruling') return getRulingStep(bank, round, line);
  const { briefingText } = getBriefing(bank, round, itemIndex);
  const { speaker, text } = line ?? { speaker: 'Court', text: briefingText };
  return { speaker, text, event: 'finishLine', ...getLineDelays(phase, text, settings) };
};
