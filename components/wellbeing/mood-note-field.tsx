import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { MAX_MOOD_NOTE_LENGTH } from '@/lib/wellbeing/validation';

type Props = { note: string; onSave: (note: string) => void };

/** Edits the note in a dialog. Every way of closing the dialog saves, so no typed text is lost. */
export function MoodNoteField({ note, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useState<string | null>(null);

  function saveDraft(): void {
    onSave(draft ?? note);
    setDraft(null);
  }

  return (
    <>
      <Touchable onPress={() => setDraft(note)} style={styles.field}>
        <Icon name="create-outline" size={18} color="textSubtle" />
        <Text color={note ? 'textStrong' : 'textSubtle'} style={styles.note}>
          {note || t('wellbeing.addNote')}
        </Text>
      </Touchable>
      {draft !== null && (
        <Dialog title={t('wellbeing.noteTitle')} onDismiss={saveDraft}>
          <TextField
            label={t('wellbeing.noteLabel')}
            value={draft}
            onChangeText={setDraft}
            maxLength={MAX_MOOD_NOTE_LENGTH}
            numberOfLines={4}
            multiline
            autoFocus
          />
          <Text variant="bodySmall" color="textSubtle" style={styles.counter}>
            {`${draft.length}/${MAX_MOOD_NOTE_LENGTH}`}
          </Text>
          <Button label={t('common.done')} onPress={saveDraft} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gapInline,
    padding: spacing.gapStack,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  note: { flex: 1 },
  counter: { textAlign: 'right' },
}));
