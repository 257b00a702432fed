import { Router } from 'express';
import type { Config } from '../../config.js';
import { SHARE_PATH_SEGMENTS } from '../../domain/share-paths.js';

const ANDROID_PACKAGE_NAME = 'app.fairplate';

/** The association files with which iOS and Android let shared links open the app. A platform with no settings has no file. */
export function createAppLinksRouter({
  appleAppId,
  androidCertificateFingerprints,
}: Config): Router {
  const router = Router();
  if (appleAppId) {
    const components = Object.values(SHARE_PATH_SEGMENTS).map(segment => ({
      '/': `/${segment}/*`,
    }));
    router.get(
      '/.well-known/apple-app-site-association',
      (_request, response) => {
        response.json({
          applinks: { details: [{ appIDs: [appleAppId], components }] },
        });
      },
    );
  }
  if (androidCertificateFingerprints) {
    // Android reads the paths from the app's manifest.
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE_NAME,
            sha256_cert_fingerprints: androidCertificateFingerprints,
          },
        },
      ]);
    });
  }
  return router;
}
