import { LINK_PATH_PREFIX } from '@fitness/domain/links';

import type { Config } from '../../config';

/** Returns the file by which iOS verifies universal links. It names no app without `IOS_APP_ID`. */
export function createAppleAssociation({ IOS_APP_ID }: Config): object {
  const components = [{ '/': `${LINK_PATH_PREFIX}*` }];
  return { applinks: { details: IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components }] : [] } };
}

/** Returns the statements by which Android verifies app links, or none without both settings. */
export function createAssetLinks({
  ANDROID_PACKAGE,
  ANDROID_CERTIFICATE_FINGERPRINTS,
}: Config): object[] {
  if (!ANDROID_PACKAGE || !ANDROID_CERTIFICATE_FINGERPRINTS) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ];
}
