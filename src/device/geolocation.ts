import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';

import type { Geolocation } from '@/src/services/Geolocation';

export function createDeviceGeolocation(): Geolocation {
  return {
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
    async getCoordinates() {
      if (!(await getForegroundPermissionsAsync()).granted) return null;
      const { coords } = await getCurrentPositionAsync({
        accuracy: Accuracy.Balanced,
        // Android would otherwise show a dialog over the running take.
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lon: coords.longitude };
    },
    async findAddress({ lat, lon }) {
      const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
      return address ?? null;
    },
  };
}
