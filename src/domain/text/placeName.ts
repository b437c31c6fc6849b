import type { Address } from '@/src/services/Geolocation';

/** The two most specific distinct parts, as in "Kreuzberg, Berlin". Null if there are none. */
export function formatPlaceName({ district, city, region, country }: Address): string | null {
  const parts = [...new Set([district, city, region, country])].filter(Boolean);
  return parts.slice(0, 2).join(', ') || null;
}
