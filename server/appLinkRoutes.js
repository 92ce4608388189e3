// The two files that let iOS and Android open this server's links in the app.

function createAppleAssociation({ IOS_APP_ID }) {
  return {
    applinks: { details: IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components: [{ '/': '/c/*' }] }] : [] },
  };
}

function createAndroidAssetLinks({ ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS }) {
  if (ANDROID_CERT_FINGERPRINTS.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: ANDROID_PACKAGE,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

export async function registerAppLinkRoutes(server, { config }) {
  server.get('/.well-known/apple-app-site-association', async () => createAppleAssociation(config));
  server.get('/.well-known/assetlinks.json', async () => createAndroidAssetLinks(config));
}
