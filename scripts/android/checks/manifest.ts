import { MAIN_MANIFEST, parseTags, RELEASE_MANIFEST, type Sources } from './sources';

const PACKAGE_DIRECTORY = 'main/java/my/teduh/app';
const COMPONENT_TAGS = new Set(['activity', 'provider', 'receiver', 'service']);
const INTERNET_PERMISSION = 'android.permission.INTERNET';
const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

export function findUnresolvedClasses(sources: Sources): string[] {
  return parseTags(sources[MAIN_MANIFEST])
    .filter(tag => COMPONENT_TAGS.has(tag.name) || tag.name === 'application')
    .map(tag => tag.attributes['android:name'] ?? '')
    .filter(relativeName => {
      const source = sources[`${PACKAGE_DIRECTORY}${relativeName.replaceAll('.', '/')}.kt`] ?? '';
      return !new RegExp(`^class ${relativeName.split('.').at(-1)}\\b`, 'm').test(source);
    })
    .map(relativeName => `${MAIN_MANIFEST}: class ${relativeName} is not defined`);
}

export function findExportedComponents(sources: Sources): string[] {
  return parseTags(sources[MAIN_MANIFEST])
    .filter(tag => COMPONENT_TAGS.has(tag.name) && tag.attributes['android:exported'] !== 'false')
    .map(tag => tag.attributes['android:name'])
    .filter(name => name !== '.MainActivity')
    .map(name => `${MAIN_MANIFEST}: ${name} must set android:exported="false"`);
}

export function findBackupErrors(sources: Sources): string[] {
  const application = parseTags(sources[MAIN_MANIFEST]).find(tag => tag.name === 'application');
  return application?.attributes['android:allowBackup'] === 'false'
    ? []
    : [`${MAIN_MANIFEST}: the application must set android:allowBackup="false"`];
}

function listPermissions(manifest: string | undefined, action: 'add' | 'remove'): string[] {
  return parseTags(manifest)
    .filter(tag => tag.name.startsWith('uses-permission'))
    .filter(tag => (tag.attributes['tools:node'] === 'remove') === (action === 'remove'))
    .map(tag => tag.attributes['android:name'] ?? '');
}

/** Merges permissions as a release build does. `libraryManifests` holds XML text. */
export function findPermissionErrors(sources: Sources, libraryManifests: string[]): string[] {
  const removed = listPermissions(sources[RELEASE_MANIFEST], 'remove');
  const merged = [sources[MAIN_MANIFEST], sources[RELEASE_MANIFEST], ...libraryManifests]
    .flatMap(manifest => listPermissions(manifest, 'add'))
    .filter(name => !removed.includes(name));
  const unexpected = merged.filter(name => !RELEASE_PERMISSIONS.includes(name));
  const missing = RELEASE_PERMISSIONS.filter(name => !merged.includes(name));
  return [
    ...unexpected.map(name => `the release build requests ${name}`),
    ...missing.map(name => `the release build lacks ${name}`),
    // Maven dependencies' manifests are not available here, so the removal must be unconditional.
    ...(removed.includes(INTERNET_PERMISSION)
      ? []
      : [`${RELEASE_MANIFEST} must remove ${INTERNET_PERMISSION}`]),
  ];
}
