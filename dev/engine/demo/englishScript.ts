import type {DemoScript} from './demoScript';

const SEA_POEM = `## The Sea

The sea comes in without a sound
and smooths the footprints from the ground.
It keeps no list of what it takes,
no record of the shores it makes.

A gull leans hard against the west,
a trawler climbs another crest,
and on the sand a child stands still
with one red bucket left to fill.

But when November finds its voice,
the dunes are given little choice.
The morning after, calm and sweet,
it lays some amber at my feet.

The lighthouse turns, the day is done,
the windows brighten one by one.
I take the long way up the track
and hear the water breathing back.`;

const EVENING_POEM = `## Low Tide

The sea keeps no calendar.
It knows the moon,
and which way the wind has turned.

All afternoon
it rearranges the stones
and changes its mind each time.

I came with my questions.
It gave the same answer
as last year,

and I walked home through the long grass
with sand in my pockets
and room in my chest.`;

const MAIL = `Here is a draft you can adjust:

**Subject:** Could we find a new time?

Hi Mette,

Something has come up on Thursday, I'm afraid. Could we meet on **Monday at 10** or **Tuesday at 2** instead?

I'll send my notes ahead, so we can get straight to it. Sorry for the trouble.

Best wishes,
Jonas

Tell me if you would like it *shorter* or *more formal*.`;

const SPEECH = `## Dear friends

I promised to keep this short, and you all know how that usually goes.

Some people fill a room by talking. You do it by **listening**. You remember what we told you six months ago, and you always call the day before we realise we need it.

> The best thing you can give another person is your time.

You have given us plenty. So please stand and raise your glass. **Cheers!**

*Tip: add one small story after the second paragraph. That is what the guests will remember.*`;

const IDEAS = `Here are three directions to try:

1. **Outdoors**
   - A campfire supper in the woods
   - A bike ride with a secret destination
2. **At home**
   - A potluck of childhood favourites
   - A quiz about yourselves
     - old photos
     - who said what?
3. **Something new**
   - An evening at a pottery studio
   - A winter swim, with a sauna afterwards

Which one should I develop?`;

const EXPLANATION = `## In short

Take **compound interest** as an example: you earn interest on your money, and on the interest you have already earned.

1. You deposit 10,000 at 5% a year.
2. After one year you have 10,500.
3. The next year the whole amount earns interest, and you reach 11,025.

> Think of a snowball: the longer it rolls, the more it picks up with each turn.

After about *14 years* the amount has doubled.`;

const COMPARISON = `These are the main differences:

| | Train | Car |
| --- | --- | --- |
| **Cost** | Cheapest alone | Cheapest for a group |
| **Time** | Free for work | Door to door |
| **Luggage** | What you can carry | Almost anything |

Travelling alone between two cities, I would take the **train**.`;

const CODE = `This function checks whether a sentence reads the same backwards:

\`\`\`python
def is_palindrome(text):
    letters = [c for c in text.lower() if c.isalpha()]
    return letters == letters[::-1]
\`\`\`

- \`isalpha()\` leaves out spaces and punctuation.
- \`[::-1]\` reverses the list.`;

const QUOTE = `> Life can only be understood backwards, but it must be lived forwards.

The thought comes from **Søren Kierkegaard's** journal of 1843. We see the pattern only afterwards, yet we have to choose now.`;

const GREETING = 'Hello! I can write, rewrite, brainstorm and explain. What are you working on?';

export const ENGLISH_SCRIPT: DemoScript = {
  topics: [
    {pattern: /\b(poem|verse|song)/i, replies: [SEA_POEM, EVENING_POEM]},
    {pattern: /mail|letter|message|application/i, replies: [MAIL]},
    {pattern: /speech|toast/i, replies: [SPEECH]},
    {pattern: /\bideas?\b|brainstorm|suggest/i, replies: [IDEAS]},
    {pattern: /\btable|compare|difference/i, replies: [COMPARISON]},
    {pattern: /\bcode|python|function/i, replies: [CODE]},
    {pattern: /\bquot/i, replies: [QUOTE]},
    {pattern: /\b(explain|why|how|what is)\b/i, replies: [EXPLANATION]},
    {pattern: /^(hi|hello|hey)\W*$/i, replies: [GREETING]},
    {pattern: /^thank/i, replies: ["You're welcome! Tell me if there is anything else."]},
  ],
  openingReplies: [
    `I'd be glad to help. Tell me three things first:

- **Who** will read it?
- **What** should they know or do afterwards?
- **Which tone** fits: warm, factual or light?

Then I'll write a first draft.`,
  ],
  followUpReplies: [
    `Good point. I would go on like this:

1. Put the main thing in **one sentence**.
2. Give a concrete example.
3. End with what should happen next.

Shall I try a draft?`,
    'We can do that. Keep the opening, because it sets the tone, and make the ending *more concrete*. Then read it aloud: wherever you stumble, split the sentence.',
  ],
};
