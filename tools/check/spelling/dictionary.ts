import fs from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import type {ITrie} from 'cspell-trie-lib';
import {hashValues} from '@tools/compiler/cache/hashes';
import {writeFileAtomically} from '@tools/compiler/fileSystem';
import {CACHE_DIRECTORY, CONTENT_SOURCE_DIRECTORY} from '@tools/library/paths';
import {devDependencies} from '../../../package.json';
import {expandVocabulary} from './vocabulary';

export interface Dictionary {
  /** Case-sensitive. */
  has: (word: string) => boolean;
}

const VOCABULARY_FILE = path.join(CONTENT_SOURCE_DIRECTORY, 'vocabulary.yaml');

/** The package's text format is slow to parse, so a binary copy is cached. */
async function loadPolishTrie(): Promise<ITrie> {
  const {decodeTrie, encodeITrieToBTrie} = await import('cspell-trie-lib');
  const versionHash = hashValues([
    devDependencies['@cspell/dict-pl_pl'],
    devDependencies['cspell-trie-lib'],
  ]);
  const binaryFile = path.join(
    CACHE_DIRECTORY,
    `spelling/${versionHash}.btrie`,
  );
  if (fs.existsSync(binaryFile)) {
    return decodeTrie(new Uint8Array(fs.readFileSync(binaryFile)));
  }
  const packageDirectory = path.dirname(require.resolve('@cspell/dict-pl_pl'));
  const archive = fs.readFileSync(path.join(packageDirectory, 'pl_pl.trie.gz'));
  const trie = decodeTrie(gunzipSync(archive).toString());
  writeFileAtomically(binaryFile, Buffer.from(encodeITrieToBTrie(trie)));
  return trie;
}

async function createDictionary(): Promise<Dictionary> {
  const trie = await loadPolishTrie();
  const vocabulary = new Set(
    expandVocabulary(fs.readFileSync(VOCABULARY_FILE, 'utf8')),
  );
  return {has: word => vocabulary.has(word) || trie.hasWord(word, true)};
}

let dictionary: Promise<Dictionary> | undefined;

export function loadDictionary(): Promise<Dictionary> {
  dictionary ??= createDictionary();
  return dictionary;
}
