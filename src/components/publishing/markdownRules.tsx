import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, Text, View } from 'react-native';
import {
  hasParents,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { RADII, SPACING, TEXT_VARIANTS, type TextVariant } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { openDeepLink } from '../../navigation/actions';
import { parseDeepLink } from '../../navigation/deepLinks';
import { openExternalUrl } from '../../services/openExternalUrl';
import { AppText } from '../ui/AppText';

const MIN_COLUMN_WIDTH = 112;

/** The text variant inside each kind of block. Any other block has the reading face. */
const BLOCK_VARIANTS: Record<string, TextVariant | undefined> = {
  heading1: 'title',
  heading2: 'title',
  heading3: 'heading',
  heading4: 'subheading',
  heading5: 'subheading',
  heading6: 'subheading',
  th: 'label',
  td: 'body',
};

type StyleName = Exclude<keyof ReturnType<typeof useStyles>, 'link'>;

function getVariant(parents: ASTNode[]): TextVariant {
  return parents.map((parent) => BLOCK_VARIANTS[parent.type]).find(Boolean) ?? 'reading';
}

/** Returns undefined for a URL that an article must not open, such as `file:` or `intent:`. */
function findLinkOpener(url: string): ((url: string) => void) | undefined {
  if (/^(https?|mailto|tel):/i.test(url)) return openExternalUrl;
  if (/^pairvi:/i.test(url) && parseDeepLink(url)) return openDeepLink;
  return undefined;
}

function Block({
  styleName,
  children,
}: {
  styleName: StyleName;
  children?: ReactNode;
}): ReactElement {
  return <View style={useStyles()[styleName]}>{children}</View>;
}

function createBlockRule(styleName: StyleName): RenderFunction {
  return function renderBlock(node, children) {
    return (
      <Block key={node.key} styleName={styleName}>
        {children}
      </Block>
    );
  };
}

function renderTextGroup(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactNode {
  const isHeading = parents.some((parent) => parent.type.startsWith('heading'));
  return (
    <AppText key={node.key} variant={getVariant(parents)} role={isHeading ? 'heading' : undefined}>
      {children}
    </AppText>
  );
}

/** The serif face is bundled in one weight, so bold text takes the heavy sans face. */
function renderStrong(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactNode {
  const variant = getVariant(parents);
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <AppText
      key={node.key}
      variant="heading"
      // Inherits the enclosing text's limit, so both scale alike.
      maxFontSizeMultiplier={undefined}
      color={hasParents(parents, 'link') ? 'primary' : 'text'}
      style={[{ lineHeight }, variant !== 'reading' && { fontSize }]}
    >
      {children}
    </AppText>
  );
}

/** Neither platform slants a font that was loaded at run time, so italics take the system serif. */
function renderEmphasis(node: ASTNode, children: ReactNode[]): ReactNode {
  const fontFamily = Platform.select({ ios: 'Georgia', default: 'serif' });
  return (
    <Text key={node.key} style={{ fontFamily, fontStyle: 'italic' }}>
      {children}
    </Text>
  );
}

function Link({ url, children }: { url: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const openLink = findLinkOpener(url);
  if (!openLink) return <Text>{children}</Text>;
  return (
    <Text role="link" style={styles.link} onPress={() => openLink(url)}>
      {children}
    </Text>
  );
}

function renderLink(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <Link key={node.key} url={String(node.attributes.href)}>
      {children}
    </Link>
  );
}

/** Loading an image would tell its host who reads the article, so only the description is shown. */
function renderImage(node: ASTNode): ReactNode {
  return (
    <AppText key={node.key} variant="caption" color="textSecondary">
      {String(node.attributes.alt)}
    </AppText>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactNode {
  const marker =
    list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <Block key={node.key} styleName="listItem">
      <Block styleName="marker">
        <AppText variant="reading" color="primary">
          {marker}
        </AppText>
      </Block>
      <Block styleName="listContent">{children}</Block>
    </Block>
  );
}

function renderTable(node: ASTNode, children: ReactNode[]): ReactNode {
  const columnCount = node.children[0]?.children[0]?.children.length ?? 1;
  return (
    <ScrollView
      key={node.key}
      horizontal
      contentContainerStyle={{ flexGrow: 1, width: columnCount * MIN_COLUMN_WIDTH }}
    >
      <Block styleName="table">{children}</Block>
    </ScrollView>
  );
}

function renderCodeBlock(node: ASTNode): ReactNode {
  return (
    <Block key={node.key} styleName="quote">
      <AppText selectable>{node.content.trimEnd()}</AppText>
    </Block>
  );
}

const renderHeading = createBlockRule('heading');

export const MARKDOWN_RULES: RenderRules = {
  body: createBlockRule('body'),
  paragraph: createBlockRule('group'),
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  blockquote: createBlockRule('quote'),
  bullet_list: createBlockRule('group'),
  ordered_list: createBlockRule('group'),
  list_item: renderListItem,
  hr: createBlockRule('divider'),
  table: renderTable,
  thead: createBlockRule('tableHead'),
  tr: createBlockRule('tableRow'),
  th: createBlockRule('tableCell'),
  td: createBlockRule('tableCell'),
  fence: renderCodeBlock,
  code_block: renderCodeBlock,
  textgroup: renderTextGroup,
  // Plain strings let AppText recognise Devanagari.
  text: (node) => node.content,
  code_inline: (node) => node.content,
  strong: renderStrong,
  em: renderEmphasis,
  link: renderLink,
  blocklink: renderLink,
  image: renderImage,
  // A hard break ends its text group, which breaks the line, unless it is inside emphasis.
  hardbreak: (_node, _children, parents) => (hasParents(parents, 'textgroup') ? '\n' : null),
};

const useStyles = createThemedStyles(({ colors }) => ({
  body: { gap: SPACING.md },
  group: { gap: SPACING.sm },
  heading: { marginTop: SPACING.md },
  quote: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: SPACING.xl, alignItems: 'center' },
  listContent: { flex: 1, gap: SPACING.sm },
  divider: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.divider },
  table: { flex: 1 },
  tableHead: {
    borderTopLeftRadius: RADII.field,
    borderTopRightRadius: RADII.field,
    backgroundColor: colors.inset,
  },
  tableRow: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  tableCell: { flex: 1, padding: SPACING.sm },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
