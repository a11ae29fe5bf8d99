import {subDays} from 'date-fns/subDays';
import {subMinutes} from 'date-fns/subMinutes';
import {feedbackSubmissions} from '../../app/database/schema/feedback';
import type {Language} from '../../app/domain/language';
import {seedConversation} from '../../test/seedData';
import type {ScenarioContext} from './scenario';

/** In each language the first text is the title, and the others are the messages. */
type SampleChat = {id: string; ageInDays: number} & Record<Language, [string, ...string[]]>;

const SAMPLE_CHATS: SampleChat[] = [
  {
    id: 'poem',
    ageInDays: 0,
    en: [
      'Write a poem about the sea',
      'Write a poem about the sea',
      'The sea breathes slowly on the shore,\nand round the island blows the wind.',
    ],
    da: [
      'Skriv et digt om havet',
      'Skriv et digt om havet',
      'Havet ånder tungt mod land,\nog vinden går om hver en ø.',
    ],
  },
  {
    id: 'weekend',
    ageInDays: 0,
    en: [
      'A weekend on Bornholm',
      'We have rented a summerhouse in Gudhjem. What can we do if it rains?',
      'Three good places indoors: **Bornholm Art Museum**, NaturBornholm and a long lunch at a smokehouse.',
    ],
    da: [
      'En weekend på Bornholm',
      'Vi har lejet et sommerhus i Gudhjem. Hvad kan vi lave, hvis det regner?',
      'Tre gode steder indendørs: **Bornholms Kunstmuseum**, NaturBornholm og besøgscentret ved Hammershus.',
    ],
  },
  {
    id: 'radiator',
    ageInDays: 2,
    en: [
      'Mail about the radiator',
      'Write to my landlord that the radiator is cold',
      'Dear Karen,\n\nI am writing because the radiator in the living room does not work. The rest of the house is warm.',
    ],
    da: [
      'Mail om radiatoren',
      'Skriv til min udlejer, at radiatoren er kold',
      'Kære Karen\n\nJeg skriver, fordi radiatoren i stuen ikke virker. Resten af huset er varmt.',
    ],
  },
  {
    id: 'speech',
    ageInDays: 3,
    en: [
      'Ideas for a 60th birthday speech',
      'My father turns 60. How do I begin my speech?',
      'Begin with a memory that only the two of you share.',
    ],
    da: [
      'Idéer til en tale til fars 60-års dag',
      'Min far fylder 60. Hvordan begynder jeg min tale?',
      'Begynd med et minde, som kun I to deler.',
    ],
  },
  {
    id: 'grammar',
    ageInDays: 4,
    en: [
      'Lie or lay?',
      'When do I write lie, and when lay?',
      'You *lay* something down, and then it *lies* there.',
    ],
    da: [
      'Ligge eller lægge?',
      'Hvornår hedder det ligge, og hvornår lægge?',
      'Man *lægger* noget, og så *ligger* det der.',
    ],
  },
  {
    id: 'invitation',
    ageInDays: 45,
    en: [
      'Housewarming invitation',
      'Write a short invitation for Saturday at 3',
      'The boxes are empty and the glasses are full. Come and see our new home!',
    ],
    da: [
      'Invitation til fest i det nye hus',
      'Skriv en kort invitation til lørdag klokken 15',
      'Kasserne er tomme, og glassene er fyldt. Kom og se vores nye hjem!',
    ],
  },
];

/** Seeds chats across the date sections. The second one has been sent as feedback. */
export async function seedSampleChats({database, language}: ScenarioContext): Promise<void> {
  for (const [index, {id, ageInDays, ...texts}] of [...SAMPLE_CHATS.entries()].reverse()) {
    const [title, ...messages] = texts[language];
    const updatedAt = subMinutes(subDays(Date.now(), ageInDays), index * 26).getTime();
    await seedConversation(database, {id, title, language, updatedAt, messages});
  }
  await database.insert(feedbackSubmissions).values({
    id: 'weekend-feedback',
    conversationId: 'weekend',
    comment: '',
    publishConsent: false,
    sentAt: Date.now(),
    state: 'sent',
  });
}

const DIARY_TEXTS = {
  en: {
    title: 'Diary, day',
    firstEntry: 'We took the ferry to Ærø.',
    turn: ['We walked along the coast all day.', 'What do you want to remember from it?'],
  },
  da: {
    title: 'Dagbog, dag',
    firstEntry: 'Vi tog færgen til Ærø.',
    turn: ['Vi gik langs kysten hele dagen.', 'Hvad vil du gerne huske fra turen?'],
  },
};
const DIARY_DAY_COUNT = 100;

/** Seeds one chat for each day. The oldest one is long, and its first half is summarised. */
export async function seedDiaryChats({database, language}: ScenarioContext): Promise<void> {
  const {title, firstEntry, turn} = DIARY_TEXTS[language];
  const longChat = {
    messages: [firstEntry, ...Array<string[]>(100).fill(turn).flat().slice(1)],
    summary: {content: turn.join(' '), messageCount: 100},
  };
  for (let day = 1; day <= DIARY_DAY_COUNT; day++) {
    await seedConversation(database, {
      title: `${title} ${day}`,
      language,
      updatedAt: subDays(Date.now(), DIARY_DAY_COUNT - day).getTime(),
      ...(day === 1 ? longChat : {messages: turn}),
    });
  }
}
