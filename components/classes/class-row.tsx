import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ClassCover } from '@/components/classes/class-cover';
import { ClassMetadata } from '@/components/classes/class-metadata';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { ClassItem } from '@/lib/api/generated';

type Props = {
  classItem: ClassItem;
  title?: string;
  /** Replace the metadata line under the title. */
  children?: ReactNode;
  /** Controls beside the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ClassRow({
  classItem,
  title,
  children,
  trailing,
  onPress,
  style,
}: Props): ReactNode {
  const { isNarrow } = useLayout();
  const Container = onPress ? Touchable : View;
  return (
    <Row gap="gapTight" style={[styles.row, style]}>
      <Container onPress={onPress} style={styles.main}>
        <ClassCover classItem={classItem} style={[styles.cover, isNarrow && styles.squareCover]} />
        <Column flex gap="gapLine">
          <Text variant="label" numberOfLines={2}>
            {title ?? classItem.title}
          </Text>
          {children ?? <ClassMetadata classItem={classItem} />}
        </Column>
      </Container>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.gapInline },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gapStack },
  cover: { height: sizes.rowCover, aspectRatio: 3 / 2, borderRadius: radii.thumbnail },
  squareCover: { aspectRatio: 1 },
});
