import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, typography } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { ClassItem } from '@/lib/api/generated';
import { getClassOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getIntensityName } from '@/lib/catalogue/options';
import { IconBadge } from '@/tv/components/ui/icon-badge';
import { truncatedHeadline, tvSizes } from '@/tv/constants';

type Props = { classItem: ClassItem; titleLineCount: number; descriptionLineCount: number };

/** Renders `classItem` at once. The description and the coach's photo need a request. */
export function ClassSummary({
  classItem,
  titleLineCount,
  descriptionLineCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { id, title, coachName, durationMin, intensity, equipment } = classItem;
  // Debounced, so that moving the focus across a row sends no request for each card.
  const isIdStable = useDebouncedValue(id) === id;
  const { data: detail } = useQuery({ ...getClassOptions({ path: { id } }), enabled: isIdStable });
  const equipmentNames = equipment.map((name) => t(`classes.equipment.${name}`));
  const metadata = [
    coachName,
    t('common.minutes', { count: durationMin }),
    t(`classes.intensities.${getIntensityName(intensity)}`),
    equipmentNames.join(', ') || t('explore.noEquipment'),
  ];
  return (
    <Column gap="insetCard">
      <Text
        role="heading"
        variant="tvHeadline"
        numberOfLines={titleLineCount}
        style={truncatedHeadline}
      >
        {title}
      </Text>
      <Row gap="insetCard">
        {detail ? (
          <Artwork source={detail.coachPhotoUrl} style={styles.coachPhoto} />
        ) : (
          <IconBadge icon="person" color="textSubtle" background="controlBackground" />
        )}
        <Text variant="tvLabel" numberOfLines={titleLineCount}>
          {metadata.join(' · ')}
        </Text>
      </Row>
      <Text
        variant="tvBody"
        numberOfLines={descriptionLineCount}
        style={[
          styles.description,
          { height: descriptionLineCount * typography.tvBody.lineHeight },
        ]}
      >
        {detail?.description}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  coachPhoto: { width: tvSizes.badge, height: tvSizes.badge, borderRadius: radii.pill },
  description: { maxWidth: tvSizes.textMaxWidth },
});
