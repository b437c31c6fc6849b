import { fixedGeolocation } from '@/dev/browser/geolocation';

/** Grants the permission and answers with Kreuzberg, Berlin, unless a test mocks another result. */
export function createFakeGeolocation() {
  return {
    requestPermission: jest.fn(fixedGeolocation.requestPermission),
    getCoordinates: jest.fn(fixedGeolocation.getCoordinates),
    findAddress: jest.fn(fixedGeolocation.findAddress),
  };
}
