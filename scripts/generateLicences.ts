// Writes the licences of the fonts, the production dependencies and every other package in the
// phone bundles. Usage: npm run generate:licences
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dependencies } from '../package.json';
import { runExpoCommand } from './native/expoCli';

const OUTPUT_PATH = 'src/screens/settings/licences.json';
const COPYRIGHT_LINE = /^\W*copyright\s*(\(c\)|©|\d{4}).*$/gim;
const HEADING_LINE = /^\W*(the )?(MIT|ISC|BSD[\w -]*) licen[cs]e( \(MIT\))?\W*$/gim;

interface Source {
  name: string;
  /** SPDX identifier. */
  licence: string;
  copyright: string;
  /** Null when the package ships no licence file. */
  text: string | null;
}

function listBundledDirectories(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'turnline-licences-'));
  try {
    const exportArguments = ['-p', 'ios', '-p', 'android', '--source-maps', '--no-bytecode'];
    runExpoCommand('.', 'expo', ['export', ...exportArguments, '--output-dir', outputDirectory]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.map'))
      .flatMap((path): string[] => {
        return JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources;
      })
      .flatMap((path) => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Separates the copyright lines from the terms, and unwraps each paragraph of the terms. */
function readLicenceFile(path: string): { copyright: string; text: string } {
  const content = readFileSync(path, 'utf8').replaceAll('\r', '');
  const paragraphs = content
    .replace(COPYRIGHT_LINE, '')
    .replace(HEADING_LINE, '')
    .replace(/^[-=]{3,}$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: (content.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n'),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

function readPackage(directory: string): Source {
  const { name, license, author } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  // The @react-native packages are parts of React Native, and ship without its licence file.
  const root = name.startsWith('@react-native/') ? 'node_modules/react-native' : directory;
  const fileName = readdirSync(root).find((entry) => /^licen[cs]e(\.\w+)?$/i.test(entry));
  const terms = fileName
    ? readLicenceFile(join(root, fileName))
    : { copyright: author?.name ?? author ?? '', text: null };
  return { name, licence: license, ...terms };
}

const fonts: Source[] = [
  {
    name: 'Figtree',
    licence: 'OFL-1.1',
    ...readLicenceFile('node_modules/@expo-google-fonts/figtree/LICENSE_FONT'),
  },
  // @expo/vector-icons ships this font without its licence file.
  {
    name: 'Ionicons',
    licence: 'MIT',
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    text: null,
  },
];

const directories = new Set([
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ...listBundledDirectories(),
]);
const sourcesByName = new Map([...directories].map(readPackage).map((item) => [item.name, item]));
const packages = [...sourcesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);

const texts: string[] = [];

/** Texts that differ only in case, spacing or punctuation are stored once. */
function storeText(text: string): number {
  const getLetters = (value: string): string => value.toLowerCase().replace(/[^a-z]/g, '');
  const index = texts.findIndex((storedText) => getLetters(storedText) === getLetters(text));
  return index >= 0 ? index : texts.push(text) - 1;
}

/** A source with no licence file takes the text of another package under the same licence. */
function createEntry({ text, ...entry }: Source): object {
  const terms = text ?? packages.find((item) => item.licence === entry.licence && item.text)?.text;
  if (!terms) throw new Error(`No text for licence ${entry.licence} of ${entry.name}`);
  return { ...entry, textIndex: storeText(terms) };
}

const licences = { fonts: fonts.map(createEntry), packages: packages.map(createEntry), texts };
const json = JSON.stringify(licences, null, 2);
writeFileSync(OUTPUT_PATH, `${json}\n`);
console.log(`${OUTPUT_PATH}: ${packages.length} packages, ${Buffer.byteLength(json)} bytes`);
