/** A fixed sample forecast in the Open-Meteo format. */
export function start({ web }) {
  const address = web.addSite('weather', (request, response, { pathname, searchParams }) => {
    if (pathname !== '/v1/forecast') return { status: 404, json: { error: true, reason: 'Not Found' } };
    if (!(Math.abs(searchParams.get('latitude') ?? NaN) <= 90)) {
      return { status: 400, json: { error: true, reason: 'Latitude must be in range of -90 to 90°.' } };
    }
    return {
      json: { current_units: { temperature_2m: '°C' }, current: { temperature_2m: 11.6, weather_code: 2 } },
    };
  });
  return { address, lines: [`Sample weather (Settings, Weather): ${address}`], close() {} };
}
