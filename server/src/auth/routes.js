// Signing in and out. The password goes to the school system and nowhere else.
import { loginRequestSchema } from '@caderneta/core';
import { Router } from 'express';
import { WrongPasswordError } from '../errors.js';
import { checkBody, jsonBody } from '../http/body.js';
import { addressOf } from '../http/rateLimits.js';
import { closeSession, openSession } from './sessions.js';
import { createSignInThrottle } from './throttle.js';

const LOGIN_BYTES = 16 * 1024;

export function authRoutes(parts, guards) {
  const throttled = createSignInThrottle(parts.db);

  return Router()
    .post('/auth/login', guards.open, jsonBody(LOGIN_BYTES), async (request, response) => {
      const { username, password } = checkBody(loginRequestSchema, request.body);
      const verify = () => parts.school.verify({ username, password });
      const teacher = await throttled({ username, address: addressOf(request) }, verify);
      if (!teacher) throw new WrongPasswordError();
      const { token, expiresAt } = await openSession(parts, teacher.id);
      response.locals.logged = { teacherId: teacher.id };
      response.json({ token, teacher, sessionExpiresAt: expiresAt });
    })
    .post('/auth/logout', guards.signedIn, async (request, response) => {
      await closeSession(parts.db, request.session);
      response.status(204).end();
    });
}
