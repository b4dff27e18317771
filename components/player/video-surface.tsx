import { useKeepAwake } from 'expo-keep-awake';
import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClassCover } from '@/components/classes/class-cover';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';

function KeepAwake(): null {
  useKeepAwake('player', { suppressDeactivateWarnings: true });
  return null;
}

/** The app's only video view. It shows the class's cover while there is no video frame. */
export function VideoSurface(): ReactNode {
  const { player, request } = usePlayback();
  const isPaused = usePlaybackState((state) => state.isPaused);
  const hasNoFrame = usePlaybackState(({ status }) => status === 'loading' || status === 'failed');
  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        // Android's default surface cannot be clipped to rounded corners or resized smoothly.
        surfaceType="textureView"
        allowsPictureInPicture={!request.isPreview}
        startsPictureInPictureAutomatically={!request.isPreview && !isPaused}
        allowsVideoFrameAnalysis={false}
        style={styles.video}
      />
      {hasNoFrame && (
        <View style={[StyleSheet.absoluteFill, styles.poster]}>
          <ClassCover isLarge classItem={request.classItem} />
        </View>
      )}
      {!isPaused && <KeepAwake />}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  poster: { justifyContent: 'center' },
});
