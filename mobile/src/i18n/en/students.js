export const students = {
  warning: {
    absenceRun: 'Absent on {{days}} lesson days in a row, {{from}} to {{to}}',
    periodAttendance: 'Attendance of {{percent}} in the period, under {{minimum}}%',
    yearAttendance: 'Attendance of {{percent}} in the year, under {{minimum}}%',
    monthAbsences: 'Unjustified absences: {{months}}',
    belowPass: 'Result of {{value}}, below the pass mark of {{passMark}}',
    belowPassSoFar: 'Result of {{value}} so far, below the pass mark of {{passMark}}',
  },
  shortWarning: {
    absenceRun: 'Absent {{days}} days in a row',
    periodAttendance: 'Attendance under {{minimum}}%',
    yearAttendance: 'Attendance of {{percent}} in the year',
    monthAbsences: 'Absences: {{months}}',
    belowPass: 'Below the pass mark',
    belowPassSoFar: 'Below the pass mark so far',
  },
  shareOfMonth: '{{percent}} in {{month}}',
  passOn:
    'Warnings to pass on to the school. They count only this subject’s lessons; minimum attendance and the truancy notice (FICAI) count all subjects.',
};
