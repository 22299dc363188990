import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReferenceTopicId } from '../data/referenceTypes';
import type { RecitationKey } from '../features/recitation/sessionDay';

export type RouteParams = {
  Home: { sheet?: 'location' } | undefined;
  Recitation: RecitationKey;
  Counter: undefined;
  Calendar: undefined;
  Achievements: undefined;
  ReferenceList: undefined;
  ReferenceDetail: { topicId: ReferenceTopicId };
  Settings: { section?: 'widget' } | undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
