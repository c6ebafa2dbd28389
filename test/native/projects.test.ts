import {readdirSync, readFileSync} from 'node:fs';
import {fonts} from 'theme';
import {version} from '../../package.json';

function readText(path: string) {
  return readFileSync(path, 'utf8');
}

function listPermissions(manifestPath: string, attributes = '') {
  const pattern = new RegExp(
    `<uses-permission android:name="android.permission.(\\w+)"\\s*${attributes}`,
    'g',
  );
  return [...readText(manifestPath).matchAll(pattern)].map(match => match[1]);
}

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const REMOVAL = 'tools:node="remove"';
const infoPlist = readText('ios/Skipbook/Info.plist');
const xcodeProject = readText('ios/Skipbook.xcodeproj/project.pbxproj');

test('the Android release removes the INTERNET permission', () => {
  expect(
    listPermissions('android/app/src/release/AndroidManifest.xml', REMOVAL),
  ).toEqual(['INTERNET']);
});

test('the Android manifest names permissions only to remove storage access', () => {
  const expectedPermissions = [
    'WRITE_EXTERNAL_STORAGE',
    'READ_EXTERNAL_STORAGE',
  ];

  expect(listPermissions(MAIN_MANIFEST)).toEqual(expectedPermissions);
  expect(listPermissions(MAIN_MANIFEST, REMOVAL)).toEqual(expectedPermissions);
});

test('Android excludes the book from cloud backup', () => {
  expect(readText(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  expect(readText(MAIN_MANIFEST)).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(
    readText('android/app/src/main/res/xml/data_extraction_rules.xml'),
  ).toMatch(/<cloud-backup>.*<exclude domain="file" path="\."/s);
});

test('each font family of the theme is a font file', () => {
  const filenames = readdirSync('src/assets/fonts').filter(filename =>
    filename.endsWith('.ttf'),
  );

  expect(
    Object.values(fonts)
      .map(family => `${family}.ttf`)
      .sort(),
  ).toEqual(filenames);
});

test.each([...Object.values(fonts), 'MaterialDesignIcons'])(
  'iOS registers the font %s',
  family => {
    expect(infoPlist).toContain(`<string>${family}.ttf</string>`);
  },
);

test.each(Object.values(fonts))('iOS bundles the font %s', family => {
  expect(xcodeProject).toContain(`${family}.ttf in Resources */,`);
});

test('both native projects have the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});
