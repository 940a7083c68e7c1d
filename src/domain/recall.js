import { splitCites } from './bank';
import { isSustainedGround } from './grading';
import {
  COMMON_TOKENS,
  correctWord,
  createWordSet,
  getIndex,
  getToken,
  isKnownWord,
  splitContentWords,
  splitWords,
} from './recallVocabulary';

// Maps a general ground to the more specific grounds that replace it when both match.
const SPECIFIC_GROUND_IDS = {
  hearsay: createWordSet('hearsay_within_hearsay hearsay_exception expert_basis'),
  hearsay_exception: createWordSet('hearsay_within_hearsay'),
  improper_predicate: createWordSet(`hearsay_exception speculation lay_opinion authentication
    best_evidence expert_qualification expert_reliability expert_basis improper_impeachment`),
  privilege: createWordSet('settlement mediation'),
  settlement: createWordSet('mediation'),
  relevance: createWordSet('unfair_prejudice'),
  character: createWordSet('bolstering improper_impeachment'),
};
const CONJUNCTIONS = createWordSet('and or');
const MAX_SKIPPED_TOKENS = 2;
const MIN_LIST_LENGTH = 3;
const MIN_KEYWORD_WEIGHT = 0.7;
const MATCHED_TOKEN_BONUS = 0.4;
const MIN_FALLBACK_SCORE = 1.2;
const MIN_EXPLANATION_WORD_COUNT = 5;

const DENIAL_PHRASE =
  /^no objection|^((it|that|this) (is )?)?(not|isnt) (hearsay|leading|speculation|privileged)$/;
const SCOPE_PHRASE = /\b(scope|bts|(beyond|outside|exceeds?) (the )?s[cop]{2}\w{1,3})\b/;
const EXAMINATION_PHRASE =
  /\b(scope|beyond|outside|exceeds?|past) (of )?(the |my |his |her )?((re)?direct|cross)\b/;
const NOT_COVERED_PHRASE =
  /(not|nt|never) (\w+ )?(cover\w*|raised?|asked|into|up) (\w+ ){0,2}(on|in|during) direct\b/;
const OTHER_SCOPE_TARGET =
  /report|designat|disclos|discovery|expert|field|qualif|train|licen|special|plead|of \w+ question/;

// Returns the indexes at which `phraseTokens` occur in order within `tokens`, or null.
const findPhraseIndexes = (phraseTokens, tokens) => {
  for (let start = 0; start < tokens.length; start += 1) {
    if (tokens[start] !== phraseTokens[0]) continue;
    const indexes = [];
    tokens
      .slice(start, start + phraseTokens.length + MAX_SKIPPED_TOKENS)
      .forEach((token, offset) => {
        if (token === phraseTokens[indexes.length]) indexes.push(start + offset);
      });
    if (indexes.length === phraseTokens.length) return indexes;
  }
  return null;
};

const isContiguous = ({ indexes }) => indexes.at(-1) - indexes[0] < indexes.length;
const isContainedIn = (inner, outer) =>
  inner.id !== outer.id &&
  inner.indexes.length < outer.indexes.length &&
  inner.indexes.every((tokenIndex) => outer.indexes.includes(tokenIndex));
const isReplacedBy = (general, specific) => SPECIFIC_GROUND_IDS[general.id]?.has(specific.id);
const getGroundIds = (matches) => [...new Set(matches.map(({ id }) => id))];

const findMatches = (tokens, phrases) =>
  phrases
    .filter((phrase) => tokens.includes(phrase.tokens[0]))
    .map((phrase) => ({ ...phrase, indexes: findPhraseIndexes(phrase.tokens, tokens) }))
    .filter(({ indexes }) => indexes)
    .filter((match, _, matches) => !matches.some((other) => isContainedIn(match, other)))
    .filter((match, _, matches) => !matches.some((other) => isReplacedBy(match, other)));

// A token's weight for a ground is the fraction of its indexed occurrences in that ground.
const sumWeights = (tokens, groundId, { tokenIds }) =>
  [...new Set(tokens)]
    .filter((token) => tokenIds.has(token) && !COMMON_TOKENS.has(token))
    .map((token) => tokenIds.get(token))
    .reduce((sum, ids) => sum + ids.filter((id) => id === groundId).length / ids.length, 0);

const splitClauses = (text, separator) =>
  text.split(separator).filter((clause) => splitContentWords(clause).length > 0);

// Returns the unrelated grounds whose exact names or aliases are separate items of `text`.
const findListedIds = (text, { exactIds }) =>
  getGroundIds(
    splitClauses(text, /[,/]| or /i)
      .map((item) => ({ id: exactIds.get(splitContentWords(item).join('')) }))
      .filter((item, _, items) => item.id && !items.some((other) => isReplacedBy(item, other))),
  );

// Returns the grounds stated outright: by name, or in a text that consists only of keywords.
const findNamedIds = (matches, words, tokens, index) => {
  const isKeyword = (match) =>
    match.isName || sumWeights(match.tokens, match.id, index) >= MIN_KEYWORD_WEIGHT;
  const keywords = matches.filter(isContiguous).filter(isKeyword);
  const covered = keywords.flatMap(({ indexes }) => (indexes.length <= 3 ? indexes : []));
  const isList = tokens.every(
    (token, offset) => CONJUNCTIONS.has(token) || covered.includes(offset),
  );
  const isExactName = ({ isName, indexes }) => isName && isKnownWord(words[indexes[0]], index);
  return getGroundIds(isList ? keywords : keywords.filter(isExactName));
};

// Every token counts once. A token inside a matched phrase counts twice, plus MATCHED_TOKEN_BONUS.
const scoreGround = (id, tokens, matches, index) => {
  const matchedTokens = new Set(matches.flatMap((match) => (match.id === id ? match.tokens : [])));
  const weight = sumWeights(tokens, id, index) + sumWeights(matchedTokens, id, index);
  const score = weight + matchedTokens.size * MATCHED_TOKEN_BONUS;
  return { id, score, hasMatch: matchedTokens.size > 0 };
};

/** Returns whether `text` objects that a question exceeds the scope of the prior examination. */
export const isScopeObjection = (text) => {
  const phrase = splitWords(text).join(' ');
  if (EXAMINATION_PHRASE.test(phrase) || NOT_COVERED_PHRASE.test(phrase)) return true;
  return SCOPE_PHRASE.test(phrase) && !OTHER_SCOPE_TARGET.test(phrase);
};

// Returns every ground that `text` lists, or the one that it best describes.
const findGroundIds = (text, grounds) => {
  const index = getIndex(grounds);
  if (DENIAL_PHRASE.test(splitWords(text).join(' '))) return [];
  const words = splitContentWords(text);
  const exactId = index.exactIds.get(words.join(''));
  if (exactId || isScopeObjection(text)) return exactId ? [exactId] : [];
  const listedIds = findListedIds(text, index);
  if (listedIds.length >= MIN_LIST_LENGTH) return listedIds;

  const tokens = words.map((word) => getToken(correctWord(word, index, words.length <= 3)));
  const matches = findMatches(tokens, index.phrases);
  const namedIds = findNamedIds(matches, words, tokens, index);
  if (namedIds.length > 0) return namedIds;

  const [best, runnerUp] = grounds
    .map(({ id }) => scoreGround(id, tokens, matches, index))
    .filter(({ score, hasMatch }) => hasMatch || score >= MIN_FALLBACK_SCORE)
    .sort((first, second) => second.score - first.score);
  return best && best.score !== runnerUp?.score ? [best.id] : [];
};

const getOpeningWords = (text) => splitContentWords(splitClauses(text, /[,.;:!]\s/)[0] ?? '');

const findOpeningGroundId = (text, grounds) =>
  getIndex(grounds).exactIds.get(getOpeningWords(text).join(''));

/**
 * Returns the id of the one ground in `grounds` that `text` names, or null for none or several.
 * When `text` opens by stating a ground, the explanation after it can only make that more specific.
 */
export const matchGround = (text, grounds) => {
  const ids = findGroundIds(text, grounds);
  if (ids.length === 1) {
    const openingId = findOpeningGroundId(text, grounds);
    const isAlias = getIndex(grounds).exactIds.has(splitContentWords(text).join(''));
    return !openingId || isAlias || SPECIFIC_GROUND_IDS[openingId]?.has(ids[0])
      ? ids[0]
      : openingId;
  }
  const [firstSentence, explanation = ''] = splitClauses(text, /[.!]\s/);
  return splitWords(explanation).length >= MIN_EXPLANATION_WORD_COUNT
    ? matchGround(firstSentence, grounds)
    : null;
};

/**
 * Reads `text` as an objection to `scenario`. It is matchGround, except that a text is never marked
 * wrong when it opens with a sustainable ground or the item's own rule, or lists only sustainable grounds.
 */
export const readTypedGround = (text, grounds, scenario) => {
  const isSustainable = (id) => isSustainedGround(scenario, id);
  const matchedId = matchGround(text, grounds);
  if (matchedId === null) {
    const ids = findGroundIds(text, grounds);
    return ids.length > 0 && ids.every(isSustainable) ? ids[0] : null;
  }
  const openingText = getOpeningWords(text).join(' ');
  const isItemRule =
    /^\d/.test(openingText) && splitWords(splitCites(scenario.cite)[0]).includes(openingText);
  const openingIds = [text, text.split(/ and | & |\//i)[0]].map((part) =>
    findOpeningGroundId(part, grounds),
  );
  return (
    [matchedId, ...openingIds, isItemRule && scenario.targetGround].find(isSustainable) ?? matchedId
  );
};
