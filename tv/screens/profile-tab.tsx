import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useMemberData } from '@/hooks/use-account';
import { useMemberStats } from '@/hooks/use-member-stats';
import { LANGUAGES } from '@/lib/i18n/i18n';
import { usePreferences } from '@/lib/preferences/preferences-store';
import { MemberAvatar } from '@/tv/components/home/member-avatar';
import { MembershipPanel } from '@/tv/components/profile/membership-panel';
import { SignOutButton } from '@/tv/components/profile/sign-out-button';
import { TvButton } from '@/tv/components/ui/tv-button';
import { TvStatRow } from '@/tv/components/ui/tv-stat-row';
import { truncatedHeadline } from '@/tv/constants';

const AVATAR_SIZE = 184;

export function ProfileTab(): ReactNode {
  const { t, i18n } = useTranslation();
  const { displayName, email } = useMemberData((data) => data.profile);
  const otherLanguage = LANGUAGES.find((language) => language !== i18n.language);
  const stats = useMemberStats();
  return (
    <Column flex justify="space-between" style={styles.tab}>
      <Row gap="gapTv">
        <MemberAvatar size={AVATAR_SIZE} variant="tvHeadline" />
        <Column flex gap="gapInline">
          <Text role="heading" variant="tvHeadline" numberOfLines={1} style={truncatedHeadline}>
            {displayName || t('common.tabs.Profile')}
          </Text>
          <Text variant="tvStep" color="textSubtle" numberOfLines={1}>
            {email}
          </Text>
        </Column>
      </Row>
      <Column gap="gapSection">
        <Row align="stretch" gap="gapTv">
          <TvStatRow stats={stats} />
          <MembershipPanel />
        </Row>
        <Text variant="tvBody">{t('tv.profile.manageOnPhone')}</Text>
      </Column>
      <Row gap="gapSection">
        <TvButton
          icon="language"
          label={`${t('profile.language')}: ${t('profile.languageName')}`}
          onPress={() => usePreferences.setState({ language: otherLanguage })}
        />
        <SignOutButton />
      </Row>
      <Text variant="tvMetadata" color="textSubtle">
        {t('auth.disclaimer')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tab: { padding: spacing.insetTv, paddingTop: spacing.gapSection },
});
