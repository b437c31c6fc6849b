import type { Configuration } from './configuration';
import type { Database, Dependencies } from './Dependencies';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { createDiskMediaStore } from './media/diskMediaStore';
import { createAppleVerifier } from './subscriptions/appleVerifier';
import { createGoogleVerifier } from './subscriptions/googleVerifier';
import type { PurchaseVerifiers } from './subscriptions/PurchaseVerifiers';
import { createOpenMeteoProvider } from './weather/openMeteoProvider';

const getNow = (): Date => new Date();

function createPurchaseVerifiers({
  APPLICATION_ID: applicationId,
  APPLE_APP_ID: appId,
  APPLE_ROOT_CERTIFICATE_FILE: rootCertificate,
  GOOGLE_SERVICE_ACCOUNT_FILE: serviceAccount,
  ALLOW_TEST_PURCHASES: allowTestPurchases,
}: Configuration): PurchaseVerifiers {
  const verifiers: PurchaseVerifiers = { apple: null, google: null };
  if (appId && rootCertificate) {
    const options = { bundleId: applicationId, appId, rootCertificate, allowTestPurchases };
    verifiers.apple = createAppleVerifier(options);
  }
  if (serviceAccount) {
    const options = { packageName: applicationId, serviceAccount, allowTestPurchases };
    verifiers.google = createGoogleVerifier(options, getNow);
  }
  return verifiers;
}

export function createDependencies(configuration: Configuration, database: Database): Dependencies {
  const weatherUrl = configuration.WEATHER_PROVIDER_URL;
  return {
    settings: {
      quotaBytes: configuration.QUOTA_BYTES,
      trustedProxyCount: configuration.TRUSTED_PROXY_COUNT,
      hourlyCodesPerEmail: configuration.HOURLY_CODES_PER_EMAIL,
      hourlyCodesPerClient: configuration.HOURLY_CODES_PER_CLIENT,
    },
    database,
    mediaStore: createDiskMediaStore(configuration.MEDIA_DIRECTORY),
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    weatherProvider: weatherUrl ? createOpenMeteoProvider(weatherUrl) : null,
    purchaseVerifiers: createPurchaseVerifiers(configuration),
    logger: createLogger(configuration.LOG_LEVEL),
    getNow,
  };
}
