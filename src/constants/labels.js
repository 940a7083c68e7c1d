export const TOPIC_LABELS = {
  custody: 'Custody',
  enforcement: 'Enforcement',
  support: 'Support',
  property: 'Property division',
  protective_order: 'Protective order',
};

export const EXAMINATION_LABELS = {
  direct: 'Direct examination',
  cross: 'Cross-examination',
  adverse: 'Adverse examination',
  redirect: 'Redirect',
  voir_dire: 'Voir dire',
};

export const SPEAKER_LABELS = {
  Q: 'Q.',
  A: 'A.',
  Counsel: 'Counsel',
  Witness: 'Witness',
  Court: 'Court',
};

export const SPEAKER_ROLE_LABELS = {
  Q: 'Question',
  A: 'Answer',
  Counsel: 'Counsel',
  Witness: 'Witness',
  Court: 'The Court',
};

export const MASTERY_LABELS = {
  new: 'New',
  learning: 'Learning',
  proficient: 'Proficient',
  mastered: 'Mastered',
};

export const NO_OBJECTION_LABEL = 'No objection';
export const WITHDRAW_LABEL = 'Withdraw or rephrase';
export const NO_VALUE_LABEL = '–';

export const MASTERY_TONES = {
  new: 'neutral',
  learning: 'warning',
  proficient: 'info',
  mastered: 'success',
};
