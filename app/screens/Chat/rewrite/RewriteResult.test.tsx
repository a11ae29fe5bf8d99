import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../../test/renderComponent';
import {RewriteResult} from './RewriteResult';

const ORIGINAL_TEXT = 'Jeg skriver fordi den ikke virke.';
const REWRITTEN_TEXT = 'Jeg skriver, fordi den ikke virker.';

function renderRewrite(originalText, rewrittenText) {
  return renderComponent(
    <RewriteResult originalText={originalText} rewrittenText={rewrittenText} />,
  );
}

async function renderChanges(originalText, rewrittenText) {
  const {user} = await renderRewrite(originalText, rewrittenText);
  await user.press(screen.getByRole('tab', {name: /change/}));
  return user;
}

test('starts with the clean text and the number of changes', async () => {
  await renderRewrite(ORIGINAL_TEXT, REWRITTEN_TEXT);

  expect(screen.getByText(REWRITTEN_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: '2 changes'})).not.toBeSelected();
});

test('strikes through removed words and underlines added words', async () => {
  await renderChanges(ORIGINAL_TEXT, REWRITTEN_TEXT);

  expect(screen.getByText('virke')).toHaveStyle({textDecorationLine: 'line-through'});
  expect(screen.getByText('virker')).toHaveStyle({textDecorationLine: 'underline'});
});

test('describes each change in words for screen readers', async () => {
  await renderChanges(ORIGINAL_TEXT, REWRITTEN_TEXT);

  expect(
    screen.getByLabelText(
      'Jeg skriver (added: comma) fordi den ikke (virke, changed to: virker) .',
    ),
  ).toBeOnTheScreen();
});

test('shows a symbol for an added line break', async () => {
  await renderChanges('Hilsen Mette', 'Hilsen\nMette');

  expect(screen.getByText('¶')).toHaveStyle({textDecorationLine: 'underline'});
});

test('returns to the clean text', async () => {
  const user = await renderChanges(ORIGINAL_TEXT, REWRITTEN_TEXT);

  await user.press(screen.getByRole('tab', {name: 'Text'}));

  expect(screen.getByText(REWRITTEN_TEXT)).toBeOnTheScreen();
});

test('says that nothing changed instead of offering the changes view', async () => {
  await renderRewrite(REWRITTEN_TEXT, `${REWRITTEN_TEXT}\n`);

  expect(screen.getByText('No changes')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('does not count Markdown markers as changed words', async () => {
  await renderRewrite('Den **virke** ikke', 'Den virker *ikke*');

  expect(screen.getByRole('tab', {name: '1 change'})).toBeOnTheScreen();
});
