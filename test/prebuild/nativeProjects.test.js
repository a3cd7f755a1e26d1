import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const copy = mkdtempSync(join(tmpdir(), 'copro-prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');

before(() => {
  for (const name of ['app.config.js', 'package.json', 'firebase.json', 'App.js', 'assets'])
    cpSync(join(ROOT, name), join(copy, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: copy,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      COPRO_APP_NAME: 'Copro',
      COPRO_APP_ID: 'com.example.copro',
    },
  });
});
after(() => rmSync(copy, { recursive: true }));

test('iOS starts through a scene', () => {
  assert.match(read('ios/Copro/Info.plist'), /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.match(read('ios/Copro/AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
});

test('iOS may save an image, and says why in both languages', () => {
  assert.match(read('ios/Copro/Info.plist'), /NSPhotoLibraryAddUsageDescription<\/key>\s*<string>Une image/);
  const textIn = (language) => read(`ios/Copro/Supporting/${language}.lproj/InfoPlist.strings`);
  assert.match(textIn('fr'), /NSPhotoLibraryAddUsageDescription"? = "Une image/);
  assert.match(textIn('en'), /NSPhotoLibraryAddUsageDescription"? = "An image/);
});

test('Android keeps the address that brings a killed app back', () => {
  assert.match(
    read('android/app/src/main/java/com/example/copro/MainActivity.kt'),
    /override fun onNewIntent\(.*\) \{\s*setIntent\(intent\)\s*super\.onNewIntent\(intent\)\s*\}\s*\}\s*$/,
  );
});
