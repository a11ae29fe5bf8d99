import fc from 'fast-check';
import type {ConversationSeed} from '../../test/seedData';
import {createTestContext} from '../../test/testServices';
import {indexStaleBlocks} from '../services/searchIndexer';
import {searchConversations} from './searchRepository';

describe.each([
  {name: 'with postings', isIndexed: true},
  {name: 'with stale blocks', isIndexed: false},
])('$name', ({isIndexed}) => {
  async function findMatches(conversations: ConversationSeed[], query: string, limit = 50) {
    const {database} = await createTestContext({conversations});
    if (isIndexed) {
      await indexStaleBlocks(database);
    }
    return (await searchConversations(database, query, limit)).matches;
  }

  async function findTexts(messages: string[], query: string, limit?: number) {
    const matches = await findMatches([{title: '', messages}], query, limit);
    return matches.map(match => match.message?.content);
  }

  test.each([
    ['ærø', 'Færgen til Ærø', 'Færgen til Als'],
    ['BLÅBÆRGRØD', 'blåbærgrød', 'blabargrod'],
    ['Åå', 'åÅ', 'aa'],
    ['hus', 'et sommerhus', 'en hund'],
    ['ø', 'Fyn er en ø.', 'søndag'],
    ['ø', '**Ø** betyder island', 'øl'],
    ['på', 'Tæt\npå', 'påske'],
    ['hu', 'et sommerhus', 'et slot'],
    ['færge bornholm', 'Bornholm har en færge', 'Bornholm har klipper'],
    ['lille ø', 'Den ø er lille', 'en lille sø'],
    ['"hej"', 'hun sagde "hej"', 'hun sagde hej'],
    ["it's", "It's late", 'its tail'],
    ['*', '2 * 3', '2 + 3'],
    ['hus*', 'et hus* med note', 'husene'],
    ['%', 'rabat: 50%', 'rabat: 50'],
    ['a_b', 'a_b', 'axb'],
    ['c:\\', 'C:\\temp', 'c:/temp'],
    ['[a]', 'x[a]', 'xa'],
    ['salt AND', 'salt and pepper', 'salt'],
    ['🇩🇰', 'Hej 🇩🇰', 'Hej 🇸🇪'],
    ['日本', '私は日本です', '本日'],
  ])('finds %j in %j and not in %j', async (query, matchingText, otherText) => {
    expect(await findTexts([matchingText, otherText], query)).toEqual([matchingText]);
  });

  test('does not match a text that only has all n-grams of the query', async () => {
    expect(await findTexts(['sommer merhus'], 'sommerhus')).toEqual([]);
  });

  test('lists titles before messages', async () => {
    const matches = await findMatches(
      [
        {id: 'first', title: 'Tur til Ærø', messages: ['Hej']},
        {id: 'second', title: 'Øer', messages: ['Ærø']},
      ],
      'ærø',
    );

    expect(matches.map(match => match.id)).toEqual(['first', 'second-0']);
  });

  test('finds a summarised message', async () => {
    const summary = {content: 'En ferie.', messageCount: 2};

    const matches = await findMatches([{id: 'a', messages: ['Ærø', 'Ja', 'Tak'], summary}], 'ærø');

    expect(matches).toMatchObject([{conversationId: 'a', id: 'a-0'}]);
  });

  test('lists the newest matches across blocks, up to the limit', async () => {
    const texts = Array.from({length: 1300}, (_, index) => (index % 400 ? 'nej' : `ja ${index}`));

    expect(await findTexts(texts, 'ja', 3)).toEqual(['ja 1200', 'ja 800', 'ja 400']);
  });

  test('agrees with a comparison of lowercase strings', async () => {
    const characters = [...'aAæÆøØß%_\\"\'*.😀'];
    const text = fc.string({unit: fc.constantFrom(...characters, ' '), maxLength: 60, size: 'max'});
    const query = fc
      .string({unit: fc.constantFrom(...characters), minLength: 1, maxLength: 4})
      .filter(value => !/^[aæøß]{1,2}$/i.test(value));

    await fc.assert(
      fc.asyncProperty(fc.array(text, {minLength: 20}), query, async (texts, value) => {
        const expected = texts.filter(item => item.toLowerCase().includes(value.toLowerCase()));
        expect(await findTexts(texts, value)).toEqual(expected.reverse());
      }),
      {seed: 5, numRuns: 40},
    );
  });
});
