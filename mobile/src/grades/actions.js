// What can be done to an assessment as a whole, as the rows of a menu.
import { openClass } from '../links.js';

export const editAssessment = ({ classId, key }) =>
  openClass(classId, 'assessments/edit', { assessmentId: key });

export const assessmentActions = ({ t }, entry, locked) => [
  {
    icon: locked ? 'text-box-outline' : 'pencil-outline',
    title: t(locked ? 'grades.details' : 'grades.edit'),
    onPress: () => editAssessment(entry),
  },
  {
    icon: 'content-copy',
    title: t('grades.copy'),
    onPress: () => openClass(entry.classId, 'assessments/copy', { assessmentId: entry.key }),
  },
];

export const deleteAction = ({ t }, onPress) => ({
  icon: 'delete-outline',
  iconColor: 'bad',
  title: t('grades.delete'),
  onPress,
});
