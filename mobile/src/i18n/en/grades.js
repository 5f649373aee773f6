export const grades = {
  planned: 'Planned',
  notGraded: 'No results',
  gradedOf_one: '{{graded}} of {{count}} entered',
  gradedOf_other: '{{graded}} of {{count}} entered',
};
