import { getDecisionLineIndex } from './bank';
import { getRules } from './round';

export const getItemScenario = (bank, round, itemIndex) =>
  bank.scenariosById.get(round.itemIds[itemIndex]);

/** False when an update removed content that `round` still has to show. */
export const isPlayable = (bank, round) =>
  round.itemIds.every((id) => bank.scenariosById.has(id)) &&
  (round.mode !== 'hearing' || bank.hearingsById.has(round.hearingId)) &&
  (round.mode !== 'respond' || round.itemIds.every((id) => id in bank.responseChoices));

const getClosingLines = (bank, round, itemIndex) => {
  const scenario = getItemScenario(bank, round, itemIndex);
  const { side, timing } = getRules(round);
  if (side === 'proponent') {
    const text = bank.groundsById.get(scenario.targetGround).objectionText;
    return [{ speaker: 'Counsel', label: 'Opposing counsel', text }];
  }
  const attempt = round.attempts[itemIndex];
  const isSustained = attempt?.answer === 'object' && attempt.correct;
  return timing === 'live' && !isSustained ? (scenario.continuationLines ?? []) : [];
};

/**
 * Returns the lines that the player shows for one item. After the decision line, Respond adds the
 * objection, and a hearing adds what is said unless an objection was sustained.
 */
export const getItemLines = (bank, round, itemIndex) => {
  const scenario = getItemScenario(bank, round, itemIndex);
  const decisionLineIndex = getDecisionLineIndex(scenario);
  return [
    ...scenario.lines.slice(0, decisionLineIndex + 1),
    ...getClosingLines(bank, round, itemIndex),
  ].map((line, lineIndex) => ({
    ...line,
    key: `${itemIndex}.${lineIndex}`,
    itemIndex,
    lineIndex,
    isDecisionLine: lineIndex === decisionLineIndex,
  }));
};

/** Returns the lines of the first `itemCount` items, joined. */
export const getRecordLines = (bank, round, itemCount) =>
  round.itemIds.slice(0, itemCount).flatMap((_, itemIndex) => getItemLines(bank, round, itemIndex));

export const getVisibleLines = (bank, round, { itemIndex, revealedCount }) => [
  ...(round.mode === 'hearing' ? getRecordLines(bank, round, itemIndex) : []),
  ...getItemLines(bank, round, itemIndex).slice(0, revealedCount),
];

/** Returns what stays above the transcript: a hearing's brief, or else the item's context. */
export const getBriefing = (bank, round, itemIndex) => {
  const source =
    round.mode === 'hearing'
      ? bank.hearingsById.get(round.hearingId)
      : getItemScenario(bank, round, itemIndex);
  return {
    topic: source.topic,
    examinationType: source.examinationType,
    briefingText: `You represent ${source[getRules(round).side]}. ${source.contextText}`,
  };
};
