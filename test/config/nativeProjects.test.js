// Reads what `expo prebuild` would generate, without writing it.
import { execFileSync } from 'node:child_process';

function runJsonCommand(directory, args) {
  const options = { cwd: directory, encoding: 'utf8' };
  return JSON.parse(execFileSync('npx', ['--no', '--', ...args, '--json'], options));
}

function inspectAndroidProject(directory) {
  const config = runJsonCommand(directory, ['expo', 'config', '--type', 'introspect']);
  const linking = runJsonCommand(directory, [
    'expo-modules-autolinking',
    'resolve',
    '-p',
    'android',
  ]);
  const { manifest } = config._internal.modResults.android.manifest;
  return {
    ...config.android,
    manifest,
    moduleNames: linking.modules.map(({ packageName }) => packageName),
    permissions: manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']),
  };
}

const projects = {};
beforeAll(() => {
  projects.phone = inspectAndroidProject('.');
  projects.watch = inspectAndroidProject('watch');
});

it.each([
  ['phone', ['android.permission.INTERNET', 'android.permission.VIBRATE']],
  ['watch', ['android.permission.VIBRATE']],
])('requests only the permissions that the %s uses', (projectName, expectedPermissions) => {
  expect(projects[projectName].permissions.toSorted()).toEqual(expectedPermissions);
});

it.each(['phone', 'watch'])('links the Kotlin module into the %s', (projectName) => {
  expect(projects[projectName].moduleNames).toContain('wear-link');
});

describe('the watch', () => {
  it('has the phone’s application ID', () => {
    expect(projects.watch.package).toBe(projects.phone.package);
  });

  it('has its own versionCode', () => {
    expect(projects.watch.versionCode - projects.phone.versionCode).toBe(1_000_000);
  });

  it('requires watch hardware', () => {
    expect(projects.watch.manifest['uses-feature']).toEqual([
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ]);
  });

  it('is not standalone', () => {
    expect(projects.watch.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.wearable.standalone', 'android:value': 'false' },
    });
  });
});
