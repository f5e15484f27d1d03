import { scatter } from './canvas.js';

export function clock(canvas) {
  const at = (turn, reach) => [480 + Math.sin(turn * 6.283) * reach, 295 - Math.cos(turn * 6.283) * reach];
  canvas.gradient(0, 600, '#2f5560', '#1d3840');
  canvas.disc(492, 312, 238, '#0f2026', 0.45);
  canvas.disc(480, 295, 235, '#b9834a');
  canvas.disc(480, 295, 208, '#f6efdf');
  canvas.disc(480, 295, 140, '#d5e4e2');
  for (let mark = 0; mark < 48; mark++) {
    const major = mark % 4 === 0;
    canvas.line(...at(mark / 48, major ? 162 : 180), ...at(mark / 48, 192), major ? 6 : 2, '#2a3c42');
  }
  canvas.line(...at(0.67, 30), ...at(0.17, 150), 7, '#c2502f');
  canvas.line(...at(0.59, 34), ...at(0.09, 165), 11, '#22343a');
  canvas.disc(480, 295, 15, '#b9834a');
}

export function loaf(canvas) {
  canvas.gradient(0, 400, '#dfe3d3', '#c9d1bd');
  canvas.gradient(400, 600, '#b98a5b', '#8d6240');
  canvas.oval(480, 478, 340, 62, '#f5efe2');
  canvas.oval(492, 462, 250, 36, '#5d3d22', 0.3);
  canvas.oval(480, 345, 240, 135, '#9a5420');
  canvas.oval(474, 330, 222, 116, '#bd7430');
  canvas.oval(462, 305, 170, 78, '#d4944a', 0.7);
  for (const x of [345, 425, 505, 585]) {
    canvas.line(x - 18, 350, x + 34, 268, 25, '#87461a');
    canvas.line(x - 14, 351, x + 38, 269, 17, '#f5dfb0');
  }
  scatter(260, (between) => canvas.disc(between(320, 640), between(250, 350), 1.3, '#fffaf0', 0.55));
}

export function oranges(canvas) {
  canvas.gradient(0, 600, '#27504a', '#183733');
  scatter(60, (between) => {
    const [x, y] = [between(0, 960), between(0, 600)];
    canvas.line(x, y, x + between(-60, 60), y + between(25, 50), 30, '#4c8565', between(0.3, 0.8));
  });
  [
    [200, 170],
    [470, 300],
    [730, 150],
    [790, 440],
    [230, 460],
    [540, 560],
  ].forEach(([x, y]) => {
    canvas.disc(x, y, 84, '#dd7420');
    canvas.disc(x - 7, y - 8, 73, '#f3952f');
    canvas.glow(x - 26, y - 30, 56, '#ffe0a0', 0.8);
    canvas.disc(x + 14, y - 58, 6, '#40602f');
  });
}

export function type(canvas) {
  const inks = ['#22303c', '#b3402f', '#d9a441', '#3f6f74'];
  canvas.gradient(0, 600, '#f3ead7', '#eadfc6');
  scatter(40, (between, index) => {
    const [x, y] = [(index % 8) * 120, Math.floor(index / 8) * 120];
    const [ink, choice] = [inks[Math.floor(between(0, 4))], between(0, 3)];
    if (choice < 1) canvas.disc(x + 60, y + 60, 50, ink);
    else if (choice < 2)
      canvas.polygon(
        [
          [x + 60, y + 10],
          [x + 110, y + 110],
          [x + 10, y + 110],
        ],
        ink,
      );
    else canvas.box(x + 10, y + 10, 100, 100, ink);
    canvas.disc(x + 60, y + (choice >= 1 && choice < 2 ? 78 : 60), 17, '#f0e6d1');
  });
}
