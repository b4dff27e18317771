import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ClassItem } from '@/lib/api/generated';
import type { PlaybackRequest } from '@/lib/player/playback-source';

export const TV_TABS = ['Board', 'Explore', 'Profile'] as const;

export type TvTab = (typeof TV_TABS)[number];

export type TvRoutes = {
  Home: undefined;
  ClassDetail: { classItem: ClassItem };
  Player: PlaybackRequest;
};

export type TvScreenProps<Name extends keyof TvRoutes> = NativeStackScreenProps<TvRoutes, Name>;
