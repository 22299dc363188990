const sharedColors = {
  gold: '#FED65B',
  onGold: '#3A2E00',
  onGoldOutline: '#3A2E0059',
  onFilled: '#FFFFFF',
  onFilledSecondary: '#D3EBE0',
  onFilledTrack: '#FFFFFF29',
  onFilledWell: '#00000038',
  morningHeroStart: '#003527',
  morningHeroEnd: '#0A6248',
  eveningHeroStart: '#0B2B33',
  eveningHeroEnd: '#16473F',
  flash: '#92E2C81F',
};

export const lightColors = {
  ...sharedColors,
  page: '#FBF9E8',
  surfaceLow: '#F4F2DE',
  surfaceMiddle: '#EEECD5',
  surfaceHigh: '#E2E0C8',
  card: '#FFFFFF',
  sheet: '#FBF9E8',
  text: '#1B1D0E',
  textSecondary: '#4F5A53',
  heading: '#003527',
  arabic: '#003527',
  filled: '#064E3B',
  goldText: '#735C00',
  goldSurface: '#FBEFBF',
  morningDot: '#B98900',
  outline: '#8A918A',
  error: '#BA1A1A',
  onError: '#FFFFFF',
  scrim: '#00190F',
  shadow: '#00352724',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  page: '#07110D',
  surfaceLow: '#0D1A16',
  surfaceMiddle: '#1A2D27',
  surfaceHigh: '#26403A',
  card: '#13241F',
  // Lighter than the page, which a black scrim barely dims.
  sheet: '#0D1A16',
  text: '#F0F6F3',
  textSecondary: '#AEC9BD',
  heading: '#92E2C8',
  arabic: '#F0F6F3',
  filled: '#245648',
  goldText: '#E9C84A',
  goldSurface: '#3A3114',
  morningDot: '#E9C84A',
  outline: '#6A8377',
  error: '#FFB4AB',
  onError: '#410002',
  scrim: '#000000',
  shadow: '#00000066',
};
