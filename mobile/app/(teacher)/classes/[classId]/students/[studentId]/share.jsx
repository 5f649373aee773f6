// A student's PDF: she chooses what goes in, sees all that it will hold, and shares it.
import { useState } from 'react';
import { useSession } from '../../../../../../src/auth.jsx';
import { useTexts } from '../../../../../../src/i18n/useTexts.js';
import { pdfDocument } from '../../../../../../src/reports/pdf/document.js';
import { ShareFooter } from '../../../../../../src/reports/ShareFooter.jsx';
import { FIRST_CHOICES, sheetOf } from '../../../../../../src/students/sheet.js';
import { SheetChoices } from '../../../../../../src/students/SheetChoices.jsx';
import { SheetPreview } from '../../../../../../src/students/SheetPreview.jsx';
import { StudentScreen } from '../../../../../../src/students/StudentScreen.jsx';
import { Page } from '../../../../../../src/ui/Screen.jsx';

export default function ShareStudent() {
  const { t } = useTexts();
  return <StudentScreen title={t('students.sheet.open')} Content={Sheet} />;
}

function Sheet({ profile }) {
  const texts = useTexts();
  const { teacher } = useSession();
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const sheet = sheetOf(texts, profile, choices);
  return (
    <>
      <Page tabIndex={0}>
        <SheetChoices profile={profile} choices={choices} onChange={setChoices} />
        <SheetPreview sheet={sheet} />
      </Page>
      <ShareFooter
        label={texts.t('reports.sharePdf')}
        work={(files) => files.sharePdf(pdfDocument(texts, { ...sheet, teacher }))}
      />
    </>
  );
}
