import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { darkTheme } from '@/constants/theme';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { getErrorBody, getErrorMessage } from '@/lib/api/errors';
import { SubscriptionRequiredError } from '@/lib/player/playback-source';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { TvButton } from '@/tv/components/ui/tv-button';
import { TvMessage } from '@/tv/components/ui/tv-message';

export function PlaybackFailure({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { loadVideo } = usePlayback();
  const error = usePlaybackState((state) => state.error);

  function getMessage(): string {
    if (error instanceof SubscriptionRequiredError) return t('tv.membership.ended');
    return getErrorBody(error) ? getErrorMessage(error) : t('player.errorMessage');
  }

  return (
    <FocusScope keyHandlers={{ back: onClose, stop: onClose }} style={styles.overlay}>
      <TvMessage icon="alert-circle-outline" title={t('player.errorTitle')} message={getMessage()}>
        <TvButton icon="refresh" label={t('common.tryAgain')} onPress={() => void loadVideo()} />
        <TvButton label={t('common.close')} onPress={onClose} />
      </TvMessage>
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: darkTheme.colors.screenBackground },
});
