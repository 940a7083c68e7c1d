import { quoteText } from '../utils/format';
import { getGroundName, isUnobjectionable } from './bank';
import { isScopeObjection } from './recall';

const SCOPE_NOTE = {
  tone: 'warning',
  title: 'Not in Texas',
  text: 'Texas cross-examination is not limited to the scope of the direct. A witness may be crossed on any relevant matter. Tex. R. Evid. 611(b).',
};

const listFreeTextNotes = (bank, { freeText, groundGiven }) => {
  if (freeText === null) return [];
  const readingText = groundGiven
    ? `was read as ${getGroundName(bank, groundGiven)}.`
    : 'matched no single ground.';
  return [
    { tone: 'neutral', title: 'You typed', text: `${quoteText(freeText)} ${readingText}` },
    !groundGiven && isScopeObjection(freeText) && SCOPE_NOTE,
  ];
};

const getMistakeNote = (bank, { correct, groundGiven, responseId }) => {
  const mistake = responseId
    ? bank.conceptsById.get(responseId)
    : bank.groundsById.get(groundGiven);
  return (
    !correct &&
    mistake && {
      tone: 'error',
      title: `Why not ${mistake.shortName ?? mistake.name}`,
      text: mistake.requirementText ?? mistake.summary,
    }
  );
};

const listAdvocacyNotes = (scenario, side) => {
  const isProponent = side === 'proponent';
  if (isUnobjectionable(scenario)) {
    const text = quoteText(scenario.responseText);
    return [
      isProponent
        ? { tone: 'success', title: 'Say', text }
        : { tone: 'info', title: 'Their response', text },
    ];
  }
  return [
    !isProponent && { tone: 'success', title: 'Say', text: quoteText(scenario.objectionText) },
    {
      tone: 'info',
      title: isProponent ? 'How to cure it' : 'How they cure it',
      text: scenario.cureText,
    },
  ];
};

/** Returns the callouts under a ruling's explanation, as `{ tone, title, text }`. */
export const listRulingNotes = (bank, scenario, attempt, side) =>
  [
    ...(attempt ? listFreeTextNotes(bank, attempt) : []),
    scenario.trapNote && { tone: 'warning', title: 'The trap', text: scenario.trapNote },
    attempt && getMistakeNote(bank, attempt),
    ...listAdvocacyNotes(scenario, side),
  ].filter(Boolean);
