import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const PROJECT_ROOT = resolve(__dirname, '../..');

const REPEATED_TAGS = /^(uses-permission.*|exclude)$/;

export function readBytes(path) {
  return readFileSync(resolve(PROJECT_ROOT, path));
}

export function readText(path) {
  return readBytes(path).toString('utf8');
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

export function readXml(path) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tagName => REPEATED_TAGS.test(tagName),
  }).parse(readText(path));
}

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory, pattern) {
  return readdirSync(resolve(PROJECT_ROOT, directory), { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}
