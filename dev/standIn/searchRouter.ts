import {type Response, Router} from 'express';
import {z} from 'zod';
import {SEARCH_PATH, STAND_IN_SEARCH_KEY} from './addresses';

const querySchema = z.object({
  q: z
    .string()
    .min(1)
    .max(400)
    .refine(query => query.split(/\s+/).length <= 50),
  count: z.coerce.number().int().min(1).max(20).default(20),
  search_lang: z.enum(['en', 'da']).default('en'),
});

// The provider's descriptions can hold tags and entities.
const RESULTS = {
  en: [
    {
      title: 'Ferries to Bornholm: routes &amp; timetables',
      url: 'https://ferries.example/bornholm',
      description: 'The fast ferry from <strong>Ystad</strong> reaches Rønne in 80 minutes.',
    },
    {
      title: 'Getting to Bornholm without a car',
      url: 'https://travel.example/denmark/bornholm',
      description: 'From Copenhagen it&#x27;s about three hours by bus or train and ferry.',
    },
    {
      title: 'The night ferry from Køge',
      url: 'https://islands.example/night-ferry',
      description: 'It leaves after midnight and arrives early in the morning.',
    },
    {title: 'Bornholm Airport', url: 'https://airport.example/'},
  ],
  da: [
    {
      title: 'Færger til Bornholm: ruter &amp; sejlplaner',
      url: 'https://faerger.example/bornholm',
      description: 'Hurtigfærgen fra <strong>Ystad</strong> er i Rønne på 80 minutter.',
    },
    {
      title: 'Til Bornholm uden bil',
      url: 'https://rejser.example/danmark/bornholm',
      description: 'Fra K&oslash;benhavn tager det cirka tre timer med bus eller tog og færge.',
    },
    {
      title: 'Natfærgen fra Køge',
      url: 'https://oeer.example/natfaergen',
      description: 'Den sejler efter midnat og er fremme tidligt om morgenen.',
    },
    {title: 'Bornholms Lufthavn', url: 'https://lufthavn.example/'},
  ],
};

function sendError(response: Response, code: string): void {
  response.status(422).json({type: 'ErrorResponse', error: {status: 422, code}});
}

/** The Brave Search protocol. Every query gets the same results. */
export function createSearchRouter(): Router {
  return Router().get(SEARCH_PATH, (request, response) => {
    const {data: query} = querySchema.safeParse(request.query);
    if (request.get('X-Subscription-Token') !== STAND_IN_SEARCH_KEY) {
      sendError(response, 'SUBSCRIPTION_TOKEN_INVALID');
    } else if (!query || request.get('Cache-Control') !== 'no-cache') {
      sendError(response, 'VALIDATION');
    } else {
      response.json({
        type: 'search',
        query: {original: query.q},
        web: {type: 'search', results: RESULTS[query.search_lang].slice(0, query.count)},
      });
    }
  });
}
