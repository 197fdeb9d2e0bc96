export const APP_ID = 'com.drawerdex.app';

export function createAppleAssociation({ appleTeamId }) {
  return {
    applinks: {
      details: [
        { appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/d/*' }] },
      ],
    },
  };
}

export function createAndroidAssociation({ androidFingerprints }) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];
}
