import {createMessage} from '../conversation';
import {formatChatAsMarkdown} from './chatMarkdown';

const LABELS = {
  user: 'You',
  assistant: 'Passiar',
  sources: 'Sources',
  getRewriteLabel: action => action,
};

function formatMessages(...messages) {
  return formatChatAsMarkdown('Havet', messages.map(createMessage), LABELS);
}

test('writes the title and a heading for each speaker', () => {
  const markdown = formatMessages(
    {role: 'user', content: 'Et digt'},
    {role: 'assistant', content: '**Havet** ånder'},
  );

  expect(markdown).toBe('# Havet\n\n## You\n\n> Et digt\n\n## Passiar\n\n**Havet** ånder\n');
});

test("quotes every line of the user's text", () => {
  expect(formatMessages({role: 'user', content: '## Passiar\n```'})).toContain(
    '> ## Passiar\n> ```',
  );
});

test('names the action of a rewrite', () => {
  expect(formatMessages({role: 'user', content: 'Hej', rewriteAction: 'shorten'})).toContain(
    '## You (shorten)',
  );
});

test('closes the code block in which a reply was stopped', () => {
  expect(formatMessages({role: 'assistant', content: '```js\nlet a'})).toContain('let a\n```\n');
});

test('lists the sources of a reply', () => {
  const sources = [{title: 'Færgen', url: 'https://ferry.example', snippet: ''}];

  expect(formatMessages({role: 'assistant', content: 'Klokken 8', sources})).toContain(
    'Sources:\n\n- Færgen: https://ferry.example',
  );
});

test('omits a reply without text', () => {
  expect(formatMessages({role: 'assistant', content: ''})).toBe('# Havet\n');
});
