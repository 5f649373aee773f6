// What `npm run dev` prints: the addresses and the test logins.
import { localDate } from '@caderneta/core';
import { PASSWORD, referenceOf } from '../sample/index.js';

function loginLine(world, { id, username, about }) {
  const { periods } = referenceOf(world, id);
  const over = periods.length > 0 && periods.every(({ endDate }) => endDate < localDate());
  return `    ${username.padEnd(8)} ${about}${over ? ' (this year is over: start afresh for a new one)' : ''}`;
}

export function welcome({ phone, appUrl, serverUrl, school }) {
  const lines = [
    'Caderneta is running. Ctrl-C ends it.',
    '',
    `  App            ${appUrl} (${phone ? 'on a terminal, a QR code follows' : 'the first load can take a minute'})`,
    `  Server         ${serverUrl}`,
    `  School system  ${school ? `${school.url} (a stand-in: see records arrive, or make it fail)` : 'SCHOOL_SYSTEM_URL'}`,
  ];
  if (school) {
    lines.push(
      '',
      `  Test logins, all with the password ${PASSWORD}`,
      ...school.world.teachers.map((teacher) => loginLine(school.world, teacher)),
      '',
      '  What you enter is kept. To start afresh: npm run dev -- --fresh',
    );
  }
  return `\n${lines.join('\n')}\n`;
}
