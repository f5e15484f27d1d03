import { rolling, scatter } from './canvas.js';

function bird(canvas, x, y, span, colour) {
  canvas.line(x - span, y - span / 2.2, x, y, 2.5, colour);
  canvas.line(x, y, x + span, y - span / 1.8, 2.5, colour);
}

const ripples = (canvas, centre, top, colour) =>
  scatter(46, (between) => {
    const y = between(top + 6, 600);
    const x = centre + between(-1, 1) * (30 + (y - top) * 0.7);
    const half = between(10, 46);
    canvas.line(x - half, y, x + half, y, 3, colour, 0.5);
  });

export function marsh(canvas) {
  canvas.gradient(0, 350, '#6f8fae', '#f8cf9c');
  canvas.glow(560, 290, 330, '#fff1cf', 0.9);
  canvas.disc(560, 290, 52, '#fff6df');
  canvas.land(rolling(336, 8, 120, 1), '#a38f96');
  canvas.gradient(352, 600, '#efc39a', '#4f6f8c');
  ripples(canvas, 560, 352, '#fff1cf');
  canvas.oval(130, 396, 330, 18, '#5f6a6c');
  canvas.oval(900, 446, 260, 20, '#46565a');
  canvas.land(rolling(572, 18, 170, 3.6), '#24363b');
  scatter(70, (between, index) => {
    const x = index % 3 ? between(0, 330) : between(780, 960);
    const [tipX, tipY] = [x + between(5, 45), between(330, 520)];
    canvas.line(x, 600, tipX, tipY, 2.6, '#24363b');
    if (index % 2) canvas.line(tipX, tipY, tipX + 5, tipY - 24, 8, '#24363b');
  });
  scatter(7, (between) => bird(canvas, between(260, 480), between(90, 220), between(8, 14), '#33434f'));
}

export function geese(canvas) {
  canvas.gradient(0, 600, '#bcd3d6', '#f6ecd6');
  canvas.disc(400, 250, 120, '#fffaf0', 0.7);
  ['#a9bdb4', '#86a396', '#5d8175', '#3a5c55'].forEach((colour, layer) =>
    canvas.land(rolling(420 + layer * 45, 12, 150, layer * 2), colour),
  );
  for (let place = -6; place <= 7; place++) {
    bird(canvas, 340 + Math.abs(place) * 48, 210 + place * 19, 15, '#2c4441');
  }
}

export function mountain(canvas) {
  canvas.gradient(0, 600, '#3f7fa6', '#f4dfc0');
  canvas.polygon(
    [
      [455, 110],
      [505, 110],
      [930, 520],
      [30, 520],
    ],
    '#6d7396',
  );
  canvas.polygon(
    [
      [455, 110],
      [505, 110],
      [624, 226],
      [335, 226],
    ],
    '#fbf7f2',
  );
  [
    [335, 350],
    [405, 432],
    [480, 522],
    [552, 612],
  ].forEach(([left, tip]) =>
    canvas.polygon(
      [
        [left, 224],
        [left + 72, 224],
        [tip, 290],
      ],
      '#fbf7f2',
    ),
  );
  canvas.polygon(
    [
      [490, 110],
      [505, 110],
      [930, 520],
      [590, 520],
    ],
    '#343a63',
    0.28,
  );
  canvas.land(rolling(440, 22, 140, 1), '#a58a6b');
  canvas.land(rolling(490, 18, 190, 4), '#5f7c4f');
  scatter(170, (between) => {
    const y = between(515, 600);
    canvas.disc(between(0, 960), y, (y - 490) / 13, '#d5402f');
  });
}

export function night(canvas) {
  canvas.gradient(0, 600, '#0b1030', '#3d4478');
  scatter(9, (between, index) => canvas.glow(80 + index * 105, 420 - index * 48, 170, '#a9a4e0', 0.22));
  scatter(420, (between) =>
    canvas.disc(between(0, 960), between(0, 520), between(0.5, 1.7), '#ffffff', between(0.3, 1)),
  );
  canvas.land(rolling(490, 22, 170, 2), '#1b2048');
  canvas.disc(520, 462, 52, '#0a0d24');
  canvas.box(468, 462, 104, 100, '#0a0d24');
  canvas.line(535, 430, 574, 388, 13, '#0a0d24');
  canvas.glow(505, 500, 60, '#ffbf66', 0.6);
  canvas.box(496, 486, 18, 28, '#ffd28a');
  canvas.land(rolling(545, 14, 210, 5), '#0a0d24');
}

export function moon(canvas) {
  canvas.gradient(0, 600, '#101a33', '#2b3f63');
  canvas.glow(480, 280, 420, '#cfd9f0', 0.5);
  canvas.disc(480, 280, 180, '#efe9d8');
  scatter(34, (between) => {
    const [angle, reach] = [between(0, 6.28), between(20, 140)];
    canvas.disc(480 + Math.cos(angle) * reach, 280 + Math.sin(angle) * reach, between(6, 34), '#b4b0a8', 0.3);
  });
  canvas.land(rolling(545, 16, 130, 1), '#0b1224');
}

export function harbour(canvas) {
  canvas.gradient(0, 400, '#7fb6d6', '#eef3ea');
  [
    [170, 120],
    [620, 80],
    [830, 190],
  ].forEach(([x, y]) => {
    canvas.oval(x, y, 95, 20, '#ffffff', 0.85);
    canvas.oval(x - 14, y - 16, 48, 24, '#ffffff', 0.85);
  });
  canvas.land(rolling(372, 16, 160, 2), '#8fb2a2');
  canvas.gradient(398, 600, '#4d94ad', '#1f5673');
  ripples(canvas, 460, 420, '#d8eef2');
  canvas.box(455, 290, 36, 60, '#d9a441');
  canvas.box(455, 282, 36, 14, '#22303c');
  canvas.box(380, 335, 170, 45, '#fbfaf5');
  canvas.box(330, 376, 280, 50, '#fbfaf5');
  for (let x = 348; x < 595; x += 32) canvas.box(x, 390, 18, 17, '#2f5d77');
  canvas.polygon(
    [
      [275, 424],
      [675, 424],
      [630, 484],
      [305, 484],
    ],
    '#b3402f',
  );
  scatter(5, (between) => bird(canvas, between(560, 760), between(200, 300), 11, '#44596a'));
}

export function hills(canvas) {
  canvas.gradient(0, 400, '#f3d9a4', '#fbf3dc');
  canvas.disc(620, 180, 70, '#ee9d55');
  ['#c3c79a', '#9db27c', '#6f9663', '#47744f'].forEach((colour, layer) => {
    const skyline = rolling(270 + layer * 80, 30, 170, layer * 1.9);
    scatter(4 + layer, (between) => {
      const [x, size] = [between(30, 930), 12 + layer * 7];
      canvas.line(x, skyline(x) + 4, x, skyline(x) - size, 3 + layer, '#33523d');
      canvas.oval(x, skyline(x) - size * 1.6, size * 0.8, size, '#3f6748');
    });
    canvas.land(skyline, colour);
  });
}

export function town(canvas) {
  canvas.gradient(0, 600, '#39406e', '#ee9f8a');
  canvas.disc(600, 130, 34, '#fdeed4');
  ['#75618a', '#4b4570', '#262845'].forEach((colour, layer) =>
    scatter(9 + layer, (between, index) => {
      const [left, top] = [index * (112 - layer * 10) - 20, between(270, 350) + layer * 85];
      canvas.box(left, top, 92, 600, colour);
      canvas.polygon(
        [
          [left + 46, top - 32],
          [left + 102, top + 1],
          [left - 10, top + 1],
        ],
        colour,
      );
      for (const x of [18, 56])
        if (between(0, 1) > 0.4) canvas.box(left + x, top + 20, 17, 24, '#ffd68f', 0.9);
    }),
  );
}
