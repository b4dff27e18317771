import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ClassCover } from '@/components/classes/class-cover';
import { ClassMetadata } from '@/components/classes/class-metadata';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import type { ClassItem } from '@/lib/api/generated';

type Props = {
  classItem: ClassItem;
  details?: string[];
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ClassTile({ classItem, details, onPress, style }: Props): ReactNode {
  return (
    <Touchable onPress={onPress} style={style}>
      <ClassCover classItem={classItem} style={styles.cover} />
      <Text variant="labelMedium" numberOfLines={2}>
        {classItem.title}
      </Text>
      <ClassMetadata classItem={classItem} details={details} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: spacing.gapInline, borderRadius: radii.button },
});
