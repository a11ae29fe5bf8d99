import type {Token} from 'markdown-it';
import {type ReactElement, useContext} from 'react';
import {StyleSheet, type TextProps} from 'react-native';
import {tokensToAST} from 'react-native-markdown-display';
import {createMessageTextStyle} from '../../hooks/useMessageTextStyle';
import {FONTS} from '../../theme/tokens';
import {AppText} from '../AppText';
import {BOLD_RENDERER, REGULAR_RENDERER} from './inlineRenderers';
import {StreamingCursor} from './StreamingCursor';
import {TextSizeContext} from './TextSizeContext';

interface Props extends Pick<TextProps, 'role' | 'style'> {
  tokens: Token[];
  hasCursor: boolean;
  /** The font size relative to the body text. */
  scale?: number;
  isBold?: boolean;
}

/** The text of a paragraph, heading or table cell. */
export function InlineText({
  tokens,
  hasCursor,
  scale = 1,
  isBold,
  role,
  style,
}: Props): ReactElement {
  const sizeStyle = createMessageTextStyle(useContext(TextSizeContext) * scale);
  const renderer = isBold ? BOLD_RENDERER : REGULAR_RENDERER;
  return (
    <AppText role={role} style={[sizeStyle, isBold && styles.bold, style]}>
      {tokensToAST(tokens).map(node => renderer.renderNode(node, []))}
      {hasCursor && <StreamingCursor />}
    </AppText>
  );
}

const styles = StyleSheet.create({bold: {fontFamily: FONTS.semibold}});
