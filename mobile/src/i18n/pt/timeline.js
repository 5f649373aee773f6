export const timeline = {
  title: 'Linha do tempo',
  all: 'Tudo',
  assessment: 'Avaliação',
  empty: 'Ainda não há aulas nem avaliações.',
};
