export const students = {
  warning: {
    absenceRun: 'Faltou em {{days}} dias de aula seguidos, de {{from}} a {{to}}',
    periodAttendance: 'Frequência de {{percent}} no período, abaixo de {{minimum}}%',
    yearAttendance: 'Frequência de {{percent}} no ano, abaixo de {{minimum}}%',
    monthAbsences: 'Faltas sem justificativa: {{months}}',
    belowPass: 'Resultado {{value}}, abaixo da média {{passMark}}',
    belowPassSoFar: 'Resultado parcial {{value}}, abaixo da média {{passMark}}',
  },
  shortWarning: {
    absenceRun: '{{days}} dias seguidos de falta',
    periodAttendance: 'Frequência abaixo de {{minimum}}%',
    yearAttendance: 'Frequência de {{percent}} no ano',
    monthAbsences: 'Faltas: {{months}}',
    belowPass: 'Abaixo da média',
    belowPassSoFar: 'Abaixo da média até agora',
  },
  shareOfMonth: '{{percent}} em {{month}}',
  passOn:
    'Avisos para repassar à coordenação. Contam só as aulas deste componente; a frequência mínima e a FICAI consideram todos.',
};
