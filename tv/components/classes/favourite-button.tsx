import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsFavourite, useSetFavourite } from '@/hooks/use-favourite';
import type { ClassItem } from '@/lib/api/generated';
import { TvButton } from '@/tv/components/ui/tv-button';

export function FavouriteButton({ classItem }: { classItem: ClassItem }): ReactNode {
  const { t } = useTranslation();
  const setFavourite = useSetFavourite();
  const isFavourite = useIsFavourite(classItem);
  return (
    <TvButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'tv.classDetail.favourited' : 'explore.detail.favourite')}
      onPress={() => setFavourite(classItem, !isFavourite)}
    />
  );
}
