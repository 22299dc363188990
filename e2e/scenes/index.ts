import { homeScenes, recitationScenes } from './recitationScenes';
import { failureScenes, locationScenes, settingsScenes } from './settingsScenes';
import { counterScenes, historyScenes, referenceScenes } from './toolScenes';

export const SCENES = [
  ...homeScenes,
  ...recitationScenes,
  ...counterScenes,
  ...historyScenes,
  ...referenceScenes,
  ...settingsScenes,
  ...locationScenes,
  ...failureScenes,
];
