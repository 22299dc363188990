export const radii = { cell: 18, tile: 24, card: 28, hero: 36, sheet: 38, full: 999 } as const;
