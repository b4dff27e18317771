import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MoodFace } from '@/components/wellbeing/mood-face';
import { MoodNoteField } from '@/components/wellbeing/mood-note-field';
import { radii, spacing } from '@/constants/theme';
import { useMood } from '@/hooks/use-mood';
import { createThemedStyles } from '@/hooks/use-theme';
import { MOODS } from '@/lib/wellbeing/validation';

/** Shows and edits today's mood entry. */
export function MoodCard({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entry, setScore, setNote } = useMood();
  return (
    <Card isPadded>
      <Row gap="gapTight">
        <Text role="heading" variant="label" style={styles.title}>
          {title}
        </Text>
        {entry && (
          <>
            <Icon name="checkmark-circle" size={16} color="statusSuccessText" />
            <Text variant="bodySmall" color="textSubtle">
              {t('wellbeing.moodSaved')}
            </Text>
          </>
        )}
      </Row>
      <Row role="radiogroup" aria-label={title} align="flex-start" style={styles.options}>
        {MOODS.map(({ score, name }) => {
          const isSelected = entry?.score === score;
          return (
            <Touchable
              key={score}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setScore(score)}
              style={styles.option}
            >
              <View style={[styles.face, isSelected && styles.selectedFace]}>
                <MoodFace score={score} color={isSelected ? 'textOnBrand' : 'textSubtle'} />
              </View>
              <Text
                variant="labelSmall"
                color={isSelected ? 'brandText' : 'textSubtle'}
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t(`wellbeing.moods.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {entry && <MoodNoteField note={entry.note} onSave={setNote} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { flex: 1 },
  options: { marginHorizontal: -spacing.gapInline },
  option: { flex: 1, alignItems: 'center', gap: spacing.gapTight },
  face: {
    padding: spacing.gapInline,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBackground,
  },
  selectedFace: { backgroundColor: colors.brandFill },
}));
