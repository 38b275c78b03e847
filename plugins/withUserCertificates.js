const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

function createSecurityConfig({ permitsCleartext }) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${permitsCleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

async function writeSecurityConfig(androidDirectory, sourceSet, options) {
  const directory = path.join(androidDirectory, 'app/src', sourceSet, 'res/xml');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), createSecurityConfig(options));
}

/** Makes Android trust a company CA that is installed on the phone, as iOS does by default. */
module.exports = function withUserCertificates(config) {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const androidDirectory = modConfig.modRequest.platformProjectRoot;
      await writeSecurityConfig(androidDirectory, 'main', { permitsCleartext: false });
      // Debug builds load their bundle from Metro over HTTP.
      await writeSecurityConfig(androidDirectory, 'debug', { permitsCleartext: true });
      await writeSecurityConfig(androidDirectory, 'debugOptimized', { permitsCleartext: true });
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithResources, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
