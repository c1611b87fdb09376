import type { appAssociationRoutes, ResponseOf } from '@diwan/contract';

import type { AppConfig } from '../../config';

export function getRelyingPartyId(config: AppConfig): string {
  return new URL(config.PUBLIC_URL).hostname;
}

/** iOS reports the host's origin, and Android the hash of the app's signing certificate. */
export function listAllowedOrigins(config: AppConfig): string[] {
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map(fingerprint => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return [new URL(config.PUBLIC_URL).origin, ...androidOrigins];
}

export function buildAppleAssociation(
  config: AppConfig,
): ResponseOf<typeof appAssociationRoutes.getAppleAssociation> {
  return { webcredentials: { apps: config.APPLE_APP_ID ? [config.APPLE_APP_ID] : [] } };
}

export function buildAndroidAssociation(
  config: AppConfig,
): ResponseOf<typeof appAssociationRoutes.getAndroidAssociation> {
  if (!config.ANDROID_PACKAGE_NAME) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS.map(fingerprint =>
          fingerprint.toUpperCase(),
        ),
      },
    },
  ];
}
