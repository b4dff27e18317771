import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IntensityBars } from '@/components/explore/intensity-bars';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import type { ClassItem } from '@/lib/api/generated';
import { getIntensityName } from '@/lib/catalogue/options';

export function ClassTags({ classItem }: { classItem: ClassItem }): ReactNode {
  const { t } = useTranslation();
  const { disciplineId, durationMin, intensity, level, place } = classItem;
  return (
    <Row wrap gap="gapTight">
      <Tag discipline={disciplineId} label={t(`classes.disciplines.${disciplineId}`)} />
      <Tag icon="time-outline" label={t('common.minutes', { count: durationMin })} />
      <Tag
        leading={<IntensityBars intensity={intensity} />}
        label={t(`classes.intensities.${getIntensityName(intensity)}`)}
      />
      <Tag label={t(`classes.levels.${level}`)} />
      {place === 'gym' && <Tag label={t('classes.places.gym')} />}
    </Row>
  );
}
