import { indexBank } from '../../src/domain/bank';
import { createBenchSearch, filterGrounds } from '../../src/domain/search';
import { fixtureContent } from '../fixtures/fixtureBank';

const ITEMS = [
  ['texts', 'He texted me twice.', 'Tex. R. Evid. 901(b)(4)'],
  ['textbook', 'The textbook gives context.', 'Tex. R. Evid. 803(18)'],
  ['counselor', 'Her counselor testified.', 'Tex. Fam. Code § 104.008(a)'],
  ['ledger', 'The ledger has two entries.', 'Tex. R. Evid. 803(1)'],
];

const scenarios = ITEMS.map(([id, contextText, cite]) => ({
  ...fixtureContent.scenarios[2],
  id,
  contextText,
  cite,
}));
const { searchBank } = createBenchSearch(indexBank({ ...fixtureContent, scenarios }));

test.each([
  ['Text messages', ['texts']],
  ['therapists', ['counselor']],
  ['803(1)', ['ledger']],
  ['Rule 803 (1)', ['ledger']],
  ['tre 803.1', ['ledger']],
  ['803', ['textbook', 'ledger']],
  ['§ 104.008', ['counselor']],
  ['ledgers entr', ['ledger']],
  ['ledger textbook', []],
  ['.*(unclosed', []],
])('the query "%s" finds %j', (query, expectedIds) => {
  expect(searchBank(query).scenarios.map(({ id }) => id)).toEqual(expectedIds);
});

test('a query with no words is not a search', () => {
  expect(searchBank(' ?! ')).toBeNull();
});

test.each([
  ['lead', ['leading']],
  ['408', ['settlement']],
  ['daubert', ['expert_reliability']],
  ['zzz', []],
])('the picker query "%s" leaves %j', (query, expectedIds) => {
  expect(filterGrounds(fixtureContent.grounds, query).map(({ id }) => id)).toEqual(expectedIds);
});
