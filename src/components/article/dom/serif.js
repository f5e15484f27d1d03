import cyrillicItalic from '@fontsource-variable/literata/files/literata-cyrillic-wght-italic.woff2';
import cyrillic from '@fontsource-variable/literata/files/literata-cyrillic-wght-normal.woff2';
import greekItalic from '@fontsource-variable/literata/files/literata-greek-wght-italic.woff2';
import greek from '@fontsource-variable/literata/files/literata-greek-wght-normal.woff2';
import extendedItalic from '@fontsource-variable/literata/files/literata-latin-ext-wght-italic.woff2';
import extended from '@fontsource-variable/literata/files/literata-latin-ext-wght-normal.woff2';
import latinItalic from '@fontsource-variable/literata/files/literata-latin-wght-italic.woff2';
import latin from '@fontsource-variable/literata/files/literata-latin-wght-normal.woff2';
import vietnameseItalic from '@fontsource-variable/literata/files/literata-vietnamese-wght-italic.woff2';
import vietnamese from '@fontsource-variable/literata/files/literata-vietnamese-wght-normal.woff2';
import ranges from '@fontsource-variable/literata/unicode.json';

const FILES = {
  cyrillic: { normal: cyrillic, italic: cyrillicItalic },
  greek: { normal: greek, italic: greekItalic },
  vietnamese: { normal: vietnamese, italic: vietnameseItalic },
  'latin-ext': { normal: extended, italic: extendedItalic },
  latin: { normal: latin, italic: latinItalic },
};

/** Literata, one file for each script, so that a post loads only those that it uses. */
export const serifFaces = Object.entries(FILES)
  .flatMap(([script, styles]) =>
    Object.entries(styles).map(
      ([style, file]) =>
        `@font-face { font-family: Literata; font-style: ${style}; font-weight: 200 900; font-display: fallback;
          src: url("${file}") format("woff2"); unicode-range: ${ranges[script]}; }`,
    ),
  )
  .join('\n');
