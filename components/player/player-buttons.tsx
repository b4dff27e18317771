import { VideoAirPlayButton } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { sizes } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFavourite } from '@/hooks/use-favourite';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { useTheme } from '@/hooks/use-theme';
import { closePlayer, minimizePlayer, showCompletionSummary } from '@/lib/player/player-store';

export function MinimizeButton(): ReactNode {
  const { t } = useTranslation();
  const { isPreview } = usePlayback().request;
  return (
    <IconButton
      icon={isPreview ? 'close' : 'chevron-down'}
      label={t(isPreview ? 'player.close' : 'player.minimize')}
      color="textStrong"
      onPress={minimizePlayer}
    />
  );
}

export function FavouriteButton(): ReactNode {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavourite(usePlayback().request.classItem);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'player.removeFavourite' : 'player.addFavourite')}
      color={isFavourite ? 'brandText' : 'textStrong'}
      onPress={toggleFavourite}
    />
  );
}

export function AirPlayButton(): ReactNode {
  const { colors } = useTheme();
  if (Platform.OS !== 'ios') return null;
  return (
    <VideoAirPlayButton
      tint={colors.textStrong}
      activeTint={colors.brandText}
      style={styles.airPlay}
    />
  );
}

/** Appears once the class counts as done, so that the user can skip the rest of it. */
export function FinishButton(): ReactNode {
  const { t } = useTranslation();
  const { classItem, isPreview } = usePlayback().request;
  const isCompleted = usePlaybackState((state) => state.isCompleted);
  if (isPreview || !isCompleted) return null;
  return (
    <Button
      size="small"
      icon="checkmark"
      label={t('player.finishClass')}
      onPress={() => showCompletionSummary(classItem)}
    />
  );
}

export function JoinButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openPaywall(): void {
    closePlayer();
    navigation.navigate('Paywall');
  }

  return <Button label={t('player.seeMemberships')} onPress={openPaywall} />;
}

const styles = StyleSheet.create({
  airPlay: { width: sizes.touchTarget, height: sizes.touchTarget },
});
