// Builds a whole assessment rule from the few fields in which it differs from the usual one.

const NUMERIC = {
  form: 'numeric',
  min: 0,
  max: 10,
  step: 0.1,
  passMark: 6,
  concepts: [],
  instruments: ['Prova', 'Trabalho', 'Seminário', 'Atividade em aula'],
  formula: 'mean',
};

const BY_FORM = {
  concept: { concepts: ['A', 'B', 'C', 'D'], passMark: null, formula: 'manual' },
  descriptive: { passMark: null, formula: 'manual' },
};

export const buildRule = (fields) => ({
  ...NUMERIC,
  ...BY_FORM[fields.form],
  weighted: fields.formula === 'weightedMean',
  ...fields,
});
