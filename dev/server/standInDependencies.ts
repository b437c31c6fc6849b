import { DEFAULT_SETTINGS, type Dependencies } from '../../server/Dependencies';
import { createLogger } from '../../server/logger';
import { standInVerifiers } from './standInVerifiers';

export function createStandInDependencies(): Omit<
  Dependencies,
  'database' | 'mediaStore' | 'mailer'
> {
  return {
    // Developers and tests sign in far more often than users.
    settings: { ...DEFAULT_SETTINGS, hourlyCodesPerEmail: 1000, hourlyCodesPerClient: 10_000 },
    weatherProvider: { fetchWeather: async () => ({ tempC: 18.5, condition: 'cloudy' }) },
    purchaseVerifiers: standInVerifiers,
    logger: createLogger('warn', process.stderr),
    getNow: () => new Date(),
  };
}
