// Reads a request's JSON body, gzipped or not, within the stated limits.
import express from 'express';
import { BadRequestError, TooLargeError } from '../errors.js';

export function jsonBody(limit) {
  const parse = express.json({ limit });
  const explain = ({ status }) =>
    status === 413
      ? new TooLargeError(`This body may be ${limit} bytes at most, once unzipped.`)
      : new BadRequestError('The body is not valid JSON.');
  return (request, response, next) => parse(request, response, (error) => next(error && explain(error)));
}

export function checkBody(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new BadRequestError(`${path.join('.') || 'body'}: ${message}`);
}
