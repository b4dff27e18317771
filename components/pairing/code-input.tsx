import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { CODE_LENGTH, normalizeCode } from '@/lib/pairing/validation';

const CELL_HEIGHT = 64;
// iOS sends no touches to a view whose opacity is 0.01 or less, which would disable pasting.
const INPUT_OPACITY = 0.02;
// The hidden text is this narrow so that a tap on any cell puts the caret after it.
const INPUT_FONT_SIZE = 1;

type Props = {
  value: string;
  isInvalid?: boolean;
  isDisabled?: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
  ref?: Ref<TextInput>;
};

/** One invisible text field over six cells that display its value. */
export function CodeInput({
  value,
  isInvalid,
  isDisabled,
  onChange,
  onSubmit,
  ref,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View>
      <Row aria-hidden gap="gapInline">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === activeIndex && styles.activeCell,
              isInvalid && styles.invalidCell,
              isDisabled && styles.disabledCell,
            ]}
          >
            <Text
              variant="headline"
              color={isDisabled ? 'textSubtle' : 'textStrong'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      {/* `maxLength` would truncate a pasted code before its separators are removed. */}
      <TextInput
        ref={ref}
        aria-label={t('pairing.codeLabel')}
        value={value}
        editable={!isDisabled}
        onChangeText={(text) => onChange(normalizeCode(getEnteredText(value, text)))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        selectTextOnFocus={value.length === CODE_LENGTH}
        enterKeyHint="done"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

/** A whole code that is pasted after `previousText` replaces it. */
function getEnteredText(previousText: string, text: string): string {
  const appendedText = text.startsWith(previousText) ? text.slice(previousText.length) : '';
  return normalizeCode(appendedText).length === CODE_LENGTH ? appendedText : text;
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.cardBackground,
  },
  activeCell: { borderWidth: 2, borderColor: colors.brandText },
  invalidCell: { borderWidth: 2, borderColor: colors.statusErrorText },
  disabledCell: { borderWidth: 0, backgroundColor: colors.controlBackground },
  input: { opacity: INPUT_OPACITY, color: colors.transparent, fontSize: INPUT_FONT_SIZE },
}));
