import { sortBy } from '../utils/collections';
import { getScenarioRows } from './bank';

const STOP_WORDS = new Set(
  'a an the of and or to in on for rule rules tre tex texas r evid fam code section'.split(' '),
);
const SYNONYM_GROUPS = [
  ['therapist', 'therapy', 'counselor'],
  ['cps', 'dfps', 'caseworker'],
  ['police', 'officer', 'deputy'],
  ['photo', 'photograph', 'picture'],
  ['doctor', 'physician', 'pediatrician'],
  ['attorney', 'lawyer'],
];
// Each phrase is searched as one term with these alternatives.
const PHRASE_TERMS = [
  [/ text +mes\w*/, [' text ', ' texts ', ' texted ', ' texting ']],
  [/ social +med\w*/, [' social media', ' facebook', ' instagram', ' tiktok', ' snapchat']],
];

const CITE_PATTERN = /\d{3,}[a-z]?(?:\.\d+| \d{1,2}\b)?(?: ?\(\w{1,3}\b\)?)*/g;

/** Lower-cases `text`, and pads each word with spaces. A cite is one word: "803(6)" is "803_6_". */
const normalizeText = (text) =>
  ` ${text} `
    .toLowerCase()
    .replace(CITE_PATTERN, (cite) => ` ${cite.match(/\d+|[a-z]+/g).join('_')}_ `)
    .replace(/[^\wà-ÿ ]/g, ' ');

/** Returns the query's terms. A term is a list of substrings, any one of which matches. */
const parseQuery = (query) => {
  const text = normalizeText(query);
  const phrases = PHRASE_TERMS.filter(([pattern]) => pattern.test(text));
  const words = phrases
    .reduce((rest, [pattern]) => rest.replace(pattern, ''), text)
    .split(' ')
    .filter(Boolean);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  // A lone stop word can be the start of a longer word that is still being typed.
  const wordTerms = (keywords.length + phrases.length > 0 ? keywords : words).map((word) => {
    const stem = word.replace(/^([a-z]{3,}?)(ies|es|s)$/, '$1');
    return (
      SYNONYM_GROUPS.find((group) => group.includes(word.replace(/(...)s$/, '$1'))) ?? [stem]
    ).map((prefix) => ` ${prefix}`);
  });
  return [...phrases.map(([, alternatives]) => alternatives), ...wordTerms];
};

const matchesTerms = (text, terms) =>
  terms.every((term) => term.some((substring) => text.includes(substring)));

const createEntries = (records, getTexts) =>
  records.map((record) => ({
    record,
    titleText: normalizeText(`${record.name ?? ''} ${record.cite ?? record.ruleCite}`),
    fullText: normalizeText(
      [record.name, record.cite ?? record.ruleCite, ...getTexts(record)].join(' | '),
    ),
  }));

const findRecords = (entries, terms) =>
  sortBy(
    entries
      .filter(({ fullText }) => matchesTerms(fullText, terms))
      .map(({ record, titleText }) => ({ record, isTitleMatch: matchesTerms(titleText, terms) })),
    ({ isTitleMatch }) => !isTitleMatch,
  ).map(({ record }) => record);

/** Filters the picker by name or rule, or else by a single alias. */
export const filterGrounds = (grounds, query) => {
  const terms = parseQuery(query);
  const hasMatch = (texts) => texts.some((text) => matchesTerms(normalizeText(text), terms));
  const textGetters = [
    ({ name, shortName, group }) => [name, shortName, group],
    ({ ruleCite, aliases }) => [ruleCite, ...aliases],
  ];
  for (const getTexts of textGetters) {
    const matches = grounds.filter((ground) => hasMatch(getTexts(ground)));
    if (matches.length > 0) return matches;
  }
  return [];
};

const getConceptTexts = ({ summary, predicateElements }) => [summary, ...predicateElements];

/**
 * Returns the bench card's search. Indexing every scenario at once would delay a tap, so
 * `indexNextBatch` does it in steps and returns whether more remain. `searchBank` finishes the rest.
 */
export const createBenchSearch = (bank) => {
  const entries = { grounds: [], concepts: [], recordTopics: [], scenarios: [] };
  const batches = [
    ['grounds', bank.grounds, ({ summary, aliases }) => [summary, ...aliases]],
    ['concepts', bank.concepts, getConceptTexts],
    ['recordTopics', bank.recordTopics, getConceptTexts],
    ...[...bank.scenariosByGround.values()].map((scenarios) => [
      'scenarios',
      scenarios,
      (scenario) => [
        bank.groundsById.get(scenario.targetGround).name,
        bank.conceptsById.get(scenario.conceptIds[0]).name,
        ...getScenarioRows(scenario).map((row) => row.text),
      ],
    ]),
  ];

  const indexNextBatch = () => {
    const [kind, records, getTexts] = batches.shift() ?? [];
    if (kind) entries[kind].push(...createEntries(records, getTexts));
    return batches.length > 0;
  };

  /** Returns the matching records of each kind, or null for a query with no words. */
  const searchBank = (query) => {
    const terms = parseQuery(query);
    if (terms.length === 0) return null;
    while (indexNextBatch());
    return Object.fromEntries(
      Object.entries(entries).map(([kind, list]) => [kind, findRecords(list, terms)]),
    );
  };

  return { indexNextBatch, searchBank };
};
