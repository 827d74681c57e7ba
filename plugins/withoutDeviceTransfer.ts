import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS_XML = STORAGE_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join('\n');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS_XML}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS_XML}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const directory = path.join(
        projectConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES_XML);
      return projectConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` stops cloud backups but not device-to-device transfers. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });

export default withoutDeviceTransfer;
