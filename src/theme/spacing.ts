export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, page: 20, lg: 24, xl: 32 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** Centers content at a readable width on tablets. */
export const contentColumn = { alignSelf: 'center', maxWidth: 640, width: '100%' } as const;
