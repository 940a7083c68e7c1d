import grounds from '../../assets/bank/grounds.json';
import { isScopeObjection, matchGround } from '../../src/domain/recall';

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
    'Objection, Your Honor',
    'no objection',
    "I don't know",
  ])('returns null for "%s", which names no single ground', (text) => {
    expect(matchGround(text, grounds)).toBeNull();
  });

  test('keeps a separate index for each grounds array', () => {
    const formGrounds = grounds.filter(({ group }) => group === 'Form');

    expect(matchGround('hearsay', grounds)).toBe('hearsay');
    expect(matchGround('hearsay', formGrounds)).toBeNull();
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
