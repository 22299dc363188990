import { findUnsupportedViews } from './layouts';
import {
  findBackupErrors,
  findExportedComponents,
  findPermissionErrors,
  findUnresolvedClasses,
} from './manifest';
import { findTranslationErrors, findUnresolvedReferences } from './resources';
import { MAIN_MANIFEST, readSources, RELEASE_MANIFEST } from './sources';

// Each test adds one defect to the real sources and expects exactly that defect to be reported.

const LAYOUT = 'main/res/layout/counter_widget.xml';
const KOTLIN_FILE = 'main/java/my/teduh/app/widget/CounterViews.kt';
const MALAY_STRINGS = 'main/res/values-ms/strings.xml';

function editSource(file, search, replacement) {
  const sources = readSources();
  return { ...sources, [file]: sources[file].replace(search, replacement) };
}

test('reports an undefined R reference', () => {
  const sources = editSource(KOTLIN_FILE, 'R.id.counter_heading', 'R.id.absent');

  expect(findUnresolvedReferences(sources)).toEqual([`${KOTLIN_FILE}: id/absent is not defined`]);
});

test('reports an undefined XML reference', () => {
  const sources = editSource(LAYOUT, '@color/gold', '@color/absent');

  expect(findUnresolvedReferences(sources)).toEqual([`${LAYOUT}: color/absent is not defined`]);
});

test('reports a resource that exists only in dark mode', () => {
  const sources = editSource('main/res/values/colors.xml', 'name="page"', 'name="renamed"');

  expect(findUnresolvedReferences(sources)).toEqual([
    'main/res/values/styles.xml: color/page is not defined',
  ]);
});

test('reports a missing translation', () => {
  const sources = editSource(MALAY_STRINGS, /<string name="prayer_asr".*/, '');

  expect(findTranslationErrors(sources)).toEqual([expect.stringContaining('string/prayer_asr')]);
});

test('reports a translation with a different format specifier', () => {
  const sources = editSource(MALAY_STRINGS, 'Esok, %1$s', 'Esok, %1$d');

  expect(findTranslationErrors(sources)).toEqual([
    expect.stringContaining('string/prayer_widget_tomorrow'),
  ]);
});

test('reports a view that RemoteViews cannot inflate', () => {
  const sources = editSource(LAYOUT, '<ProgressBar', '<View');

  expect(findUnsupportedViews(sources)).toEqual([`${LAYOUT}: RemoteViews does not support View`]);
});

test('reports an undefined manifest class', () => {
  const sources = editSource(MAIN_MANIFEST, '.widget.CounterTapReceiver', '.widget.Absent');

  expect(findUnresolvedClasses(sources)).toEqual([
    `${MAIN_MANIFEST}: class .widget.Absent is not defined`,
  ]);
});

test('reports an exported receiver', () => {
  const sources = editSource(MAIN_MANIFEST, 'exported="false" />', 'exported="true" />');

  expect(findExportedComponents(sources)).toEqual([expect.stringContaining('CounterTapReceiver')]);
});

test('reports enabled cloud backup', () => {
  const sources = editSource(MAIN_MANIFEST, 'allowBackup="false"', 'allowBackup="true"');

  expect(findBackupErrors(sources)).toEqual([expect.stringContaining('allowBackup')]);
});

test('reports a permission that a library merges in', () => {
  const libraryManifest = '<uses-permission android:name="android.permission.CAMERA" />';

  expect(findPermissionErrors(readSources(), [libraryManifest])).toEqual([
    'the release build requests android.permission.CAMERA',
  ]);
});

test('accepts a library permission that the release manifest removes', () => {
  const libraryManifest = '<uses-permission android:name="android.permission.INTERNET" />';

  expect(findPermissionErrors(readSources(), [libraryManifest])).toEqual([]);
});

test('reports a missing permission', () => {
  const sources = editSource(MAIN_MANIFEST, /<uses-permission .*VIBRATE.*/, '');

  expect(findPermissionErrors(sources, [])).toEqual([
    'the release build lacks android.permission.VIBRATE',
  ]);
});

test('reports a release manifest that does not remove INTERNET', () => {
  const sources = editSource(RELEASE_MANIFEST, /<uses-permission .*INTERNET.*/, '');

  expect(findPermissionErrors(sources, [])).toEqual([
    `${RELEASE_MANIFEST} must remove android.permission.INTERNET`,
  ]);
});
