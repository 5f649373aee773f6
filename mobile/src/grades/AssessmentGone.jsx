// What stands in for an assessment that was deleted, perhaps on another phone while it was open here.
import { router } from 'expo-router';
import { useTexts } from '../i18n/useTexts.js';
import { classLink } from '../links.js';
import { Button } from '../ui/Button.jsx';
import { Page } from '../ui/Screen.jsx';
import { EmptyState } from '../ui/States.jsx';

export const backToAssessments = (classId) => router.dismissTo(classLink(classId, 'assessments'));

export function AssessmentGone({ classId }) {
  const { t } = useTexts();
  return (
    <Page>
      <EmptyState icon="clipboard-remove-outline" title={t('grades.gone')} text={t('grades.goneDraft')}>
        <Button label={t('grades.toList')} onPress={() => backToAssessments(classId)} />
      </EmptyState>
    </Page>
  );
}
