import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { radii, sizes } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ClassItem } from '@/lib/api/generated';

type Props = { classItem: ClassItem; photoUrl: string | undefined };

/** Links to the class's coach. An icon shows until `photoUrl` has loaded over it. */
export function CoachRow({ classItem, photoUrl }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const discipline = t(`classes.disciplines.${classItem.disciplineId}`);
  return (
    <ListRow
      title={classItem.coachName}
      subtitle={t('explore.detail.coachRole', { discipline })}
      leading={
        <View style={styles.avatar}>
          <Icon name="person" color="brandText" />
          {photoUrl ? <Artwork source={photoUrl} style={styles.photo} /> : null}
        </View>
      }
      onPress={() => navigation.navigate('Coach', { coachId: classItem.coachId })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.brandTint,
  },
  photo: { position: 'absolute', inset: 0, backgroundColor: colors.transparent },
}));
