import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export type Notice = {
  name: string;
  licenceId: string;
  copyright: string;
  /** The licence's terms, without its title and copyright line. */
  terms: string;
};

/** The first words of each accepted licence's terms. */
const TERMS_START_BY_LICENCE: Record<string, RegExp | undefined> = {
  'Apache-2.0': /TERMS AND CONDITIONS FOR USE/,
  'BSD-2-Clause': /Redistribution and use/,
  'BSD-3-Clause': /Redistribution and use/,
  ISC: /Permission to use/,
  MIT: /Permission is hereby granted/,
  'OFL-1.1': /PREAMBLE/,
};

/** Joins hard-wrapped lines, so that paragraphs reflow on a narrow screen. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function parseLicenceFile(path: string, licenceId: string) {
  const text = readFileSync(path, 'utf8');
  const termsStart = TERMS_START_BY_LICENCE[licenceId];
  const termsIndex = termsStart ? text.search(termsStart) : -1;
  if (termsIndex === -1) {
    throw new Error(
      `Cannot find the terms of ${licenceId} in ${path}. Review the licence and update TERMS_START_BY_LICENCE.`,
    );
  }
  const copyrightLines = text.slice(0, termsIndex).match(/Copyright .*/g) ?? [];
  return {
    copyright: copyrightLines.map(line => line.trim()).join('; '),
    terms: unwrapParagraphs(text.slice(termsIndex)),
  };
}

/** A package with no licence file has empty `terms`, and is credited to its author. */
export function readPackageNotice(packageDirectory: string): Notice {
  const { name, license, author } = JSON.parse(
    readFileSync(join(packageDirectory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(packageDirectory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const { copyright, terms } = fileName
    ? parseLicenceFile(join(packageDirectory, fileName), license)
    : { copyright: '', terms: '' };
  const holder = author?.name ?? author ?? `the ${name} authors`;
  return {
    name,
    licenceId: license,
    copyright: (copyright || `Copyright (c) ${holder}`).replace(
      / *(<[^>]*>|\(https?:[^)]*\))/g,
      '',
    ),
    terms,
  };
}

export function readFontNotices(): Notice[] {
  return [
    {
      ...parseLicenceFile('assets/fonts/OFL.txt', 'OFL-1.1'),
      name: 'Nunito',
      licenceId: 'OFL-1.1',
    },
    {
      // The icon package omits its font's licence; TypeScript has the same standard text.
      ...parseLicenceFile('node_modules/typescript/LICENSE.txt', 'Apache-2.0'),
      name: 'Material Design Icons',
      licenceId: 'Apache-2.0',
      copyright: 'Copyright (c) Pictogrammers',
    },
  ];
}
