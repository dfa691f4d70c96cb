import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Answers } from './compare';

const unpack = (file: string) => gunzipSync(readFileSync(join(__dirname, 'fixtures', file)));

/** Books written by version 1.1.0, and what it said about them. */
export function olderBooks(name: string) {
  return {
    bytes: new Uint8Array(unpack(`${name}.db.gz`)),
    answers: JSON.parse(unpack(`${name}.json.gz`).toString()) as Answers,
  };
}
