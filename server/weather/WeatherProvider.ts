import type { Weather } from '../../common/api/weather';

/** `hour` is the start of a UTC hour, or null for the present. */
export type WeatherRequest = { lat: number; lon: number; hour: Date | null };

export interface WeatherProvider {
  fetchWeather(request: WeatherRequest): Promise<Weather>;
}
