import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { replaceFile } from './atomicFile';

let directory: string;
let path: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'duskwell-asset-'));
  path = join(directory, 'asset.m4a');
  writeFileSync(path, 'old');
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeNewContent(temporaryPath: string): void {
  writeFileSync(temporaryPath, 'new');
}

test('an accepted file replaces the old one', () => {
  replaceFile(path, writeNewContent);
  expect(readFileSync(path, 'utf8')).toBe('new');
});

test('a rejected file leaves the old one intact', () => {
  replaceFile(path, writeNewContent, () => false);
  expect(readFileSync(path, 'utf8')).toBe('old');
});

test('a rejected file is deleted', () => {
  replaceFile(path, writeNewContent, () => false);
  expect(readdirSync(directory)).toEqual(['asset.m4a']);
});
