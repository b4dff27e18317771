import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassMetadata } from '@/components/classes/class-metadata';
import { ClassRow } from '@/components/classes/class-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFavourite } from '@/hooks/use-favourite';
import type { ClassItem } from '@/lib/api/generated';

type Props = { classItem: ClassItem; isDownloaded: boolean };

export function FavouriteRow({ classItem, isDownloaded }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { toggleFavourite } = useFavourite(classItem);
  return (
    <Card style={styles.card}>
      <ClassRow
        classItem={classItem}
        onPress={() => navigation.navigate('ClassDetail', { classId: classItem.id })}
        trailing={
          <IconButton
            icon="heart"
            color="brandText"
            label={t('explore.favourites.remove', { title: classItem.title })}
            onPress={() => void toggleFavourite()}
          />
        }
      >
        <ClassMetadata classItem={classItem} />
        {isDownloaded && (
          <Row gap="gapTight">
            <Icon name="checkmark-circle" size={14} color="statusSuccessText" />
            <Text variant="labelSmall" color="statusSuccessText">
              {t('explore.favourites.downloaded')}
            </Text>
          </Row>
        )}
      </ClassRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
