const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const config = (debug) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${debug}">
    <trust-anchors>
      <certificates src="system" />${debug ? '\n      <certificates src="user" />' : ''}
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/**
 * Lets Android debug builds trust an authority that the tester installed, such as the server's local one, and
 * reach Metro in the clear. Release builds take the `main` file, which allows neither.
 */
module.exports = function trustUserAuthorities(app) {
  withAndroidManifest(app, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });

  return withDangerousMod(app, [
    'android',
    async (mod) => {
      for (const variant of ['main', 'debug']) {
        const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(path.join(folder, 'network_security_config.xml'), config(variant === 'debug'));
      }
      return mod;
    },
  ]);
};
