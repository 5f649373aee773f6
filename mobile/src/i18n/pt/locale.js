export const locale = {
  decimalMark: ',',
  of: ' de ',
  and: ' e ',
  weekdays: 'domingo segunda-feira terça-feira quarta-feira quinta-feira sexta-feira sábado'.split(' '),
  weekdaysShort: 'dom. seg. ter. qua. qui. sex. sáb.'.split(' '),
  months: 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro'.split(
    ' ',
  ),
};
