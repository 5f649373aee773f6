export const locale = {
  decimalMark: '.',
  of: ' ',
  and: ' and ',
  weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
  weekdaysShort: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  months: 'January February March April May June July August September October November December'.split(' '),
};
