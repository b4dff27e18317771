import { focusManager } from '@tanstack/react-query';
import { VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { darkTheme } from '@/constants/theme';
import { PlaybackContext, usePlaybackSession } from '@/hooks/use-playback-session';
import type { PlaybackRequest } from '@/lib/player/playback-source';
import { ClassCompletion } from '@/tv/components/player/class-completion';
import { PlaybackFailure } from '@/tv/components/player/playback-failure';
import { PlayerControls } from '@/tv/components/player/player-controls';

type Props = { request: PlaybackRequest; onClose: () => void };

export function TvPlayer({ request, onClose }: Props): ReactNode {
  const session = usePlaybackSession(request);
  const { player, store, setPaused } = session;
  const status = useStore(store, (state) => state.status);
  const hasPreviewEnded = request.isPreview && status === 'ended';

  // A TV keeps a hidden app running, so the class would play on behind another app.
  useEffect(
    () =>
      focusManager.subscribe((isAppVisible) => {
        if (!isAppVisible) setPaused(true);
      }),
    [setPaused],
  );

  useEffect(() => {
    if (hasPreviewEnded) onClose();
  }, [hasPreviewEnded, onClose]);

  function renderOverlay(): ReactNode {
    if (status === 'failed') return <PlaybackFailure onClose={onClose} />;
    if (status === 'ended' && !request.isPreview) return <ClassCompletion onClose={onClose} />;
    return <PlayerControls onClose={onClose} />;
  }

  return (
    <PlaybackContext value={session}>
      <VideoView player={player} nativeControls={false} style={styles.video} />
      {renderOverlay()}
    </PlaybackContext>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', backgroundColor: darkTheme.colors.screenBackground },
});
