import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Prebuild edits package.json, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const generated = (path) => readFileSync(join(copy, path), 'utf8');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'plugins', 'assets'])
    cpSync(name, join(copy, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  execFileSync(process.execPath, [resolve('scripts/expo.mjs'), 'prebuild', '--no-install', copy], {
    stdio: 'pipe',
  });
}, 240_000);

afterAll(() => rmSync(copy, { recursive: true }));

test('Android asks only for the permissions in use', () => {
  const asked = [
    ...manifest().matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  ]
    .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('Android neither backs findings up nor transfers them', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const rules = generated('android/app/src/main/res/xml/data_extraction_rules.xml');
  expect(rules).toMatch(/<cloud-backup>.*<exclude domain="file"/);
  expect(rules).toMatch(/<device-transfer>.*<exclude domain="file"/);
});

test('iOS asks only for location while in use, and keeps it with the screen off', () => {
  const plist = generated('ios/BirdSurveyLogger/Info.plist');
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*?\s*<string>location</);
});

test('iOS keeps the documents folder out of backups', () => {
  expect(generated('ios/BirdSurveyLogger/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*isExcludedFromBackup = true/,
  );
});
