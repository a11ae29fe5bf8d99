import type {Language} from '../../app/domain/language';
import type {AppRoute} from '../../test/navigationState';
import {type ConversationSeed, seedConversation} from '../../test/seedData';
import type {Scenario, ScenarioContext} from './scenario';
import type {ScenarioUser} from './scenarioUser';

export const CHAT_PARAMS = {conversationId: 'trip'};
export const CHAT_ROUTE: AppRoute = {name: 'Chat', params: CHAT_PARAMS};
const SUMMARISED_COUNT = 10;

/** With these settings the whole sample chat takes about 90% of the limit, in both languages. */
export const ALMOST_FULL_SETTINGS = {contextSize: 1024, maxNewTokens: 320};

export const TRIP: Record<Language, {title: string; summary: string; messages: string[]}> = {
  en: {
    title: 'A weekend on Bornholm',
    summary:
      'Two adults and two children, 6 and 9, arrive by ferry on Friday and stay in Gudhjem. They have bicycles, no car, and a budget of 4,000 kr.',
    messages: [
      'We are two adults and two children, 6 and 9. Help us plan a weekend on Bornholm.',
      'Gladly! The island suits children well, because the distances are short and there is always a beach nearby. When do you arrive, and where are you staying?',
      'We arrive by ferry on Friday and stay in Gudhjem.',
      'Gudhjem is a good base. Take the bus from the harbour in Rønne, which takes about 40 minutes, and spend the first evening on the steep lanes and an ice cream by the water. The shops close early, so buy what you need for breakfast before you leave the centre of Rønne.',
      'We have bicycles, but no car.',
      'That works well. There are more than 200 km of cycle routes, and many follow the old railway lines. Plan on 15 to 20 km a day with children, and take the bus when the hills get too steep.',
      'Our budget is 4,000 kr. Is that enough?',
      'Yes, if the ferry and the beds are paid for:\n\n- Food and snacks: 2,000 kr.\n- Tickets: 900 kr.\n- Buses: 500 kr.\n\nThat leaves 600 kr. for surprises.',
      'What can we do on Saturday morning?',
      'Take the little boat to **Helligdomsklipperne** and walk back along the coast. The path passes caves and small beaches, so bring sturdy shoes and a packed lunch.',
      'What about Saturday afternoon?',
      'Cycle north to **Hammershus**. The ruin is free to visit, and the path along the cliffs takes about an hour.\n\nBring a jacket, since it is often windy up there.',
      'And what do we do on Sunday if it rains?',
      'Three good places indoors:\n\n- **Bornholm Art Museum**, near Gudhjem\n- **NaturBornholm**, good for children\n- A long lunch at a smokehouse',
    ],
  },
  da: {
    title: 'En weekend på Bornholm',
    summary:
      'To voksne og to børn på 6 og 9 år kommer med færgen fredag og bor i Gudhjem. De har cykler, ingen bil og et budget på 4.000 kr.',
    messages: [
      'Vi er to voksne og to børn på 6 og 9 år. Hjælp os med at planlægge en weekend på Bornholm.',
      'Gerne! Øen passer godt til børn, for afstandene er korte, og der er altid en strand i nærheden. Hvornår kommer I, og hvor skal I bo?',
      'Vi kommer med færgen fredag og bor i Gudhjem.',
      'Gudhjem er et godt udgangspunkt. Tag bussen fra havnen i Rønne, som tager cirka 40 minutter, og brug den første aften på de stejle gader og en is nede ved vandet. Butikkerne lukker tidligt, så køb ind til morgenmaden, inden I forlader Rønne, og husk håndklæder.',
      'Vi har cykler, men ingen bil.',
      'Det går fint. Der er over 200 km cykelruter, og mange af dem følger de gamle jernbaner. Regn med 15 til 20 km om dagen med børn, og tag bussen, når bakkerne bliver for stejle.',
      'Vores budget er 4.000 kr. Er det nok?',
      'Ja, hvis færgen og overnatningen er betalt:\n\n- Mad og snacks: 2.000 kr.\n- Billetter: 900 kr.\n- Busser: 500 kr.\n\nSå er der 600 kr. tilbage til det uventede.',
      'Hvad kan vi lave lørdag formiddag?',
      'Tag den lille båd til **Helligdomsklipperne**, og gå tilbage langs kysten. Stien går forbi grotter og små strande, så husk gode sko og en madpakke.',
      'Hvad med lørdag eftermiddag?',
      'Kør nordpå til **Hammershus**. Det er gratis at besøge ruinen, og stien langs klipperne tager cirka en time.\n\nTag en jakke med, for det blæser tit deroppe.',
      'Og hvad gør vi søndag, hvis det regner?',
      'Tre gode steder indendørs:\n\n- **Bornholms Kunstmuseum** ved Gudhjem\n- **NaturBornholm**, som er godt for børn\n- En lang frokost på et røgeri',
    ],
  },
};

/** Opens the chat, with a model that loads at once unless the scenario delays it. */
export function createChatScenario(scenario: Scenario): Scenario {
  return {
    routes: [CHAT_ROUTE],
    ...scenario,
    prepare(context) {
      return scenario.prepare?.(context);
    },
  };
}

export function seedTrip(
  {database, language}: ScenarioContext,
  fields: Partial<ConversationSeed> = {},
): Promise<string> {
  const {title, messages} = TRIP[language];
  const id = CHAT_PARAMS.conversationId;
  return seedConversation(database, {id, title, language, messages, ...fields});
}

/** Seeds only the last question and its reply. */
export function seedShortTrip(context: ScenarioContext): Promise<string> {
  return seedTrip(context, {messages: TRIP[context.language].messages.slice(-2)});
}

export function seedSummarisedTrip(
  context: ScenarioContext,
  content: string = TRIP[context.language].summary,
): Promise<string> {
  return seedTrip(context, {summary: {content, messageCount: SUMMARISED_COUNT}});
}

export async function sendText(user: ScenarioUser, text: string): Promise<void> {
  await user.enterText(user.t('chat.composer.label'), text);
  await user.press(user.t('chat.composer.send'));
}

export function sendQuestion(user: ScenarioUser, {language}: ScenarioContext): Promise<void> {
  const questions = {en: 'When does the first ferry leave?', da: 'Hvornår går den første færge?'};
  return sendText(user, questions[language]);
}
