import { filterSources, parseTags, type Sources } from './sources';

// The classes that RemoteViews inflates on API 24. Any other makes the widget fail to load.
const REMOTE_VIEW_CLASSES = new Set([
  'AdapterViewFlipper',
  'AnalogClock',
  'Button',
  'Chronometer',
  'FrameLayout',
  'GridLayout',
  'GridView',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'ListView',
  'ProgressBar',
  'RelativeLayout',
  'StackView',
  'TextClock',
  'TextView',
  'ViewFlipper',
  'ViewStub',
]);

/** Every layout of the app is a widget layout. */
export function findUnsupportedViews(sources: Sources): string[] {
  return filterSources(sources, /\/res\/layout/).flatMap(([file, text]) =>
    parseTags(text)
      .filter(tag => !REMOTE_VIEW_CLASSES.has(tag.name))
      .map(tag => `${file}: RemoteViews does not support ${tag.name}`),
  );
}
