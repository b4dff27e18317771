import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';

type Props = { items: { icon: IconName; text: string }[]; color: ColorName };

/** A bulleted list whose bullets are icons in `color`. */
export function IconList({ items, color }: Props): ReactNode {
  return (
    <Column gap="gapInline">
      {items.map(({ icon, text }) => (
        <Row key={text} gap="gapStack">
          <Icon name={icon} size={20} color={color} />
          <Column flex>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
