import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's `Text`. */
function getTextProps(element: Element): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let props: TextProps = {};
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  // A string type is the parent DOM element.
  while (fiber && typeof fiber.type !== 'string') {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
}

/** Approximates the system's text size setting, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const observer = new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[dir="auto"]:not(input, [inert] *)')
      .forEach(element => {
        const props = getTextProps(element);
        if (props.allowFontScaling !== false && !props.adjustsFontSizeToFit) {
          element.style.zoom = String(
            Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale),
          );
        }
      });
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
