export const timeline = {
  title: 'Timeline',
  all: 'All',
  assessment: 'Assessment',
  empty: 'No lessons or assessments yet.',
};
