import express from 'express';

import { createOpenMeteoProvider } from '../../server/weather/openMeteoProvider';
import { BACKENDS, setUpLoopback, setUpServer } from './support/backends';

describe.each(BACKENDS)('weather on %s', (backend) => {
  const server = setUpServer(backend);
  const serveOnLoopback = setUpLoopback();
  const getWeather = (query) =>
    server.guest.get('/weather').query({ lat: 48.13743, lon: 11.57549, ...query });
  const sendCurrent = (weatherCode) => (response) =>
    response.json({ current: { temperature_2m: 18.5, weather_code: weatherCode } });

  /** Returns the list to which the mock adds the query of each request. */
  async function startProvider(sendResponse, { timeoutMs = 60_000, urlSuffix = '' } = {}) {
    const queries = [];
    const app = express().get('/v1/forecast', (request, response) => {
      queries.push(request.query);
      sendResponse(response);
    });
    const url = (await serveOnLoopback(app)) + urlSuffix;
    await server.restartApp({ weatherProvider: createOpenMeteoProvider(url, timeoutMs) });
    return queries;
  }

  it.each([
    [1, 'clear'],
    [2, 'partly cloudy'],
    [3, 'cloudy'],
    [45, 'fog'],
    [57, 'drizzle'],
    [82, 'rain'],
    [86, 'snow'],
    [95, 'thunderstorm'],
  ])('reports WMO code %i as %s', async (weatherCode, condition) => {
    await startProvider(sendCurrent(weatherCode));

    await getWeather().expect(200, { tempC: 18.5, condition });
  });

  it('sends coordinates with two decimals', async () => {
    const queries = await startProvider(sendCurrent(0));

    await getWeather();

    expect(queries).toEqual([
      { latitude: '48.14', longitude: '11.58', current: 'temperature_2m,weather_code' },
    ]);
  });

  it('keeps the parameters of the configured URL', async () => {
    const queries = await startProvider(sendCurrent(0), { urlSuffix: '/v1/forecast?apikey=key' });

    await getWeather();

    expect(queries[0].apikey).toBe('key');
  });

  it('reports the hour of `at`', async () => {
    const hourly = { temperature_2m: [-2], weather_code: [71] };
    const queries = await startProvider((response) => response.json({ hourly }));
    const today = server.getNow().toISOString().slice(0, 10);

    await getWeather({ at: `${today}T00:45:10.000Z` }).expect({ tempC: -2, condition: 'snow' });

    expect(queries[0]).toMatchObject({ start_hour: `${today}T00:00`, end_hour: `${today}T00:00` });
  });

  it('asks the provider once for nearby positions', async () => {
    const queries = await startProvider(sendCurrent(0));

    await Promise.all([getWeather(), getWeather()]);
    await getWeather({ lat: 48.141 });

    expect(queries).toHaveLength(1);
  });

  it('does not cache a failure', async () => {
    await startProvider(
      jest.fn(sendCurrent(0)).mockImplementationOnce((response) => response.sendStatus(500)),
    );
    await getWeather().expect(502);

    await getWeather().expect(200);
  });

  it('answers 502 to a response that is not a forecast', async () => {
    await startProvider((response) => response.send('<html>'));

    await getWeather().expect(502);
  });

  it('answers 502 after the timeout', async () => {
    await startProvider(() => {}, { timeoutMs: 20 });

    await getWeather().expect(502);
  });

  it('answers 503 without a provider', async () => {
    await server.restartApp({ weatherProvider: null });

    await getWeather().expect(503);
  });
});
