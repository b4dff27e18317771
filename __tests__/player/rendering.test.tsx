import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { playForSeconds, startPlayback } from '@/__tests__/player/render-player';
import { buildPlan, buildSession, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { mockPlayableClass, mockPositionUpload } from '@/__tests__/support/playback';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { BoardScreen } from '@/app/board/board-screen';

it('re-renders only the mini player on time updates and position saves', async () => {
  const onBoardRender = jest.fn();
  function ProfiledBoard() {
    return (
      <Profiler id="board" onRender={onBoardRender}>
        <BoardScreen />
      </Profiler>
    );
  }
  mockPlayableClass();
  mockPositionUpload();
  await renderScreen(ProfiledBoard, {
    snapshot: buildSnapshot({ plan: buildPlan([buildSession('a', TODAY)]) }),
  });
  await startPlayback('Play Deep Core Pilates');
  await pressButton('Minimise player');
  onBoardRender.mockClear();

  await playForSeconds(40);

  expect(screen.getByText('29:20 left')).toBeOnTheScreen();
  expect(onBoardRender).not.toHaveBeenCalled();
});
