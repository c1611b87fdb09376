import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { LANGUAGES } from '@diwan/contract';

import {
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  PROJECT_DIRECTORY,
} from '../../dev/scripts/expoEnvironment';

const PREBUILD_TIMEOUT_MS = 300_000;
const COPIED_PATHS = [
  'package.json',
  'app.config.ts',
  'environments',
  'plugins',
  'modules',
  'assets/icons',
  'src/locale',
  'dev/phone/package.json',
  'dev/phone/app.config.ts',
];
const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');

let temporaryDirectory = '';

function runNode(directory: string, commandArguments: string[]) {
  return promisify(execFile)(process.execPath, commandArguments, {
    cwd: directory,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      CI: '1',
      APPLICATION_ID: '',
      EXPO_PUBLIC_API_URL: 'https://diwan.example',
    },
  });
}

async function prebuild(projectPath: string, iosProjectName: string) {
  const directory = path.join(temporaryDirectory, projectPath);
  await runNode(directory, [EXPO_CLI_PATH, 'prebuild', '--no-install']);
  const readIosFile = (name: string) =>
    readFile(path.join(directory, 'ios', iosProjectName, name), 'utf8');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
  );
  return {
    permissions: manifest.manifest['uses-permission']!.map(({ $ }) => $),
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(manifest),
    infoPlist: plist.parse(await readIosFile('Info.plist')),
    entitlements: plist.parse(await readIosFile(`${iosProjectName}.entitlements`)),
    readIosFile,
  };
}

async function listLinkedModules(projectPath: string, platform: string) {
  const { stdout } = await runNode(path.join(PROJECT_DIRECTORY, projectPath), [
    AUTOLINKING_CLI_PATH,
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return JSON.parse(stdout)
    .modules.map(module => module.packageName)
    .sort();
}

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'diwan-prebuild-'));
  for (const copiedPath of COPIED_PATHS)
    await cp(path.join(PROJECT_DIRECTORY, copiedPath), path.join(temporaryDirectory, copiedPath), {
      recursive: true,
    });
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
  );
});
afterAll(() => rm(temporaryDirectory, { recursive: true, force: true }));

describe('the production build', () => {
  let project;
  beforeAll(async () => void (project = await prebuild('.', 'Dwan')), PREBUILD_TIMEOUT_MS);

  const listPermissions = (mergeRule: string | undefined) =>
    project.permissions
      .filter(permission => permission['tools:node'] === mergeRule)
      .map(permission => permission['android:name'].replace('android.permission.', ''))
      .sort();

  test('declares exactly the Android permissions that the app uses', () => {
    expect(listPermissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('removes the permissions that libraries would merge in', () => {
    expect(listPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('declares one private foreground service for playback and the microphone', () => {
    expect(project.application.service.map(({ $ }) => $)).toMatchObject([
      {
        'android:name': 'expo.modules.roomaudio.RoomAudioService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback|microphone',
      },
    ]);
  });

  test('turns Android backup off', () => {
    expect(project.application.$['android:allowBackup']).toBe('false');
  });

  test('supports right-to-left layout without forcing a direction', () => {
    expect(project.application.$['android:supportsRtl']).toBe('true');
    expect(Object.keys(project.infoPlist).filter(key => key.includes('RTL'))).toEqual([]);
  });

  test('allows only HTTPS', () => {
    expect(project.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(project.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('opens diwan:// links', () => {
    expect(JSON.stringify(project.application.activity[0]['intent-filter'])).toContain(
      '"android:scheme":"diwan"',
    );
    expect(project.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('diwan');
  });

  test('runs only audio in the background on iOS', () => {
    expect(project.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('describes exactly the iOS permissions that the app uses', () => {
    expect(
      Object.keys(project.infoPlist)
        .filter(key => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      // A build phase of expo-dev-client strips this one from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  test.each(LANGUAGES)('translates the iOS permission texts into %s', async language => {
    const { default: translation } = await import(`../../src/locale/${language}/index.ts`);

    expect(await project.readIosFile(`Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      translation.common.permissions.microphone.message,
    );
  });

  test('has no iOS entitlement but the passkey domain', () => {
    expect(project.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:diwan.example'],
    });
  });
});

describe('the development build', () => {
  let project;
  beforeAll(
    async () => void (project = await prebuild('dev/phone', 'DwanDev')),
    PREBUILD_TIMEOUT_MS,
  );

  test('reaches a server over HTTP', () => {
    expect(project.application.$['android:usesCleartextTraffic']).toBe('true');
    expect(project.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(true);
  });

  test.each(['android', 'apple'])(
    'links the room audio module and every production module on %s',
    async platform => {
      const productionModules = await listLinkedModules('.', platform);

      expect(productionModules).toContain('room-audio');
      expect(await listLinkedModules('dev/phone', platform)).toEqual(
        expect.arrayContaining(productionModules),
      );
    },
  );
});
