const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');

// AsyncStorage's own 6 MiB is full after about five years.
const DATABASE_MB = '256';
const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const section = (name) =>
  [`  <${name}>`, ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`), `  </${name}>`].join('\n');

// From Android 12, `allowBackup: false` no longer stops a transfer to another phone. These rules do.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${section('cloud-backup')}
${section('device-transfer')}
</data-extraction-rules>
`;

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);
}

function withRulesInManifest(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
}

function withLargerDatabase(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', DATABASE_MB);
    return mod;
  });
}

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const NO_REQUEST_CACHE = `    URLCache.shared.removeAllCachedResponses()
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)
`;

// iOS would keep each forecast's address, and so its coordinates, on disk.
function withoutRequestCache(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('The AppDelegate has no didFinishLaunchingWithOptions.');
    mod.modResults.contents = contents.replace(NO_REQUEST_CACHE, '').replace(LAUNCH, `$&${NO_REQUEST_CACHE}`);
    return mod;
  });
}

module.exports = (config) => withoutRequestCache(withLargerDatabase(withRulesInManifest(withRulesFile(config))));
