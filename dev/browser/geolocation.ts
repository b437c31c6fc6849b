import type { Geolocation } from '@/src/services/Geolocation';

/** A browser has no geocoder, so the preview is always at one address. */
export const fixedGeolocation: Geolocation = {
  requestPermission: async () => true,
  getCoordinates: async () => ({ lat: 52.4986, lon: 13.4183 }),
  findAddress: async () => ({
    district: 'Kreuzberg',
    city: 'Berlin',
    region: 'Berlin',
    country: 'Germany',
  }),
};
