// Reads a request's JSON body, gzipped or not, within the stated limits.
import { promisify } from 'node:util';
import { LIMITS } from '@caderneta/core';
import express from 'express';
import { BadRequestError, TooLargeError } from '../errors.js';

const parseJson = promisify(express.json({ limit: LIMITS.bodyBytes }));

export async function readJson(request, response) {
  try {
    await parseJson(request, response);
  } catch (error) {
    throw error.status === 413
      ? new TooLargeError(`A body may be ${LIMITS.bodyBytes} bytes at most, once unzipped.`)
      : new BadRequestError('The body is not valid JSON.');
  }
  return request.body;
}

export function checkBody(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new BadRequestError(`${path.join('.') || 'body'}: ${message}`);
}
