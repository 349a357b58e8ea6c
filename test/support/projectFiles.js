import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const readText = path => readFileSync(path, 'utf8');

export const readJson = path => JSON.parse(readText(path));

/** Throws if the file is not well-formed. Every element is parsed as an array. */
export const readXml = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(path), true);

export const listFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .map(path => join(directory, path))
    .filter(path => pattern.test(path))
    .sort();

/** Returns the first capture group of every match. */
export const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export const readLogoPathData = () =>
  findMatches(readText('src/components/common/Logo.tsx'), /\bd="(.+?)"/g);
