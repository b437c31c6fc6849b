type Coordinates = { lat: number; lon: number };

export type Address = Record<'district' | 'city' | 'region' | 'country', string | null>;

export interface Geolocation {
  /** Resolves to whether the app may read the position while it is in use. */
  requestPermission(): Promise<boolean>;
  /** The approximate position, or null without the permission. It never shows a prompt. */
  getCoordinates(): Promise<Coordinates | null>;
  /** Asks the system's geocoder, which needs a connection. */
  findAddress(coordinates: Coordinates): Promise<Address | null>;
}
