const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const manifest = require('../../package.json');
const withDataOnDevice = require('../../plugins/withDataOnDevice');

const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;

test('Android may use only the internet and the coarse location', () => {
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.INTERNET',
  ]);
});

test('Android neither backs the data up nor moves it to another phone', async () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  // Introspection skips the step that writes files, so it is run here.
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'planner-'));
  await withDataOnDevice({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const rules = readFileSync(path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'), 'utf8');
  rmSync(platformProjectRoot, { recursive: true });
  for (const section of ['cloud-backup', 'device-transfer']) {
    expect(rules.split(section)[1]).toContain('<exclude domain="database" path="." />');
  }
});

test("Android's database has room for decades", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('iOS asks only for location while in use, and keeps the data out of backups', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
});

test('iOS offers the rough location by default, and dark system parts', () => {
  expect(ios.infoPlist).toMatchObject({ NSLocationDefaultAccuracyReduced: true, UIUserInterfaceStyle: 'Dark' });
});

test("iOS keeps no request in a cache, however often Expo's template is prepared", async () => {
  const template = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
  const contents = execFileSync('tar', ['-xzOf', template, 'package/ios/HelloWorld/AppDelegate.swift'], {
    encoding: 'utf8',
  });
  const prepare = (modResults) => withDataOnDevice({}).mods.ios.appDelegate({ modRequest: {}, modResults });
  const { modResults } = await prepare((await prepare({ contents })).modResults);
  expect(modResults.contents.match(/URLCache\(memoryCapacity: 0, diskCapacity: 0\)/g)).toHaveLength(1);
  expect(modResults.contents).toMatch(/-> Bool \{\n +URLCache\.shared\.removeAllCachedResponses/);
});

test('nothing that reports to a service is installed, and the lock file names no registry', () => {
  const lock = readFileSync(path.join(__dirname, '../../package-lock.json'), 'utf8');
  expect(lock).not.toMatch(/node_modules\/expo-(updates|insights)"|"resolved"/);
});

test('the app has one version number', () => {
  expect(config.version).toBe(manifest.version);
  expect(readFileSync(path.join(__dirname, '../../src/data/about.ts'), 'utf8')).toContain(`'${manifest.version}'`);
});
