import assert from 'node:assert';
import {readFileSync} from 'node:fs';
import type {LicenceNotice} from '../../app/domain/licences';
import {readParagraphs, readStandardTerms, splitParagraphs} from './licenceText';

interface EmbeddedComponent {
  name: string;
  licence: string;
  /** Precedes the terms. */
  copyright?: string;
  /** The file with the terms. Defaults to the standard terms of licence. */
  path?: string;
}

const VENDOR_DIRECTORY = 'node_modules/llama.rn/vendor';
const SQLITE_HEADER_PATH = 'node_modules/@op-engineering/op-sqlite/cpp/sqlite3.h';
const GOOGLE_BSD = {
  licence: 'BSD-3-Clause',
  path: 'scripts/licences/terms/BSD-3-Clause-Google.txt',
};
const META_COPYRIGHT = 'Meta Platforms, Inc. and affiliates.';

const LLAMA_COMPONENTS: EmbeddedComponent[] = [
  {name: 'llama.cpp', licence: 'MIT', path: `${VENDOR_DIRECTORY}/llama.cpp/LICENSE`},
  {name: 'codec.cpp', licence: 'MIT', path: `${VENDOR_DIRECTORY}/codec.cpp/LICENSE`},
  {name: 'JSON for Modern C++', licence: 'MIT', copyright: '2013-2025 Niels Lohmann'},
  {name: 'OpenCL Headers', licence: 'Apache-2.0'},
  {name: 'rotate-bits', licence: 'MIT', copyright: '2021 William Casarin'},
  {name: 'stb_image', licence: 'MIT', copyright: '2017 Sean Barrett'},
];

const FONTS: EmbeddedComponent[] = [
  {name: 'Inter', licence: 'OFL-1.1', path: 'app/assets/fonts/Inter-LICENSE.txt'},
  {name: 'JetBrains Mono', licence: 'OFL-1.1', path: 'app/assets/fonts/JetBrainsMono-LICENSE.txt'},
  // The font file of @mdi/font. The MIT licence of the package that links it covers only its code.
  {name: 'Material Design Icons', licence: 'Apache-2.0'},
];

/** Hermes, and the libraries in React Native's third-party-podspecs directory. */
const REACT_NATIVE_COMPONENTS: EmbeddedComponent[] = [
  {name: 'Hermes', licence: 'MIT', copyright: META_COPYRIGHT},
  {name: 'Boost', licence: 'BSL-1.0'},
  {name: 'double-conversion', ...GOOGLE_BSD, copyright: '2006-2012, the V8 project authors'},
  {name: 'fast_float', licence: 'MIT', copyright: '2021 The fast_float authors'},
  {
    name: 'fmt',
    licence: 'MIT',
    copyright: '2012 - present, Victor Zverovich and {fmt} contributors',
  },
  {name: 'Folly', licence: 'Apache-2.0'},
  {name: 'glog', ...GOOGLE_BSD, copyright: '2008, Google Inc.'},
];

/** The Gradle dependencies of React Native and the linked libraries, except annotations. */
const ANDROID_COMPONENTS: EmbeddedComponent[] = [
  {name: 'AndroidX', licence: 'Apache-2.0'},
  {name: 'fbjni', licence: 'Apache-2.0'},
  {name: 'Fresco', licence: 'MIT', copyright: META_COPYRIGHT},
  {name: 'Kotlin', licence: 'Apache-2.0'},
  {
    name: 'kotlinx.coroutines',
    licence: 'Apache-2.0',
    copyright: '2016-2025 JetBrains s.r.o and contributors',
  },
  {name: 'Material Components for Android', licence: 'Apache-2.0'},
  {name: 'OkHttp', licence: 'Apache-2.0'},
  {name: 'Okio', licence: 'Apache-2.0'},
  {name: 'SoLoader', licence: 'Apache-2.0'},
];

function readComponentNotice({name, licence, copyright, path}: EmbeddedComponent): LicenceNotice {
  const terms = path ? readParagraphs(path) : readStandardTerms(licence);
  assert(terms.length > 0, `${name} has no path, and ${licence} has no standard terms`);
  return {name, licence, paragraphs: copyright ? [`Copyright (c) ${copyright}`, ...terms] : terms};
}

/** SQLite has no licence file. The first comment of its header disclaims copyright. */
function readSqliteNotice(): LicenceNotice {
  const header = readFileSync(SQLITE_HEADER_PATH, 'utf8');
  const disclaimer = /The author disclaims[^]*?(?=\*{3})/.exec(header)?.[0];
  assert(disclaimer, `${SQLITE_HEADER_PATH} has no copyright disclaimer`);
  const paragraphs = splitParagraphs(disclaimer.replaceAll('**', ''));
  return {name: 'SQLite', licence: 'Public domain', paragraphs};
}

/** The native libraries and fonts that ship in the app without being npm packages. */
export function readEmbeddedNotices(): LicenceNotice[] {
  const components = [LLAMA_COMPONENTS, FONTS, REACT_NATIVE_COMPONENTS, ANDROID_COMPONENTS].flat();
  return [...components.map(readComponentNotice), readSqliteNotice()];
}
