import type { ReactNode, Ref } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, typography } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = Omit<TextInputProps, 'label' | 'error' | 'ref'> & {
  label: string;
  error?: string;
  ref?: Ref<NativeTextInput>;
};

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="bodySmall" color="statusErrorText">
      {message}
    </Text>
  );
}

export function TextField({ label, error, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="gapTight">
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={styles.input}
        {...props}
      />
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { fontSize: typography.label.fontSize, backgroundColor: colors.cardBackground },
  outline: { borderRadius: radii.button },
}));
