import type {RewriteAction} from '../../app/domain/conversation';
import type {Language} from '../../app/domain/language';
import {seedConversation} from '../../test/seedData';
import type {Scenario} from './scenario';

const CONVERSATION_ID = 'markdown';

type Exchange = Record<Language, {title: string; message: string; reply: string}>;

const PROSE: Exchange = {
  en: {
    title: 'Rye bread',
    message: 'How do I bake rye bread?',
    reply: `# Rye bread

It takes ~~an hour~~ **two days**, but *very little* work. ***Do not rush it.***

## Method

1. **Soak** the grains overnight
2. Mix the dough with:
   - 500 g of rye flour
   - 2 dl of sourdough
3. Bake at \`180 °C\`

> Wait until the next day before you cut it.

---

See [the full recipe](https://example.com/rye).`,
  },
  da: {
    title: 'Rugbrød',
    message: 'Hvordan bager jeg rugbrød?',
    reply: `# Rugbrød

Det tager ~~en time~~ **to dage**, men *meget lidt* arbejde. ***Giv det tid.***

## Fremgangsmåde

1. **Udblød** kernerne natten over
2. Rør dejen med:
   - 500 g rugmel
   - 2 dl surdej
3. Bag ved \`180 °C\`

> Vent til næste dag, før du skærer i det.

---

Se [hele opskriften](https://example.com/rug).`,
  },
};

const TABLE_AND_CODE: Exchange = {
  en: {
    title: 'The cheapest route',
    message: 'Compare the routes, then sort them in Python.',
    reply: `| Route | Price | Time | Good to know |
|---|--:|--:|---|
| **Ystad** | 99 | 1.5 h | Book early in the summer holidays |
| **Køge** | 250 | 5.5 h | Sails at night |

\`\`\`python
prices = {"Ystad": 99, "Køge": 250}

for route in sorted(prices, key=prices.get):
    print(route)
\`\`\``,
  },
  da: {
    title: 'Den billigste rute',
    message: 'Sammenlign ruterne, og sortér dem i Python.',
    reply: `| Rute | Pris | Tid | Godt at vide |
|---|--:|--:|---|
| **Ystad** | 99 | 1,5 t. | Bestil i god tid i sommerferien |
| **Køge** | 250 | 5,5 t. | Sejler om natten |

\`\`\`python
priser = {"Ystad": 99, "Køge": 250}

for rute in sorted(priser, key=priser.get):
    print(rute)
\`\`\``,
  },
};

const CORRECTION: Exchange = {
  en: {
    title: 'Mail to the landlord',
    message:
      'Hi Jens the radiator dont work. I have leaved the key next door so you can get in. Regards, Mette',
    reply:
      'Hi Jens, the radiator doesn’t work. I have left the key next door, so you can get in.\nRegards, Mette',
  },
  da: {
    title: 'Mail til udlejeren',
    message:
      'Jeg skriver fordi radiatoren i stuen ikke virke. Jeg har ligget nøglen hos naboen så i kan komme ind.',
    reply:
      'Jeg skriver, fordi radiatoren i stuen ikke virker. Jeg har lagt nøglen hos naboen, så I kan komme ind.',
  },
};

const NO_CORRECTION: Exchange = {
  en: {...CORRECTION.en, message: CORRECTION.en.reply},
  da: {...CORRECTION.da, message: CORRECTION.da.reply},
};

function createScenario(
  name: string,
  exchange: Exchange,
  rewriteAction: RewriteAction | null = null,
): Scenario {
  return {
    name,
    routes: [{name: 'Chat', params: {conversationId: CONVERSATION_ID}}],
    prepare({database, language}) {
      const {title, message, reply} = exchange[language];
      const messages = [message, reply].map(content => ({content, rewriteAction}));
      return seedConversation(database, {id: CONVERSATION_ID, title, language, messages});
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario('markdown-prose', PROSE),
  createScenario('markdown-table-and-code', TABLE_AND_CODE),
  createScenario('markdown-rewrite-text', CORRECTION, 'correct'),
  {
    ...createScenario('markdown-rewrite-changes', CORRECTION, 'correct'),
    interact: user => user.press(/^\d/, 'tab'),
  },
  createScenario('markdown-rewrite-no-changes', NO_CORRECTION, 'correct'),
];
