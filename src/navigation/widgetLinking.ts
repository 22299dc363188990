import { getActionFromState, type LinkingOptions } from '@react-navigation/native';

import type { RouteParams } from './routes';

/** The widgets open `teduh://location`, `teduh://counter` and `teduh://settings/widget`. */
export const widgetLinking: LinkingOptions<RouteParams> = {
  prefixes: ['teduh://'],
  config: {
    initialRouteName: 'Home',
    screens: { Home: ':sheet?', Counter: 'counter', Settings: 'settings/:section?' },
  },
  // `pop` returns to a screen that is already on the stack, instead of pushing a second one.
  getActionFromState(state, config) {
    const action = getActionFromState(state, config);
    return action?.type === 'NAVIGATE'
      ? { ...action, payload: { ...action.payload, pop: true } }
      : action;
  },
};
