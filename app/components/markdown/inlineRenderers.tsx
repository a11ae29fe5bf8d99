import {type ReactElement, useContext} from 'react';
import {StyleSheet, Text} from 'react-native';
import {AstRenderer, hasParents, type RenderFunction} from 'react-native-markdown-display';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {FONTS} from '../../theme/tokens';
import {COMPACT_TEXT_SCALE} from './textMetrics';
import {TextSizeContext} from './TextSizeContext';

function CodeSpan({code}: {code: string}): ReactElement {
  const fontSize = useContext(TextSizeContext) * COMPACT_TEXT_SCALE;
  return <Text style={[useStyles().code, {fontSize}]}>{code}</Text>;
}

function LinkAddress({address}: {address: string}): ReactElement {
  return <Text style={useStyles().address}>{address}</Text>;
}

/**
 * The rules use node.index as the key: the library generates a new node.key on every parse, which
 * would remount each span for each token.
 */
function createRenderer(isBaseBold: boolean): AstRenderer {
  // Android selects a font file by its family name alone, so each combination names its own.
  const renderEmphasis: RenderFunction = (node, children, parents) => {
    const nodes = [node, ...parents];
    const isBold = isBaseBold || hasParents(nodes, 'strong');
    const italicStyle = isBold ? spanStyles.boldItalic : spanStyles.italic;
    return (
      <Text key={node.index} style={hasParents(nodes, 'em') ? italicStyle : spanStyles.bold}>
        {children}
      </Text>
    );
  };

  return new AstRenderer(
    {
      text: node => node.content,
      softbreak: () => '\n',
      hardbreak: () => '\n',
      strong: renderEmphasis,
      em: renderEmphasis,
      s: (node, children) => (
        <Text key={node.index} style={spanStyles.strikethrough}>
          {children}
        </Text>
      ),
      code_inline: node => <CodeSpan key={node.index} code={node.content} />,
      address: node => <LinkAddress key={node.index} address={node.content} />,
    },
    {},
  );
}

export const REGULAR_RENDERER = createRenderer(false);
export const BOLD_RENDERER = createRenderer(true);

const spanStyles = StyleSheet.create({
  bold: {fontFamily: FONTS.semibold},
  italic: {fontFamily: FONTS.italic},
  boldItalic: {fontFamily: FONTS.semiboldItalic},
  strikethrough: {textDecorationLine: 'line-through'},
});

const useStyles = createThemedStyles(colors => ({
  code: {fontFamily: FONTS.monospace, backgroundColor: colors.primaryTint},
  address: {color: colors.secondaryText},
}));
