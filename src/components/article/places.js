/**
 * A place in an article is the share of its text that lies above, from 0 to 1. Unlike a scroll offset it holds
 * across text sizes, widths and devices. A layout pairs places with their distances from the article's top.
 */
export function createLayout(height, marks) {
  const places = [0];
  const tops = [0];
  for (const [place, top] of marks) {
    // Hidden and side-by-side paragraphs do not advance down the page.
    if (place > places[places.length - 1] && top > tops[tops.length - 1] && top < height) {
      places.push(place);
      tops.push(top);
    }
  }
  places.push(1);
  tops.push(Math.max(height, 1));
  return {
    height,
    topOf: (place) => interpolate(places, tops, place),
    placeAt: (top) => interpolate(tops, places, top),
    paragraphAt: (top) => places[stepOf(tops, top)],
  };
}

function stepOf(values, value) {
  let [low, high] = [0, values.length - 2];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

function interpolate(from, to, value) {
  const step = stepOf(from, value);
  const share = Math.min(1, Math.max(0, (value - from[step]) / (from[step + 1] - from[step])));
  return to[step] + share * (to[step + 1] - to[step]);
}
