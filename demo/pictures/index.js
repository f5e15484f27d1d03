import once from 'lodash/once.js';
import { createCanvas } from './canvas.js';
import * as landscapes from './landscapes.js';
import * as stillLifes from './stillLifes.js';

/** A function that gives the picture as PNG bytes, drawing it only when first asked. */
const drawnOnce = (width, height, draw) =>
  once(() => {
    const canvas = createCanvas(width, height);
    draw(canvas);
    return canvas.toPng();
  });

/** Every scene as a 960 x 600 reply, by path: `/pictures/marsh.png` and so on. */
export const PICTURE_FILES = Object.fromEntries(
  Object.entries({ ...landscapes, ...stillLifes }).map(([name, draw]) => {
    const png = drawnOnce(960, 600, draw);
    return [`/pictures/${name}.png`, () => ({ type: 'image/png', body: png() })];
  }),
);

export const portrait = ({ ground, skin, hair, shirt, hairLength = 0, glasses = false }) =>
  drawnOnce(192, 192, (canvas) => {
    canvas.box(-1, -1, 194, 194, ground);
    canvas.oval(96, 76 + hairLength / 2, 45 + hairLength / 5, 44 + hairLength / 2, hair);
    canvas.oval(96, 200, 70, 56, shirt);
    canvas.line(96, 120, 96, 146, 28, skin);
    canvas.oval(96, 92, 36, 42, skin);
    canvas.oval(88, 57, 34, 16, hair);
    for (const x of [81, 111]) {
      if (glasses) canvas.disc(x, 93, 13, '#2b2622');
      if (glasses) canvas.disc(x, 93, 10.5, skin);
      canvas.disc(x, 93, 3.4, '#2b2622');
    }
    canvas.oval(96, 113, 10, 6, '#8c3f33');
    canvas.oval(96, 109, 12, 5, skin);
  });

export const emblem = (ground, ink) =>
  drawnOnce(192, 192, (canvas) => {
    canvas.box(-1, -1, 194, 194, ground);
    canvas.box(48, 52, 42, 42, ink);
    for (const y of [57, 73, 89]) canvas.line(106, y, 140, y, 8, ink);
    for (const y of [114, 134]) canvas.line(52, y, 140, y, 8, ink);
  });
