// A student's page: warnings, attendance, results, texts and notes.
import { StyleSheet } from 'react-native';
import { useTexts } from '../../../../../../src/i18n/useTexts.js';
import { openStudent } from '../../../../../../src/students/openStudent.js';
import { StudentAttendance } from '../../../../../../src/students/StudentAttendance.jsx';
import { StudentResults } from '../../../../../../src/students/StudentResults.jsx';
import { StudentScreen } from '../../../../../../src/students/StudentScreen.jsx';
import { StudentSummary } from '../../../../../../src/students/StudentSummary.jsx';
import { StudentWritings } from '../../../../../../src/students/StudentWritings.jsx';
import { space } from '../../../../../../src/theme.js';
import { BelowTheFold } from '../../../../../../src/ui/BelowTheFold.jsx';
import { Button } from '../../../../../../src/ui/Button.jsx';
import { layout } from '../../../../../../src/ui/layout.js';
import { Footer, Page } from '../../../../../../src/ui/Screen.jsx';

export default function Student() {
  return <StudentScreen Content={Profile} />;
}

function Profile({ profile }) {
  const { t } = useTexts();
  return (
    <>
      <Page>
        <StudentSummary profile={profile} />
        <StudentAttendance profile={profile} />
        <BelowTheFold>
          <StudentResults profile={profile} />
          <StudentWritings profile={profile} />
        </BelowTheFold>
      </Page>
      <Footer>
        <Button
          pinned
          look="outline"
          label={t('students.justify.title')}
          style={[layout.half, styles.action]}
          onPress={() => openStudent(profile.student, 'justify')}
        />
        <Button
          pinned
          label={t('students.sheet.open')}
          style={[layout.half, styles.action]}
          onPress={() => openStudent(profile.student, 'share')}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'stretch', paddingHorizontal: space.xs } });
