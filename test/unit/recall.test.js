import grounds from '../../assets/bank/grounds.json';
import { indexBank, isObjectionable } from '../../src/domain/bank';
import { isScopeObjection, matchGround, readTypedGround } from '../../src/domain/recall';
import { getBankContent } from '../../src/services/bankService';

describe('matchGround', () => {
  test.each(grounds)('accepts every name and alias of $id', ({ id, name, shortName, aliases }) => {
    const inputs = [name, shortName, ...aliases].flatMap((label) => [
      label,
      `  ${label.toUpperCase()} `,
      `Objection, Your Honor, ${label}.`,
    ]);

    expect(inputs.filter((text) => matchGround(text, grounds) !== id)).toEqual([]);
  });

  test.each([
    ['Objection, Your Honor, counsel is leading.', 'leading'],
    ["she's putting words in his mouth", 'leading'],
    ['Objection, hearsay. Move to strike.', 'hearsay'],
    ['I object on the basis of hearsay', 'hearsay'],
    ['hearsay, and no exception applies', 'hearsay'],
    ["that's not an excited utterance, it was hours later", 'hearsay_exception'],
    ['he didn\u2019t answer my question', 'nonresponsive'],
    ['my client invokes the Fifth', 'privilege'],
    ['she never did a custody evaluation', 'expert_qualification'],
    ['that opinion was never disclosed', 'outside_report'],
    ['the police report quotes a bystander', 'hearsay_within_hearsay'],
    ["she's paraphrasing the letter", 'best_evidence'],
    ['the appraiser never went inside the house', 'expert_basis'],
    ['the question takes for granted that he drinks', 'assumes_facts'],
    ['counsel is arguing with my client', 'argumentative'],
    ['pleading the 5th', 'privilege'],
  ])('reads the sentence "%s" as %s', (text, expectedId) => {
    expect(matchGround(text, grounds)).toBe(expectedId);
  });

  test.each([
    ['Rule 403', 'unfair_prejudice'],
    ['Tex. R. Evid. 611(c)', 'leading'],
    ['404b', 'character'],
    ['803(18)', 'hearsay_exception'],
    ['TRCP 193.6(a)', 'outside_report'],
    ['CPRC § 154.073(a)', 'mediation'],
    ['Fam. Code 104.008(a)', 'expert_qualification'],
    ['Robinson', 'expert_reliability'],
    ['obj A & A', 'asked_and_answered'],
    ['out of ct stmt', 'hearsay'],
    ['more than 1 q', 'compound'],
    ['atty testifying', 'leading'],
    ['not a biz rec', 'hearsay_exception'],
  ])('reads the citation or abbreviation "%s" as %s', (text, expectedId) => {
    expect(matchGround(text, grounds)).toBe(expectedId);
  });

  test.each([
    ['heresay', 'hearsay'],
    ['double heresay', 'hearsay_within_hearsay'],
    ['laeding', 'leading'],
    ['compund', 'compound'],
    ['specul', 'speculation'],
    ['authentification', 'authentication'],
    ['askedandanswered', 'asked_and_answered'],
    ['irrelevent!!', 'relevance'],
    ['improper predicte', 'improper_predicate'],
  ])('reads the typo "%s" as %s', (text, expectedId) => {
    expect(matchGround(text, grounds)).toBe(expectedId);
  });

  test.each([
    ['double hearsay', 'hearsay_within_hearsay'],
    ["no foundation, she isn't qualified", 'expert_qualification'],
    ['improper predicate, no authentication', 'authentication'],
    ['privileged settlement discussions', 'settlement'],
    ['settlement offer made during mediation', 'mediation'],
    ["character for truthfulness hasn't been attacked", 'bolstering'],
  ])('resolves "%s" to the more specific ground %s', (text, expectedId) => {
    expect(matchGround(text, grounds)).toBe(expectedId);
  });

  test.each([
    'hearsay, leading, relevance',
    'leading and compound',
    'speculative and prejudicial',
    '403 802 901',
    'not in the report, argument, two questions',
  ])('returns null for the list of unrelated grounds "%s"', (text) => {
    expect(matchGround(text, grounds)).toBeNull();
  });

  test.each([
    '',
    ' ?! ',
    '611',
    '702',
    'xyz',
    'misleading',
    'pleading',
    'medication',
    'next question',
    'Objection, Your Honor',
    'no objection',
    "I don't know",
  ])('returns null for "%s", which names no single ground', (text) => {
    expect(matchGround(text, grounds)).toBeNull();
  });

  describe('with a ground as the opening clause', () => {
    test('ignores an explanation that describes an unrelated ground', () => {
      const explanation = 'She is repeating what the neighbor said out of court.';

      expect(matchGround(explanation, grounds)).toBe('hearsay');
      expect(matchGround(`Objection, Rule 602. ${explanation}`, grounds)).toBe('speculation');
    });

    test('ignores an explanation that names another ground', () => {
      const text = 'Objection, leading. Counsel is walking her through the mediation.';

      expect(matchGround(text, grounds)).toBe('leading');
    });

    test('accepts a more specific ground from the explanation', () => {
      const text = 'Objection, hearsay. That was not an excited utterance.';

      expect(matchGround(text, grounds)).toBe('hearsay_exception');
    });

    test('returns null when the second sentence is only another ground', () => {
      expect(matchGround('Hearsay. Leading.', grounds)).toBeNull();
    });
  });

  test('keeps a separate index for each grounds array', () => {
    const formGrounds = grounds.filter(({ group }) => group === 'Form');

    expect(matchGround('hearsay', grounds)).toBe('hearsay');
    expect(matchGround('hearsay', formGrounds)).toBeNull();
  });
});

describe('readTypedGround', () => {
  const scenario = {
    targetGround: 'hearsay',
    correctGround: 'hearsay',
    acceptableGrounds: ['speculation'],
    cite: 'Tex. R. Evid. 803(3); Tex. R. Evid. 403',
  };

  test.each([
    ['a sustainable ground', 'speculation', 'speculation', 'speculation'],
    ['an unsustainable ground', 'leading', 'leading', 'leading'],
    ['a sustainable opening', 'Hearsay. Not an excited utterance.', 'hearsay_exception', 'hearsay'],
    ["the scenario's first cite", 'Rule 803(3)', 'hearsay_exception', 'hearsay'],
    ["the scenario's second cite", 'Rule 403', 'unfair_prejudice', 'unfair_prejudice'],
    ['a list of sustainable grounds', 'hearsay and speculation', null, 'hearsay'],
    ['a list with an unsustainable ground', 'hearsay and leading', null, null],
    ['a text with no ground', 'xyz', null, null],
  ])('reads %s: "%s"', (_, text, matchedId, expectedId) => {
    expect(matchGround(text, grounds)).toBe(matchedId);
    expect(readTypedGround(text, grounds, scenario)).toBe(expectedId);
  });

  test("reads every objectionable scenario's objectionText as a sustainable ground", () => {
    const bank = indexBank(getBankContent());
    const scenarios = [...bank.scenariosById.values()].filter(isObjectionable);
    const mismatches = scenarios.filter((bankScenario) => {
      const { objectionText, correctGround, acceptableGrounds } = bankScenario;
      const groundId = readTypedGround(objectionText, bank.grounds, bankScenario);
      return ![correctGround, ...acceptableGrounds].includes(groundId);
    });

    expect(scenarios.length).toBeGreaterThan(0);
    expect(mismatches.map(({ id, objectionText }) => `${id}: ${objectionText}`)).toEqual([]);
  });
});

describe('isScopeObjection', () => {
  test.each([
    'beyond the scope',
    'Objection, that question is beyond the scope of direct.',
    'outside the scope of cross',
    'exceeds direct',
    'beyond the scpoe',
    "that wasn't covered on direct",
  ])('is true for "%s", which matches no ground', (text) => {
    expect(isScopeObjection(text)).toBe(true);
    expect(matchGround(text, grounds)).toBeNull();
  });

  test.each([
    ['beyond the scope of the report', 'outside_report'],
    ['beyond the scope of the designation', 'outside_report'],
    ['beyond the scope of her expertise', 'expert_qualification'],
    ['beyond the scope of the question', 'nonresponsive'],
    ['leading on direct', 'leading'],
    ['', null],
  ])('is false for "%s", which matches %s', (text, expectedId) => {
    expect(isScopeObjection(text)).toBe(false);
    expect(matchGround(text, grounds)).toBe(expectedId);
  });
});

test.each(['not hearsay', "It's not leading", 'no objection, not hearsay'])(
  'the denial "%s" names no ground',
  (text) => {
    expect(matchGround(text, grounds)).toBeNull();
  },
);

test('a sustainable ground counts when a more specific one is joined to it', () => {
  const scenario = { correctGround: 'relevance', acceptableGrounds: [], cite: 'Tex. R. Evid. 401' };
  expect(readTypedGround('irrelevant and prejudicial', grounds, scenario)).toBe('relevance');
});
