// The routes and their parameters. None carries a position.
import type { Area } from '@hereabouts/common';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Chat: undefined;
  Map: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type MemberRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  UserProfile: { userId: string };
  EditProfile: undefined;
  YourData: undefined;
  YourPosts: undefined;
  AreaPosts: { area: Area };
  BlockList: undefined;
  Review: undefined;
  Suspensions: undefined;
  About: undefined;
  PhotoPreview: undefined;
  PhotoViewer: { imageUrl: string; width: number; height: number; alt: string | null };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends MemberRoutes {}
  }
}
