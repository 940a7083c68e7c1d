import { distance } from 'fastest-levenshtein';

export const createWordSet = (text) => new Set(text.split(/\s+/));
const STOP_WORDS = createWordSet(`objection object obj honor judge please your a an the this that
  these those thats it its is are was were be been being has have had do does did of to for as i we
  you he she they him her his their them hes shes theyre theyd weve ive im me us my our any rule tre
  fre trcp tex texas just really actually basically literally even ever very`);
const NEGATIONS = createWordSet(`no not never nobody none isnt arent wasnt werent doesnt dont didnt
  hasnt havent hadnt cant cannot wont couldnt wouldnt shouldnt aint lack lacks lacking without fails
  failed failure`);

const FILLER_PHRASE = /\bon the basis (of|that)\b|\bi (dont|do not) know\b/g;
const RULE_CITATION = /\d{3,4}(?:\.\d+)?(?: ?[a-e](?![a-z])\d?)?(?: ?\(\w{1,3}\)?)*/g;

// Keeps initialisms and citations as one word each: "a&a" is "aa" and "611(c)" is "611.c".
export const splitWords = (text) =>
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

export const splitContentWords = (text) => splitWords(text).filter((word) => !STOP_WORDS.has(word));

const stemWord = (word) =>
  word
    .replace(/(..)ie[ds]$/, '$1y')
    .replace(/([bgmnprt])\1(ing|ed)$/, '$1')
    .replace(/^(?!.*ss$)([a-z]{3,}?)(ings?|e[ds]?|ly|s)$/, '$1');

// Groups are comma-separated, and every word of a group is read as the group's first word.
const SYNONYM_GROUPS = `question q qs ques qn, answer ans ansd response respond reply,
  statement stmt, evidence ev evid, hearsay hs hsay, exception exc excep, business biz bus,
  record rec file, regular reg ordinary, opinion op opn opine, conclusion concl conclude,
  insufficient insuff inadequate, information info, personal pers, year yr yrs decade,
  communication comms convo conversation talk discussion discuss spoke, evaluation eval,
  one 1 single, two 2 both, ten 10, multiple multi several many three 3 four 4 five bunch,
  lawyer counsel attorney atty, witness wit, child kid children son daughter boy girl,
  someone somebody anyone anybody neighbor friend teacher coworker sister brother grandma bystander
  grandmother aunt uncle cousin boss nanny babysitter caller,
  doctor dr physician psychologist psychiatrist therapist counselor pediatrician shrink,
  expert appraiser evaluator accountant cpa specialist, priest minister rabbi preacher,
  document doc exhibit letter contract lease deed paper receipt invoice printout email
  text message msg post photo photograph picture pic video tape audio voicemail,
  say tell, said told mentioned, testify testimony, prove proof proven show shown establish,
  give gave given, get got gotten receive, go goes going went gone, make made, take took taken,
  use used uses using, see saw seen observe, know knew known, write wrote written author,
  send sent, bring brought, keep kept, build built baked, think thought, feel felt,
  before earlier prior previous previously ago, beyond outside exceed, wrong incorrect inaccurate,
  honest honesty truthful trustworthy, lie lies lied lying liar dishonest untruthful,
  real genuine legit, fake fabricated spoofed manipulated edited, kind type sort,
  method methodology technique formula theory, field area subject discipline,
  data figures financials inputs, confidential confidence private secret protected,
  requirement element prong condition, skip missing missed omitted, quote relay,
  describe paraphrase summarize recite description, jury juror, thing stuff topic,
  court ct courtroom, case lawsuit suit, double dbl, identify id idd identification,
  remember recall, ask inquire, relate relation, buried hidden`;
const SYNONYM_TOKENS = new Map(
  SYNONYM_GROUPS.split(',').flatMap((group) => {
    const stems = group.trim().split(/\s+/).map(stemWord);
    return stems.map((stem) => [stem, stems[0]]);
  }),
);

// Returns the token that `word` shares with its inflections and synonyms.
export const getToken = (word) => {
  if (NEGATIONS.has(word)) return 'no';
  const stem = stemWord(word);
  return SYNONYM_TOKENS.get(stem) ?? stem;
};

// Common tokens match inside a phrase, but have no weight and are never spell-corrected.
export const COMMON_TOKENS = new Set(
  splitWords(`no and or but if in into on at by with from about there here what who when where how
    why which so up out can could would one too only call move motion strike witness question
    lawyer opinion court hearing leaving media medication deposition mother father parent wrong
    bad`).map(getToken),
);

const buildIndex = (grounds) => {
  const index = { exactIds: new Map(), phrases: [], tokenIds: new Map(), wordTokens: new Map() };
  const indexWord = (word, id) => {
    if (!index.wordTokens.has(word)) index.wordTokens.set(word, getToken(word));
    const token = index.wordTokens.get(word);
    if (!index.tokenIds.has(token)) index.tokenIds.set(token, []);
    index.tokenIds.get(token).push(id);
    return token;
  };
  for (const { id, name, shortName, aliases } of grounds) {
    for (const label of new Set([name, shortName, ...aliases])) {
      const words = splitContentWords(label);
      const tokens = words.map((word) => indexWord(word, id));
      index.exactIds.set(words.join(''), id);
      index.phrases.push({ id, tokens, isName: label === name || label === shortName });
    }
  }
  return { ...index, nameWords: new Set(grounds.flatMap(({ name }) => splitContentWords(name))) };
};

const indexCache = new WeakMap();
export const getIndex = (grounds) => {
  if (!indexCache.has(grounds)) indexCache.set(grounds, buildIndex(grounds));
  return indexCache.get(grounds);
};

const sortLetters = (word) => [...word].sort().join('');
export const isKnownWord = (word, index) => index.tokenIds.has(getToken(word));

// Maps an unknown citation to its parent rule, and a typo to the nearest indexed word.
// A transposition or truncation counts as one edit, and a word of a ground's name wins a tie.
export const correctWord = (word, index, isShortText) => {
  if (index.wordTokens.has(word) || COMMON_TOKENS.has(getToken(word))) return word;
  // A misspelled name can share its stem with another indexed word: "predicte" and "predict".
  const nameWord =
    word.length >= 8 && [...index.nameWords].find((name) => distance(word, name) <= 1);
  if (nameWord) return nameWord;
  if (isKnownWord(word, index)) return word;
  if (word.includes('.')) return correctWord(word.replace(/\.\w+$/, ''), index, isShortText);
  if (word.length < (isShortText ? 4 : 7) || /\d/.test(word)) return word;
  const editCountLimit = word.length < (isShortText ? 8 : 9) ? 2 : 3;
  let nearest = { word, editCount: editCountLimit };
  for (const candidate of index.wordTokens.keys()) {
    const hasSameSuffix = word.length >= 6 && candidate.slice(2) === word.slice(2);
    if (candidate[0] !== word[0] && !hasSameSuffix) continue;
    let editCount = candidate.startsWith(word) ? 1 : distance(word, candidate);
    if (editCount === 2 && sortLetters(word) === sortLetters(candidate)) editCount = 1;
    if (index.nameWords.has(candidate) && editCount < editCountLimit) editCount -= 0.5;
    if (editCount < nearest.editCount) nearest = { word: candidate, editCount };
  }
  return nearest.word;
};
