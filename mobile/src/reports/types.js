// Each report: what works out its figures, and the screen and the PDF that both show those same figures.
import { achievementReport } from './achievement.js';
import { AchievementView } from './AchievementView.jsx';
import { attendanceReport, lessonsReport } from './attendance.js';
import { AttendanceView } from './AttendanceView.jsx';
import { councilReport } from './council.js';
import { CouncilView } from './CouncilView.jsx';
import { LessonsView } from './LessonsView.jsx';
import { achievementPdf } from './pdf/achievement.js';
import { attendancePdf } from './pdf/attendance.js';
import { councilPdf } from './pdf/council.js';
import { lessonsPdf } from './pdf/lessons.js';

/** `lacks` words an empty report. The PDF of a register adds civil names. */
export const REPORT_TYPES = {
  attendance: {
    build: attendanceReport,
    View: AttendanceView,
    pdf: attendancePdf,
    lacks: 'lessons',
    isRegister: true,
  },
  lessons: { build: lessonsReport, View: LessonsView, pdf: lessonsPdf, lacks: 'lessons' },
  achievement: {
    build: achievementReport,
    View: AchievementView,
    pdf: achievementPdf,
    lacks: 'results',
    isRegister: true,
  },
  council: { build: councilReport, View: CouncilView, pdf: councilPdf, lacks: 'lessons', byPeriod: true },
};
