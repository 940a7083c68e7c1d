import { execFileSync } from 'node:child_process';

test('an Android release has only the haptics permission, no backup and a raised database cap', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  const {
    manifest: { manifest },
    gradleProperties,
  } = JSON.parse(output)._internal.modResults.android;
  const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(permissions.map(({ $ }) => $['android:name'])).toEqual(['android.permission.VIBRATE']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '100' }),
  );
});
