import { PNG } from 'pngjs';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
const clamp = (value) => Math.min(1, Math.max(0, value));

/** A painter of smooth-edged shapes. Each shape is its signed distance: negative inside, in pixels. */
export function createCanvas(width, height) {
  const image = new PNG({ width, height });
  image.data.fill(255);

  function paint([left, top, right, bottom], hex, opacityAt) {
    const colour = channels(hex);
    for (let y = Math.max(0, Math.floor(top) - 1); y < Math.min(height, bottom + 1); y++) {
      for (let x = Math.max(0, Math.floor(left) - 1); x < Math.min(width, right + 1); x++) {
        const opacity = opacityAt(x, y);
        if (opacity <= 0) continue;
        for (let channel = 0, at = (y * width + x) * 4; channel < 3; channel++, at++) {
          image.data[at] += (colour[channel] - image.data[at]) * opacity + 0.5;
        }
      }
    }
  }

  const shape = (bounds, hex, opacity, distance) =>
    paint(bounds, hex, (x, y) => clamp(0.5 - distance(x, y)) * opacity);
  const around = (x, y, rx, ry = rx) => [x - rx, y - ry, x + rx, y + ry];

  return {
    gradient(top, bottom, from, to) {
      paint([0, top + 1, width, bottom - 1], from, () => 1);
      paint([0, top + 1, width, bottom - 1], to, (x, y) => clamp((y - top) / (bottom - top)));
    },
    glow: (cx, cy, radius, hex, opacity) =>
      paint(
        around(cx, cy, radius),
        hex,
        (x, y) => clamp(1 - Math.hypot(x - cx, y - cy) / radius) ** 2 * opacity,
      ),
    disc: (cx, cy, radius, hex, opacity = 1) =>
      shape(around(cx, cy, radius), hex, opacity, (x, y) => Math.hypot(x - cx, y - cy) - radius),
    oval: (cx, cy, rx, ry, hex, opacity = 1) =>
      shape(
        around(cx, cy, rx, ry),
        hex,
        opacity,
        (x, y) => (Math.hypot((x - cx) / rx, (y - cy) / ry) - 1) * Math.min(rx, ry),
      ),
    box: (left, top, w, h, hex, opacity = 1) =>
      shape([left, top, left + w, top + h], hex, opacity, (x, y) =>
        Math.max(left - x, x - left - w, top - y, y - top - h),
      ),
    line(x1, y1, x2, y2, thickness, hex, opacity = 1) {
      const [dx, dy] = [x2 - x1, y2 - y1];
      const bounds = around(
        x1 + dx / 2,
        y1 + dy / 2,
        Math.abs(dx) / 2 + thickness,
        Math.abs(dy) / 2 + thickness,
      );
      shape(bounds, hex, opacity, (x, y) => {
        const along = clamp(((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy));
        return Math.hypot(x - x1 - along * dx, y - y1 - along * dy) - thickness / 2;
      });
    },
    /** A convex polygon, with its corners given clockwise. */
    polygon(corners, hex, opacity = 1) {
      const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
      const edges = corners.map(([x, y], index) => {
        const [nextX, nextY] = corners[(index + 1) % corners.length];
        const length = Math.hypot(nextX - x, nextY - y);
        return (px, py) => ((px - x) * (nextY - y) - (py - y) * (nextX - x)) / length;
      });
      shape([Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)], hex, opacity, (x, y) =>
        edges.reduce((farthest, edge) => Math.max(farthest, edge(x, y)), -Infinity),
      );
    },
    /** Everything under a skyline. */
    land(skylineAt, hex, opacity = 1) {
      const skyline = Array.from({ length: width }, (_, x) => skylineAt(x));
      shape([0, Math.min(...skyline), width, height], hex, opacity, (x, y) => skyline[x] - y);
    },
    toPng: () => PNG.sync.write(image, { deflateLevel: 4, deflateStrategy: 0, filterType: 2 }),
  };
}

/** Calls `draw` `count` times with a source of numbers in a range, the same on every run. */
export function scatter(count, draw) {
  let state = count;
  const between = (low, high) => {
    state = (state * 48271 + 11) % 2147483647;
    return low + ((state % 10007) / 10007) * (high - low);
  };
  for (let index = 0; index < count; index++) draw(between, index);
}

export const rolling = (level, height, length, phase) => (x) =>
  level + height * Math.sin(x / length + phase) + (height / 3) * Math.sin(x / (length * 0.41) + phase * 3);
