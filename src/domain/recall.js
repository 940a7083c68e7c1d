import { distance } from 'fastest-levenshtein';

const createWordSet = (text) => new Set(text.split(/\s+/));
const STOP_WORDS = createWordSet(`objection object obj honor judge please your a an the this that
  thats it its is are was were be been being has have had do does did of to for as i we you he she
  they him her his their them hes shes my our any rule tre fre trcp tex texas just`);
const NEGATIONS = createWordSet(`no never isnt arent wasnt werent doesnt dont didnt hasnt havent
  cant cannot wont couldnt aint lack lacks lacking without fails failed failure`);
// Common words match inside a phrase, but have no weight and are never spell-corrected.
const COMMON_WORDS = createWordSet(`not and or in on at by with from about there here what who when
  where how why which so up out can could would one too only call calls move motion strike witness
  question opinion court hearing leaving media deposition mother father parent photo wrong bad`);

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
const MAX_SKIPPED_TOKENS = 2;
const MIN_KEYWORD_WEIGHT = 0.7;
const MIN_FALLBACK_SCORE = 1.2;

const FILLER_PHRASE = /\bon the basis (of|that)\b|\bi (dont|do not) know\b/g;
const RULE_CITATION = /\d{3,4}(?:\.\d+)?(?: ?[a-e](?![a-z])\d?)?(?: ?\(\w{1,3}\)?)*/g;
const SCOPE_PHRASE = /\b(scope|bts|(beyond|outside|exceeds?) (the )?s[cop]{2}\w{1,3})\b/;
const EXAMINATION_PHRASE =
  /\b(scope|beyond|outside|exceeds?|past) (of )?(the |my |his |her )?((re)?direct|cross)\b/;
const NOT_COVERED_PHRASE =
  /(not|nt|never) (\w+ )?(cover\w*|raised?|asked|into|up) (\w+ ){0,2}(on|in|during) direct\b/;
const OTHER_SCOPE_TARGET =
  /report|designat|disclos|discovery|expert|field|qualif|train|licen|special|plead|of \w+ question/;

// Keeps initialisms and citations as one word each: "a&a" is "aa" and "611(c)" is "611.c".
const splitWords = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/['\u2018\u2019`]s\b|['\u2018\u2019`\u0300-\u036f]/g, '')
    .replace(FILLER_PHRASE, '')
    .replace(/\bhe(ar|re)[ -]?say\b/g, 'hearsay')
    .replace(/[&+]/g, ' and ')
    .replace(/\b([a-z])(?: +and +|[/-])([a-z])\b/g, '$1$2')
    .replace(RULE_CITATION, (citation) => ` ${citation.match(/\d+|[a-z]+/g).join('.')} `)
    .match(/\d{3,4}(?:\.\w+)*|\d+[a-z]*|[a-z]+/g) ?? [];

const splitContentWords = (text) => splitWords(text).filter((word) => !STOP_WORDS.has(word));
const stemWord = (word) => {
  if (NEGATIONS.has(word)) return 'not';
  return COMMON_WORDS.has(word) ? word : word.replace(/^([a-z]{3,}?)(ing|ed|es|ly|e|s)$/, '$1');
};

const buildIndex = (grounds) => {
  const index = { exactIds: new Map(), phrases: [], tokenIds: new Map(), words: new Set() };
  for (const { id, name, shortName, aliases } of grounds) {
    for (const label of new Set([name, shortName, ...aliases])) {
      const words = splitContentWords(label);
      const tokens = words.map(stemWord);
      index.exactIds.set(words.join(''), id);
      index.phrases.push({ id, tokens, isName: label === name || label === shortName });
      words.forEach((word) => index.words.add(word));
      for (const token of tokens) {
        if (!index.tokenIds.has(token)) index.tokenIds.set(token, []);
        index.tokenIds.get(token).push(id);
      }
    }
  }
  return index;
};

const indexCache = new WeakMap();
const getIndex = (grounds) => {
  if (!indexCache.has(grounds)) indexCache.set(grounds, buildIndex(grounds));
  return indexCache.get(grounds);
};

const sortLetters = (word) => [...word].sort().join('');
const isKnownWord = (word, index) => COMMON_WORDS.has(word) || index.tokenIds.has(stemWord(word));

// Maps an unknown citation to its parent rule, and a typo to the nearest indexed word.
// A transposition or truncation counts as one edit.
const correctWord = (word, index, isShortText) => {
  if (isKnownWord(word, index)) return word;
  if (word.includes('.')) return correctWord(word.replace(/\.\w+$/, ''), index, isShortText);
  if (word.length < (isShortText ? 4 : 6) || /\d/.test(word)) return word;
  let nearest = { word, editCount: word.length < (isShortText ? 8 : 9) ? 2 : 3 };
  for (const candidate of index.words) {
    if (candidate[0] !== word[0] && candidate.slice(2) !== word.slice(2)) continue;
    let editCount = candidate.startsWith(word) ? 1 : distance(word, candidate);
    if (editCount === 2 && sortLetters(word) === sortLetters(candidate)) editCount = 1;
    if (editCount < nearest.editCount) nearest = { word: candidate, editCount };
  }
  return nearest.word;
};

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
    .map((phrase) => ({ ...phrase, indexes: findPhraseIndexes(phrase.tokens, tokens) }))
    .filter(({ indexes }) => indexes)
    .filter((match, _, matches) => !matches.some((other) => isContainedIn(match, other)))
    .filter((match, _, matches) => !matches.some((other) => isReplacedBy(match, other)));

// A token's weight for a ground is the fraction of its indexed occurrences in that ground.
const sumWeights = (tokens, groundId, { tokenIds }) =>
  [...new Set(tokens)]
    .filter((token) => tokenIds.has(token) && !COMMON_WORDS.has(token))
    .map((token) => tokenIds.get(token))
    .reduce((sum, ids) => sum + ids.filter((id) => id === groundId).length / ids.length, 0);

// Returns the grounds stated outright: by name, or in a text that consists only of keywords.
const findNamedIds = (matches, words, tokens, index) => {
  const isKeyword = (match) =>
    match.isName || sumWeights(match.tokens, match.id, index) >= MIN_KEYWORD_WEIGHT;
  const keywords = matches.filter(isContiguous).filter(isKeyword);
  const covered = keywords.flatMap(({ indexes }) => (indexes.length <= 3 ? indexes : []));
  const isList = tokens.every(
    (token, offset) => COMMON_WORDS.has(token) || covered.includes(offset),
  );
  const isExactName = ({ isName, indexes }) => isName && isKnownWord(words[indexes[0]], index);
  return getGroundIds(isList ? keywords : keywords.filter(isExactName));
};

// Every token counts once, and a token inside a matched phrase counts twice.
const scoreGround = (id, tokens, matches, index) => {
  const matchedTokens = matches.flatMap((match) => (match.id === id ? match.tokens : []));
  const score = sumWeights(tokens, id, index) + sumWeights(matchedTokens, id, index);
  return { id, score, hasMatch: matchedTokens.length > 0 };
};

/** Returns whether `text` objects that a question exceeds the scope of the prior examination. */
export const isScopeObjection = (text) => {
  const phrase = splitWords(text).join(' ');
  if (EXAMINATION_PHRASE.test(phrase) || NOT_COVERED_PHRASE.test(phrase)) return true;
  return SCOPE_PHRASE.test(phrase) && !OTHER_SCOPE_TARGET.test(phrase);
};

/** Returns the id of the one ground in `grounds` that `text` names, or null for none or several. */
export const matchGround = (text, grounds) => {
  const index = getIndex(grounds);
  const words = splitContentWords(text);
  const exactId = index.exactIds.get(words.join(''));
  if (exactId || isScopeObjection(text)) return exactId ?? null;

  const tokens = words.map((word) => stemWord(correctWord(word, index, words.length <= 3)));
  const matches = findMatches(tokens, index.phrases);
  const namedIds = findNamedIds(matches, words, tokens, index);
  if (namedIds.length > 0) return namedIds.length === 1 ? namedIds[0] : null;

  const [best, runnerUp] = grounds
    .map(({ id }) => scoreGround(id, tokens, matches, index))
    .filter(({ score, hasMatch }) => hasMatch || score >= MIN_FALLBACK_SCORE)
    .sort((first, second) => second.score - first.score);
  return best && best.score !== runnerUp?.score ? best.id : null;
};
