import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';

export const ANDROID_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src');
export const RESOURCE_DIRECTORY = path.join(ANDROID_SOURCE_DIRECTORY, 'main/res');
export const WIDGET_CORE_DIRECTORY = path.join(
  ANDROID_SOURCE_DIRECTORY,
  'main/java/my/teduh/app/widget/core',
);
export const WIDGET_TEST_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/widget-tests');
