import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { darkTheme, fontFamilies } from '@/constants/theme';

/** Emphasizes the `<strong>` parts of a translated `text`. Use it inside a `Text`. */
export function RichText({ text }: { text: string }): ReactNode {
  return <Trans defaults={text} components={{ strong: <Text style={styles.strong} /> }} />;
}

const styles = StyleSheet.create({
  strong: {
    fontFamily: fontFamilies.semiBold,
    fontVariant: ['tabular-nums'],
    color: darkTheme.colors.textStrong,
  },
});
