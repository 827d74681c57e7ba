import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const COPIED_PATHS = ['app.config.ts', 'app.json', 'package.json', 'plugins'];
const LINKED_PATHS = ['assets', 'node_modules', 'src'];
const RELEASE_ENV_FILE = 'API_BASE_URL=https://api.example.com\nAI_PROVIDER_NAME=Example AI\n';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/LabelMikke/Info.plist';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'native-config-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** A temporary copy, which leaves the developer's .env and native projects untouched. */
function copyProject(files = {}) {
  const projectRoot = mkdtempSync(path.join(temporaryDirectory, 'project-'));
  const resolvePath = (relativePath) => path.join(projectRoot, relativePath);
  COPIED_PATHS.forEach((name) => cpSync(name, resolvePath(name), { recursive: true }));
  LINKED_PATHS.forEach((name) => symlinkSync(path.resolve(name), resolvePath(name)));
  Object.entries(files).forEach(([name, content]) => writeFileSync(resolvePath(name), content));

  return {
    readFile: (relativePath) => readFileSync(resolvePath(relativePath), 'utf8'),
    runNode: (commandArguments, environment) =>
      execFileSync(process.execPath, commandArguments, {
        cwd: projectRoot,
        env: {
          PATH: process.env.PATH,
          HOME: process.env.HOME,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          ...environment,
        },
        stdio: 'pipe',
      }),
  };
}

function runPrebuild(project, prebuildArguments = [], environment = {}) {
  project.runNode(
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install', ...prebuildArguments],
    environment,
  );
}

/** Evaluates app.config.ts in the environment of a release build's bundle step. */
function evaluateReleaseConfig(files) {
  const output = copyProject(files).runNode(['node_modules/expo/bin/cli', 'config', '--json'], {
    NODE_ENV: 'production',
  });
  return JSON.parse(output.toString());
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, match]) => match).sort();
}

describe('the default build', () => {
  const project = copyProject();
  beforeAll(() => runPrebuild(project));

  it('requests only the Android permissions that the app uses', () => {
    expect(
      findMatches(project.readFile(MANIFEST_PATH), /<uses-permission (?!.*"remove").*?"(.+?)"/g),
    ).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('removes the advertising id permission that a library adds', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain(
      '"com.google.android.gms.permission.AD_ID" tools:node="remove"',
    );
  });

  it('turns Android backup off', () => {
    expect(project.readFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it("excludes all data from Android's device-to-device transfer", () => {
    const [resourceName] = findMatches(
      project.readFile(MANIFEST_PATH),
      /android:dataExtractionRules="@(.+?)"/g,
    );
    const [transferRules] = findMatches(
      project.readFile(`android/app/src/main/res/${resourceName}.xml`),
      /<device-transfer>(.+)<\/device-transfer>/gs,
    );

    expect(findMatches(transferRules, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'database',
      'external',
      'file',
      'root',
      'sharedpref',
    ]);
  });

  it("lifts AsyncStorage's size limit on Android", () => {
    expect(project.readFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  it('runs the bundle task in every Android release build', () => {
    expect(project.readFile('android/app/build.gradle')).toMatch(
      /'createBundleReleaseJsAndAssets'.*\n.*upToDateWhen \{ false \}/,
    );
  });

  it('adopts the scene life cycle, without which an Xcode 27 build fails at launch', () => {
    expect(project.readFile(INFO_PLIST_PATH)).toContain('UIApplicationSceneManifest');
  });

  it('has no microphone prompt on iOS', () => {
    expect(project.readFile(INFO_PLIST_PATH)).not.toContain('NSMicrophoneUsageDescription');
  });

  it.each(['ja', 'en'])('has each iOS prompt in the language %s', (language) => {
    const strings = project.readFile(
      `ios/LabelMikke/Supporting/${language}.lproj/InfoPlist.strings`,
    );

    expect(findMatches(strings, /^(\w+UsageDescription) =/gm)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSUserTrackingUsageDescription',
    ]);
  });
});

describe('a build with TRACKING_PROMPT=off', () => {
  const project = copyProject();
  beforeAll(() => runPrebuild(project, ['--platform', 'ios'], { TRACKING_PROMPT: 'off' }));

  it.each([
    INFO_PLIST_PATH,
    'ios/LabelMikke/Supporting/ja.lproj/InfoPlist.strings',
    'ios/LabelMikke/Supporting/en.lproj/InfoPlist.strings',
  ])('has no tracking usage description in %s', (filePath) => {
    expect(project.readFile(filePath)).not.toContain('NSUserTrackingUsageDescription');
  });

  it('does not link the tracking module', () => {
    expect(project.readFile('ios/Podfile')).toContain(
      "use_expo_modules!(exclude: ['expo-tracking-transparency'])",
    );
  });

  it("passes the setting to Xcode's build scripts", () => {
    expect(project.readFile('ios/.xcode.env')).toMatch(/^export TRACKING_PROMPT=off$/m);
  });
});

describe('a release build', () => {
  it('takes its settings, and no other variable, from .env', () => {
    const config = evaluateReleaseConfig({ '.env': `${RELEASE_ENV_FILE}OTHER_VARIABLE=1\n` });

    expect(config.extra.releaseSettings).toEqual({
      API_BASE_URL: 'https://api.example.com',
      AI_PROVIDER_NAME: 'Example AI',
    });
  });

  it('fails with a TRACKING_PROMPT that is neither on nor off', () => {
    expect(() =>
      evaluateReleaseConfig({ '.env': `${RELEASE_ENV_FILE}TRACKING_PROMPT=false\n` }),
    ).toThrow('TRACKING_PROMPT=false must be on or off');
  });

  it('fails with an HTTP API address', () => {
    expect(() => evaluateReleaseConfig({ '.env': 'API_BASE_URL=http://api.example.com' })).toThrow(
      'API_BASE_URL must be an https:// URL',
    );
  });

  it.each(['.env.production', '.env.production.local'])('fails with settings in %s', (fileName) => {
    expect(() => evaluateReleaseConfig({ [fileName]: RELEASE_ENV_FILE })).toThrow(
      'move its settings to .env',
    );
  });
});
