import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { runExpo } from '../../../scripts/support/expo.js';
import { readJson, ROOT } from '../../../scripts/support/project.js';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));

before(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: project });
});
after(() => rmSync(project, { recursive: true }));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
const readManifest = (folder) =>
  xml.parse(readFileSync(join(folder, 'src/main/AndroidManifest.xml'))).manifest[0];
const androidManifest = () => readManifest(join(project, 'android/app'));
const readPlist = (path) => ({ ...plist.default.parse(readFileSync(join(project, 'ios', path), 'utf8')) });
const named = (elements, name) => elements.find((element) => element.name === name);

function linkedAndroidLibraries() {
  const autolinking = join(ROOT, 'node_modules/expo/bin/autolinking');
  const ask = (command) =>
    JSON.parse(
      execFileSync(process.execPath, [autolinking, command, '-p', 'android', '--json'], { cwd: ROOT }),
    );
  return [
    ...ask('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(ask('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ].filter((folder) => existsSync(join(folder, 'src/main/AndroidManifest.xml')));
}

test('Android asks only for the permissions that the app uses, its libraries included', () => {
  const manifests = [androidManifest(), ...linkedAndroidLibraries().map(readManifest)];
  const declared = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removed = declared.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const asked = new Set(declared.map(({ name }) => name).filter((name) => !removed.includes(name)));

  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('iOS asks only for local network, rough location in use, and photos', () => {
  const info = readPlist('BlogRSSReader/Info.plist');
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
  assert.equal(info.NSLocationDefaultAccuracyReduced, true);
  assert.deepEqual(info.UIBackgroundModes.sort(), ['audio', 'fetch', 'processing']);
});

test("push, update and Android's backup services are off", () => {
  const [application] = androidManifest().application;
  const setting = (name) => named(application['meta-data'], name).value;
  assert.equal(setting('expo.modules.updates.ENABLED'), 'false');
  assert.equal(setting('firebase_messaging_auto_init_enabled'), 'false');
  assert.equal(application.service.find(({ name }) => name.includes('Firebase')).node, 'remove');
  assert.equal(application.allowBackup, 'false');

  assert.equal(readPlist('BlogRSSReader/Supporting/Expo.plist').EXUpdatesEnabled, false);
  const entitlements = readdirSync(join(project, 'ios'), { recursive: true })
    .filter((path) => path.endsWith('.entitlements'))
    .flatMap((path) => Object.keys(readPlist(path)));
  assert.deepEqual([...new Set(entitlements)], ['com.apple.security.application-groups']);
  assert.equal(readJson(ROOT, 'package-lock.json').packages['node_modules/expo-updates'], undefined);
});

test('release builds may load http:// feeds', () => {
  assert.equal(androidManifest().application[0].usesCleartextTraffic, 'true');
  // iOS ignores this key when a narrower one, such as NSAllowsLocalNetworking, stands beside it.
  const { NSAppTransportSecurity } = readPlist('BlogRSSReader/Info.plist');
  assert.deepEqual({ ...NSAppTransportSecurity }, { NSAllowsArbitraryLoads: true });
});

test('the app takes its own links, and text, addresses, images and PDFs from the share menu', () => {
  const activity = named(androidManifest().application[0].activity, '.MainActivity');
  const dataFor = (action) =>
    activity['intent-filter'].find((filter) => named(filter.action, `android.intent.action.${action}`)).data;
  assert.equal(activity.launchMode, 'singleTask');
  assert.deepEqual(dataFor('VIEW'), [{ scheme: 'blogrssreader' }]);
  assert.deepEqual(
    dataFor('SEND').map(({ mimeType }) => mimeType),
    ['text/*', 'image/*', 'application/pdf'],
  );

  assert.ok(
    readPlist('BlogRSSReader/Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes.includes('blogrssreader'),
  );
  const { NSExtension } = readPlist('ShareExtension/ShareExtension-Info.plist');
  const kinds = Object.keys(NSExtension.NSExtensionAttributes.NSExtensionActivationRule);
  assert.deepEqual(
    kinds.map((key) => key.replace(/NSExtensionActivationSupports|WithMaxCount/g, '')),
    ['Text', 'WebURL', 'WebPage', 'Image', 'File'],
  );
});

test('background refresh and background audio are declared', () => {
  assert.deepEqual(readPlist('BlogRSSReader/Info.plist').BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  const services = androidManifest().application[0].service;
  assert.deepEqual(
    services.flatMap((service) => service.foregroundServiceType ?? []),
    ['mediaPlayback'],
  );
});

test('both widgets are declared, and the iOS one shares a group with the app', () => {
  const receiver = named(androidManifest().application[0].receiver, '.widget.LatestPosts');
  assert.ok(named(receiver['intent-filter'][0].action, 'android.appwidget.action.APPWIDGET_UPDATE'));
  const provider = named(receiver['meta-data'], 'android.appwidget.provider').resource.replace('@', '');
  const text = (path) => readFileSync(join(project, path), 'utf8');
  assert.match(text(`android/app/src/main/res/${provider}.xml`), /updatePeriodMillis="1800000"/);

  assert.match(text('ios/ExpoWidgetsTarget/LatestPosts.swift'), /\.systemMedium, \.systemLarge/);
  assert.match(text('ios/BlogRSSReader.xcodeproj/project.pbxproj'), /ExpoWidgetsTarget\.appex/);
  const group = readPlist('BlogRSSReader/Info.plist').ExpoWidgetsAppGroupIdentifier;
  for (const target of ['BlogRSSReader', 'ExpoWidgetsTarget']) {
    const entitlements = readPlist(`${target}/${target}.entitlements`);
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [group]);
  }
});
