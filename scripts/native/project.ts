import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  DOMParser,
  onWarningStopParsing,
  type Document,
  type Element,
} from '@xmldom/xmldom';
import { fonts } from '../../src/theme/typography';

export { name as MODULE_NAME } from '../../app.json';

export const APP_ID = 'app.fairplate';
export const LINK_SCHEME = 'fairplate';
export const FONT_FILE_NAMES = Object.values(fonts).map(font => `${font}.ttf`);

export function assertFileExists(filePath: string): void {
  assert(existsSync(filePath), `${filePath} does not exist.`);
}

export function assertIncludes(
  values: readonly unknown[] | undefined,
  expected: string,
  listName: string,
): void {
  assert(
    values?.includes(expected),
    `${expected} is missing from ${listName}.`,
  );
}

export function readText(filePath: string): string {
  assertFileExists(filePath);
  return readFileSync(filePath, 'utf8');
}

/** Returns the paths of the files under `directory` whose names end with `suffix`. */
export function listFiles(directory: string, suffix = ''): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && entry.name.endsWith(suffix))
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** Returns the first capture group of each match. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function readXml(filePath: string): Document {
  const text = readText(filePath);
  try {
    return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      text,
      'text/xml',
    );
  } catch (cause) {
    throw new Error(`${filePath} is not well-formed XML.`, { cause });
  }
}

export function listAttributes(
  parent: Document | Element,
  tagName: string,
  attributeName: string,
): string[] {
  return [...parent.getElementsByTagName(tagName)].flatMap(
    element => element.getAttribute(attributeName) ?? [],
  );
}
