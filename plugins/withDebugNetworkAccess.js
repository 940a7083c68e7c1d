const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_VARIANTS = ['debug', 'debugOptimized'];
const PERMISSION_NAME = 'android.permission.INTERNET';

const addPermission = async (manifestPath) => {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = document.manifest['uses-permission'] ?? [];
  document.manifest['uses-permission'] = [
    ...permissions.filter((permission) => permission.$['android:name'] !== PERMISSION_NAME),
    { $: { 'android:name': PERMISSION_NAME, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
};

/** app.json blocks INTERNET in the main manifest. Debug builds need it back to reach Metro. */
const withDebugNetworkAccess = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      await Promise.all(
        DEBUG_VARIANTS.map((variant) =>
          addPermission(path.join(sourceDirectory, variant, 'AndroidManifest.xml')),
        ),
      );
      return modConfig;
    },
  ]);

module.exports = withDebugNetworkAccess;
