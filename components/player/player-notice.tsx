import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JoinButton } from '@/components/player/player-buttons';
import { Button, TextButton } from '@/components/ui/button';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { getErrorBody, getErrorMessage } from '@/lib/api/errors';
import { closePlayer } from '@/lib/player/player-store';
import { ConnectionRequiredError } from '@/lib/player/source-loader';

type NoticeProps = { icon: IconName; title: string; message: string; children: ReactNode };

function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <Column align="center" justify="center" gap="gapInline" style={styles.notice}>
      <IconTile name={icon} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text isCentered>{message}</Text>
      <Column gap="gapTight" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

function FailureNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { loadVideo } = usePlayback();
  const error = usePlaybackState((state) => state.error);
  const networkCause = useIsOnline() ? 'error' : 'offline';
  const cause = error instanceof ConnectionRequiredError ? 'connect' : networkCause;

  function openDownloads(): void {
    closePlayer();
    const params = { screen: 'Downloads', initial: false, pop: true } as const;
    navigation.navigate('Tabs', { screen: 'Profile', params }, { pop: true });
  }

  return (
    <Notice
      icon={cause === 'error' ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t(`player.${cause}Title`)}
      message={getErrorBody(error) ? getErrorMessage(error) : t(`player.${cause}Message`)}
    >
      <Button icon="refresh" label={t('common.tryAgain')} onPress={loadVideo} />
      {cause === 'offline' ? (
        <TextButton label={t('player.goToDownloads')} onPress={openDownloads} />
      ) : (
        <TextButton label={t('common.close')} onPress={closePlayer} />
      )}
    </Notice>
  );
}

function PreviewEndNotice(): ReactNode {
  const { t } = useTranslation();
  const { request, setPaused } = usePlayback();
  const { durationMin, coachName } = request.classItem;
  return (
    <Notice
      icon="sparkles"
      title={t('player.previewEndTitle')}
      message={t('player.previewHint', { minutes: durationMin, name: coachName })}
    >
      <JoinButton />
      <TextButton label={t('player.watchAgain')} onPress={() => setPaused(false)} />
    </Notice>
  );
}

/** Returns the notice that replaces the controls after a failure or a preview, or null. */
export function usePlayerNotice(): ReactNode {
  const { isPreview } = usePlayback().request;
  const status = usePlaybackState((state) => state.status);
  if (status === 'failed') return <FailureNotice />;
  return status === 'ended' && isPreview ? <PreviewEndNotice /> : null;
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, width: '100%', maxWidth: sizes.dialogMaxWidth, alignSelf: 'center' },
  actions: { alignSelf: 'stretch', marginTop: spacing.gapInline },
});
