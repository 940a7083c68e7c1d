import { groupBy, indexById } from '../utils/collections';

export const isUnobjectionable = (scenario) => scenario.correctGround === null;
export const isObjectionable = (scenario) => !isUnobjectionable(scenario);
export const isTrap = (scenario) => scenario.kind === 'trap';

export const getDecisionLineIndex = (scenario) =>
  scenario.triggerLineIndex ?? scenario.lines.length - 1;

/** Returns the context, as a row with a null speaker, and the lines up to the decision line. */
export const getScenarioRows = (scenario) => [
  { speaker: null, text: scenario.contextText },
  ...scenario.lines.slice(0, getDecisionLineIndex(scenario) + 1),
];

export const splitCites = (cite) => cite.split('; ');

/** Stored attempts can name a `groundId` that this bank lacks. */
export const getGroundName = (bank, groundId) =>
  bank.groundsById.get(groundId)?.name ?? 'Retired ground';

/** Returns the scenario as `attempt` was graded on it, or null if it is retired or revised. */
export const getGradedScenario = (bank, attempt) => {
  const scenario = bank.scenariosById.get(attempt.scenarioId);
  return scenario?.version === attempt.scenarioVersion ? scenario : null;
};

/** Indexes the content. `scenarios` excludes the hearings' items; `scenariosById` includes them. */
export const indexBank = ({
  grounds,
  concepts,
  scenarios,
  hearings,
  responseChoices,
  recordTopics,
}) => {
  const groundsById = indexById(grounds);
  const allScenarios = [...scenarios, ...hearings.flatMap((hearing) => hearing.scenarios)];
  if (scenarios.length === 0) throw new Error('Invalid bank: scenarios is empty');
  for (const { id, targetGround, lines } of allScenarios) {
    if (!groundsById.has(targetGround) || !lines?.length) {
      throw new Error(`Invalid scenario id=${id}: targetGround is unknown or lines is empty`);
    }
  }
  return {
    grounds,
    concepts,
    scenarios,
    hearings,
    responseChoices,
    recordTopics,
    groundsById,
    groundsByGroup: groupBy(grounds, (ground) => ground.group),
    conceptsById: indexById(concepts),
    hearingsById: indexById(hearings),
    scenariosById: indexById(allScenarios),
    scenariosByGround: groupBy(scenarios, (scenario) => scenario.targetGround),
    scenariosByPair: groupBy(
      scenarios.filter((scenario) => scenario.pairId),
      (scenario) => scenario.pairId,
    ),
  };
};
