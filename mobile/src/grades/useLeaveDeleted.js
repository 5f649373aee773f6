// The way out of an assessment's form once the assessment is deleted.
import { router, useNavigation } from 'expo-router';
import { useLeave } from '../data/useLeave.js';
import { backToAssessments } from './AssessmentGone.jsx';

/** Its results may be open under the form. They close too, so that she is back where she opened it. */
export function useLeaveDeleted(classId, assessmentId) {
  const navigation = useNavigation();
  return useLeave(() => {
    const fromTop = [...navigation.getState().routes].reverse();
    const count = fromTop.findIndex(({ params }) => params?.assessmentId !== assessmentId);
    if (count > 0) router.dismiss(count);
    else backToAssessments(classId);
  }, 2);
}
