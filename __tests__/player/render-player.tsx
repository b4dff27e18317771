import { act } from '@testing-library/react-native';

import { buildClass } from '@/__tests__/support/builders';
import { getActivePlayer } from '@/__tests__/support/expo-video-mock';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { usePlayClass } from '@/hooks/use-play-class';

function LauncherScreen() {
  const { playClass, playPreview } = usePlayClass();
  return (
    <Screen>
      <Button label="Start class" onPress={() => playClass(buildClass())} />
      <Button
        label="Start session"
        onPress={() => playClass(buildClass(), { sessionId: 'friday' })}
      />
      <Button
        label="Start at 10:00"
        onPress={() => playClass(buildClass(), { startSeconds: 600 })}
      />
      <Button label="Start another class" onPress={() => playClass(buildClass({ id: 2 }))} />
      <Button label="Start preview" onPress={() => playPreview(buildClass())} />
    </Screen>
  );
}

export function renderLauncher(options?: Parameters<typeof renderScreen>[1]) {
  return renderScreen(LauncherScreen, options);
}

/** Presses a button that loads a video, and lets the media become ready. */
export async function startPlayback(buttonName = 'Start class', durationSeconds = 1800) {
  await pressButton(buttonName);
  const player = getActivePlayer();
  act(() => player.simulateReady(durationSeconds));
  return player;
}

export function playForSeconds(seconds: number) {
  return act(async () => getActivePlayer().simulatePlayback(seconds));
}
