// The stand-in's one page: its switches, and the records that it has received.
import { fileURLToPath } from 'node:url';
import { localDate } from '@caderneta/core';
import ejs from 'ejs';
import express from 'express';
import { summarise } from './summary.js';
import { pageSwitches } from './switches.js';

const SHOWN = 100;

const render = (name, values) => ejs.renderFile(fileURLToPath(new URL(name, import.meta.url)), values);

export function pageRouter(parts) {
  const { school, faults } = parts;
  const received = () => ({
    total: school.applied.length,
    rows: school.applied
      .slice(-SHOWN)
      .reverse()
      .map((write) => summarise(school, write)),
  });

  const router = express.Router();
  router.get('/', async (request, response) => {
    const state = {
      world: school.world,
      today: localDate(),
      connection: ['hang', 'down'].find(faults.isOn) ?? 'up',
      refusal: [...school.refusals][0],
      message: request.query.message,
    };
    response.send(await render('page.ejs', { ...state, ...received() }));
  });
  router.get('/received', async (_request, response) =>
    response.send(await render('received.ejs', received())),
  );

  for (const [name, flip] of Object.entries(pageSwitches(parts))) {
    router.post(`/switches/${name}`, express.urlencoded(), ({ body = {} }, response) =>
      response.redirect(303, `/?${new URLSearchParams({ message: flip(body) })}`),
    );
  }
  return router;
}
