import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InitialsAvatar } from '@/components/profile/initials-avatar';
import { NameDialog } from '@/components/profile/name-dialog';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMemberData } from '@/hooks/use-account';

const AVATAR_SIZE = 64;

/** The user's name, level and goal. Pressing it edits the name. */
export function ProfileIdentity(): ReactNode {
  const { t } = useTranslation();
  const { displayName, goal, level } = useMemberData((data) => data.profile);
  const [isEditing, setIsEditing] = useState(false);
  const title = displayName || t('profile.name.add');
  const subtitle =
    goal && level && `${t(`classes.levels.${level}`)} · ${t(`questionnaire.goals.${goal}`)}`;
  const labelParts = [title, subtitle, displayName && t('profile.name.edit')];
  return (
    <>
      <Touchable
        aria-label={labelParts.filter(Boolean).join('. ')}
        onPress={() => setIsEditing(true)}
      >
        <Row gap="insetCard">
          <InitialsAvatar name={displayName} size={AVATAR_SIZE} variant="title" />
          <Column flex>
            <Text variant="title" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="bodySmall" color="textSubtle">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <Icon name="create-outline" color="textSubtle" />
        </Row>
      </Touchable>
      {isEditing && <NameDialog displayName={displayName} onClose={() => setIsEditing(false)} />}
    </>
  );
}
