import {screen, within} from '@testing-library/react-native';
import fc from 'fast-check';
import {Image, Linking, ScrollView, Text} from 'react-native';
import {REPETITIVE_REPLIES, streamedReplyArbitrary} from '../../../test/markdown/replies';
import {renderComponent} from '../../../test/renderComponent';
import {DARK_COLORS} from '../../theme/colors';
import {FONTS} from '../../theme/tokens';
import {MarkdownText} from './MarkdownText';

const TABLE = '| By | Pris |\n|---|--:|\n| Rønne | 120 |';

describe('a finished reply', () => {
  test('marks headings for screen readers', async () => {
    await renderComponent(<MarkdownText text="## Ved Vesterhavet" />);

    expect(screen.getByRole('heading', {name: 'Ved Vesterhavet'})).toBeOnTheScreen();
  });

  test.each([
    ['a **ord**', FONTS.semibold],
    ['a *ord*', FONTS.italic],
    ['a ***ord***', FONTS.semiboldItalic],
    ['**a *ord***', FONTS.semiboldItalic],
    ['# a *ord*', FONTS.semiboldItalic],
    ['**a `ord`**', FONTS.monospace],
  ])('sets the word in "%s" in the font %s', async (text, fontFamily) => {
    await renderComponent(<MarkdownText text={text} />);

    expect(screen.getByText('ord')).toHaveStyle({fontFamily});
  });

  test('strikes through deleted text', async () => {
    await renderComponent(<MarkdownText text="a ~~ord~~" />);

    expect(screen.getByText('ord')).toHaveStyle({textDecorationLine: 'line-through'});
  });

  test('keeps the line breaks of a poem', async () => {
    await renderComponent(<MarkdownText text={'Havet ånder,\nvinden bærer'} />);

    expect(screen.getByText(/ånder,\nvinden/, {normalizer: text => text})).toBeOnTheScreen();
  });

  test('keeps the written numbers of a list around a nested list', async () => {
    await renderComponent(<MarkdownText text={'5. juni\n   - fri\n24. december'} />);

    expect(screen.root).toHaveTextContent('5.juni•fri24.december');
  });

  test('scrolls a table horizontally', async () => {
    await renderComponent(<MarkdownText text={TABLE} />);

    expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
  });

  test('aligns a table column as its delimiter row specifies', async () => {
    await renderComponent(<MarkdownText text={TABLE} />);

    expect(screen.getByText('120')).toHaveStyle({textAlign: 'right'});
  });

  test('copies a code block without its fence', async () => {
    const {user, device} = await renderComponent(
      <MarkdownText text={'```py\nif a:\n\n  b()\n```'} />,
    );

    await user.press(screen.getByRole('button', {name: 'Copy code'}));

    expect(device.clipboardText).toBe('if a:\n\n  b()');
  });

  test('does not open a link that is pressed', async () => {
    const {user} = await renderComponent(<MarkdownText text="[færgen](https://example.com)" />);

    await user.press(screen.getByText('færgen (https://example.com)'));

    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('shows the address of a remote image instead of loading it', async () => {
    await renderComponent(<MarkdownText text="![kort](https://example.com/k.png)" />);

    expect(screen.getByText('kort (https://example.com/k.png)')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  test('follows the text size setting', async () => {
    await renderComponent(<MarkdownText text="Havet" />, {settings: {textSize: 24}});

    expect(screen.getByText('Havet')).toHaveStyle({fontSize: 24, lineHeight: 36});
  });

  test('follows the theme', async () => {
    await renderComponent(<MarkdownText text="Havet" />, {settings: {themeMode: 'dark'}});

    expect(screen.getByText('Havet')).toHaveStyle({color: DARK_COLORS.text});
  });

  test('has no cursor', async () => {
    await renderComponent(<MarkdownText text="Havet" />);

    expect(screen.queryByTestId('streaming-cursor')).toBeNull();
  });

  test('renders the same after streaming as from one full parse', async () => {
    await renderComponent(<MarkdownText text="" />);

    fc.assert(
      fc.property(streamedReplyArbitrary, ({text, prefixes}) => {
        prefixes.forEach(prefix => screen.rerender(<MarkdownText text={prefix} isStreaming />));
        screen.rerender(<MarkdownText text={text} />);
        const streamedTree = JSON.stringify(screen.toJSON());

        screen.rerender(<MarkdownText key="full parse" text={text} />);

        expect(streamedTree).toBe(JSON.stringify(screen.toJSON()));
      }),
      {seed: 1, numRuns: 25},
    );
  });
});

describe('a streaming reply', () => {
  test.each([
    ['a paragraph', 'Første\n\nsidste'],
    ['a heading', '# sidste'],
    ['a nested list', '- a\n  - sidste'],
    ['a long list', `${'- a\n'.repeat(40)}- sidste`],
    ['a quote', '> sidste'],
    ['a code block', '```\na\nsidste'],
    ['a table', `${TABLE}\n| sidste`],
  ])('shows the cursor after the last word of %s', async (_, text) => {
    await renderComponent(<MarkdownText text={text} isStreaming />);

    expect(screen.getAllByTestId('streaming-cursor')).toHaveLength(1);
    expect(within(screen.getByText('sidste')).getByTestId('streaming-cursor')).toBeOnTheScreen();
  });

  test('shows the cursor before the first word', async () => {
    await renderComponent(<MarkdownText text="##" isStreaming />);

    expect(screen.getByTestId('streaming-cursor')).toBeOnTheScreen();
  });

  test('keeps the spans of the unfinished paragraph mounted', async () => {
    await renderComponent(<MarkdownText text="Havet **ånder** tungt" isStreaming />);
    const span = screen.getByText('ånder');

    screen.rerender(<MarkdownText text="Havet **ånder** tungt mod" isStreaming />);

    expect(span).toBeOnTheScreen();
  });

  /** A Text that renders again receives a new props object. */
  function countTextRenders(text, addedText) {
    screen.rerender(<MarkdownText text={text} isStreaming />);
    const previousProps = new Set(screen.UNSAFE_getAllByType(Text).map(({props}) => props));
    screen.rerender(<MarkdownText text={text + addedText} isStreaming />);
    return screen.UNSAFE_getAllByType(Text).filter(({props}) => !previousProps.has(props)).length;
  }

  test.each(REPETITIVE_REPLIES)(
    'renders as little late in $name as early in it',
    async ({opening, unit}) => {
      await renderComponent(<MarkdownText text="" isStreaming />);
      const earlyCount = countTextRenders(opening + unit.repeat(3), unit);

      const lateCount = countTextRenders(opening + unit.repeat(60), unit);

      expect(earlyCount).toBeGreaterThan(0);
      expect(lateCount).toBe(earlyCount);
    },
  );
});
