import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MembershipCard } from '@/components/billing/membership-card';
import { AboutSection } from '@/components/profile/about-section';
import { LanguageRow } from '@/components/profile/language-row';
import { ProfileIdentity } from '@/components/profile/profile-identity';
import { ReminderSwitch } from '@/components/reminders/reminder-switch';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { TextButton } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Row } from '@/components/ui/stack';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { TwoColumns } from '@/components/ui/two-columns';
import { spacing } from '@/constants/theme';
import { useMemberData } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDownloadsSizeLabel } from '@/hooks/use-downloads';
import { useFormatter } from '@/hooks/use-formatter';
import { useMemberStats } from '@/hooks/use-member-stats';
import { useSignOut } from '@/hooks/use-sign-out';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const email = useMemberData((data) => data.profile.email);
  const favouriteCount = useMemberData((data) => data.favourites.length);
  const reminderTime = useMemberData((data) => (data.plan ?? data.profile).preferredTime);
  const stats = useMemberStats();
  const downloadsSize = useDownloadsSizeLabel();
  const signOut = useSignOut({ hasDownloads: downloadsSize !== undefined });

  const activity = (
    <>
      <ProfileIdentity />
      <StatRow stats={stats} />
      <MembershipCard onPress={() => navigation.navigate('Membership')} />
      <RowGroup>
        <ListRow
          leading={<Icon name="stats-chart-outline" />}
          title={t('history.title')}
          onPress={() => navigation.navigate('History')}
        />
        <ListRow
          leading={<Icon name="heart-outline" />}
          title={t('profile.favourites')}
          value={favouriteCount > 0 ? formatNumber(favouriteCount) : undefined}
          onPress={() => navigation.navigate('Favourites')}
        />
        <ListRow
          leading={<Icon name="download-outline" />}
          title={t('profile.downloads')}
          value={downloadsSize}
          onPress={() => navigation.navigate('Downloads')}
        />
        <ListRow
          leading={<Icon name="tv-outline" />}
          title={t('profile.connectTv')}
          onPress={() => navigation.navigate('ConnectTv')}
        />
        <ListRow
          leading={<Icon name="refresh-outline" />}
          title={t('profile.retakeQuestionnaire')}
          onPress={() => navigation.navigate('Questionnaire')}
        />
      </RowGroup>
    </>
  );

  const settings = (
    <>
      <RowGroup>
        <ReminderSwitch time={reminderTime} leading={<Icon name="notifications-outline" />} />
        <LanguageRow />
        <ListRow
          leading={<Icon name="phone-portrait-outline" />}
          title={t('profile.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <AboutSection />
      <Row wrap justify="space-between" style={styles.accountActions}>
        <TextButton
          label={t('common.signOut')}
          color="textDefault"
          onPress={() => void signOut()}
        />
        <TextButton
          label={t('profile.deletion.title')}
          color="statusErrorText"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
      {email ? (
        <Text variant="bodySmall" color="textSubtle" isCentered>
          {t('profile.signedInAs', { email })}
        </Text>
      ) : null}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('common.tabs.Profile')} />}>
      <ScreenScroll isFullWidth refreshControl={<SyncRefreshControl />}>
        <SyncBanner />
        <TwoColumns primary={activity} secondary={settings} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountActions: { columnGap: spacing.insetCard, paddingHorizontal: spacing.insetCard },
});
