/** Milliseconds. */
export const durations = {
  press: 100,
  flash: 120,
  control: 200,
  progress: 300,
  scroll: 400,
} as const;

export const PRESSED_SCALE = 0.97;

export const badgeSpring = { duration: 500, dampingRatio: 0.5 } as const;

export function easeOutCubic(progress: number): number {
  'worklet';
  return 1 - (1 - progress) ** 3;
}
