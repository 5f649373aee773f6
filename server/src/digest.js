// Hashes of text and of JSON values.
import { hash } from 'node:crypto';
import stringify from 'safe-stable-stringify';

export const digestText = (text) => hash('sha256', text, 'base64url');

/** The same for equal values, whatever the order of their keys. */
export const digestJson = (value) => digestText(stringify(value));
