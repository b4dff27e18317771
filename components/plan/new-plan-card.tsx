import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Button, TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { disciplineArtwork } from '@/constants/artwork';
import { radii, shadows, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = {
  /** The number of classes done in the finished plan. Undefined if the account has no plan. */
  doneCount?: number;
};

/** Leads to the questionnaire, for a first plan or for the next one. */
export function NewPlanCard({ doneCount }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const state = doneCount === undefined ? 'none' : 'completed';
  return (
    <Card>
      <Row justify="center" style={styles.illustration}>
        <View style={[styles.frame, styles.leftFrame]}>
          <Artwork source={disciplineArtwork.yoga} style={styles.artwork} />
        </View>
        <View style={[styles.frame, styles.middleFrame]}>
          <Artwork source={disciplineArtwork.dance} style={styles.artwork} />
        </View>
        <View style={[styles.frame, styles.rightFrame]}>
          <Artwork source={disciplineArtwork.strength} style={styles.artwork} />
        </View>
      </Row>
      <Column gap="gapTight" style={styles.content}>
        <Text role="heading" variant="title" isCentered>
          {t(`plan.newPlan.${state}.title`)}
        </Text>
        <Text isCentered>
          {doneCount ? `${t('plan.newPlan.doneCount', { count: doneCount })} ` : ''}
          {t(`plan.newPlan.${state}.message`)}
        </Text>
        <Button
          label={t(`plan.newPlan.${state}.action`)}
          onPress={() => navigation.navigate('Questionnaire')}
          style={styles.action}
        />
        <TextButton
          label={t('plan.newPlan.browse')}
          onPress={() => navigation.navigate('Explore')}
        />
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { paddingVertical: spacing.gapSection, backgroundColor: colors.brandTint },
  frame: {
    padding: spacing.gapTight,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  artwork: { width: 100, height: 124, borderRadius: radii.button },
  leftFrame: { transform: [{ translateY: spacing.gapInline }, { rotate: '-10deg' }] },
  middleFrame: { zIndex: 1, marginHorizontal: -spacing.insetTablet, top: -spacing.gapTight },
  rightFrame: { transform: [{ translateY: spacing.gapInline }, { rotate: '10deg' }] },
  content: { padding: spacing.insetCard, paddingBottom: spacing.gapInline },
  action: { marginTop: spacing.gapStack },
}));
