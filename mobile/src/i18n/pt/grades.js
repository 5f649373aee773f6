export const grades = {
  planned: 'Planejada',
  notGraded: 'Sem resultados',
  gradedOf_one: '{{graded}} de {{count}} lançado',
  gradedOf_other: '{{graded}} de {{count}} lançados',
};
