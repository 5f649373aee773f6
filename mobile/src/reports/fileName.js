// Names for shared files, which every file system, share sheet and mail program takes.

// Latin letters with their accents, digits and ordinals. Android's URI parser refuses more signs than its disks do.
const UNSAFE = /[^A-Za-z0-9ºª°À-ÖØ-öø-ÿ ._-]+/g;
// Three parts of two-byte letters stay under the 255 bytes of a name.
const PART_LENGTH = 38;

const safePart = (text) =>
  text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(UNSAFE, '_')
    .slice(0, PART_LENGTH)
    .replace(/^[. ]+|[. ]+$/g, '') || '_';

/** `<part>-<part>-<yyyymmdd>.<extension>` */
export const fileName = (parts, date, extension) =>
  `${[...parts.map(safePart), date.replaceAll('-', '')].join('-')}.${extension}`;
