import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { Artwork } from '@/components/ui/artwork';
import { aspectRatios, fontFamilies, radii, spacing, typography } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { openExternalUrl } from '@/lib/navigation/external-links';

// With `html` off, the parser emits raw HTML as text.
const parser = MarkdownIt({ html: false, typographer: true });

function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles.headingBox}>
    {children}
  </View>
);

const RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  link: ({ key, attributes: { href } }, children, _parents, styles) =>
    isHttpsUrl(href) ? (
      <NativeText
        key={key}
        role="link"
        onPress={() => openExternalUrl(href)}
        style={styles.httpsLink}
      >
        {children}
      </NativeText>
    ) : (
      <NativeText key={key}>{children}</NativeText>
    ),
  blocklink: ({ key }, children) => <View key={key}>{children}</View>,
  image: ({ key, attributes: { src } }, _children, _parents, styles) =>
    isHttpsUrl(src) && <Artwork key={key} source={src} style={styles.image} />,
  softbreak: ({ key }) => <NativeText key={key}> </NativeText>,
};

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  const styles = useStyles();
  return (
    <Markdown markdownit={parser} rules={RULES} style={styles} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const listMarker = {
    minWidth: spacing.gapSection,
    fontFamily: fontFamilies.bold,
    color: colors.brandText,
  };
  const code = { backgroundColor: colors.controlBackground };
  return {
    body: { ...typography.article, gap: spacing.gapStack, color: colors.textDefault },
    paragraph: {},
    headingBox: { marginTop: spacing.gapStack },
    heading1: { ...typography.title, color: colors.textStrong },
    heading2: { ...typography.title, color: colors.textStrong },
    heading3: { ...typography.sectionTitle, color: colors.textStrong },
    strong: { fontFamily: fontFamilies.semiBold, color: colors.textStrong },
    httpsLink: { textDecorationLine: 'underline', textDecorationColor: colors.brandText },
    bullet_list: { gap: spacing.gapInline },
    ordered_list: { gap: spacing.gapInline },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      gap: spacing.gapInline,
      marginVertical: spacing.gapInline,
      padding: spacing.insetCard,
      borderRadius: radii.card,
      backgroundColor: colors.brandTint,
    },
    image: { width: '100%', aspectRatio: aspectRatios.cover, borderRadius: radii.card },
    hr: { height: 1, backgroundColor: colors.divider },
    table: {},
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
    code_inline: code,
    code_block: code,
    fence: code,
  };
});
