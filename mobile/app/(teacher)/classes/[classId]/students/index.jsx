// A class's students.
import { router } from 'expo-router';
import { ClassScreen, useRouteClassroom } from '../../../../../src/classes/ClassScreen.jsx';
import { useTexts } from '../../../../../src/i18n/useTexts.js';
import { Roll } from '../../../../../src/students/Roll.jsx';
import { IconButton } from '../../../../../src/ui/Button.jsx';

export default function Students() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  const search = (
    <IconButton
      icon="magnify"
      color="onNavy"
      label={t('students.search.title')}
      onPress={() => router.navigate('/search')}
    />
  );
  return (
    <ClassScreen classroom={classroom} title={t('classes.pages.students')} actions={search}>
      <Roll classroom={classroom} />
    </ClassScreen>
  );
}
