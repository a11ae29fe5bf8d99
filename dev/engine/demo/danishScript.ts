import type {DemoScript} from './demoScript';

const SEA_POEM = `## Havet

Havet ånder tungt mod land
og glatter dagens spor af sand.
Det kommer ind, det går igen,
så trofast som en gammel ven.

En måge står i vestenvind
med morgenlyset på sin kind,
og kutteren går ud fra havn
med nattens tåge om sin stavn.

Ved middagstid er alting blåt,
og selv det største bliver småt.
Et barn står stille med sin spand
og måler hele verdens vand.

Men når november rejser sig,
går bølgerne den korte vej.
De tager klit, de tager sten
og lægger rav ved mine ben.

Så falder mørket over kyst,
og fyret blinker, hvidt og tyst.
Jeg går mod byen, salt og træt.
Bag mig går havets åndedræt.`;

const EVENING_POEM = `## Ved Vesterhavet

Havet har ingen kalender.
Det kender kun månen
og vinden, der vender.

Om morgenen ligger det
blankt som en tallerken,
nogen har glemt at tage ind.

Om eftermiddagen
flytter det rundt på stenene
og fortryder hver eneste gang.

Jeg kom med alle mine spørgsmål.
Det svarede det samme
som sidste år,

og jeg gik hjem gennem marehalmen
med sand i lommerne
og plads i brystet.`;

const MAIL = `Her er et udkast, du kan rette til:

**Emne:** Kan vi finde en ny tid?

Hej Mette

Jeg er desværre blevet forhindret på torsdag. Kan vi i stedet mødes **mandag kl. 10** eller **tirsdag kl. 14**?

Jeg sender mine noter i forvejen, så vi kan gå direkte til sagen. Beklager ulejligheden.

Venlig hilsen
Jonas

Sig til, hvis den skal være *kortere* eller *mere formel*.`;

const SPEECH = `## Kære alle sammen

Jeg har lovet at gøre det kort, og I ved godt, hvordan det plejer at gå.

Nogle mennesker fylder et rum ved at tale højt. Du gør det ved at **lytte**. Du husker, hvad vi fortalte for et halvt år siden, og du ringer altid dagen før, vi selv opdager, at vi har brug for det.

> Det bedste, man kan give et andet menneske, er sin tid.

Den har du givet os rigeligt af. Så rejs jer op, og løft glasset. **Skål!**

*Tip: Sæt en lille historie ind efter andet afsnit. Det er den, gæsterne husker.*`;

const IDEAS = `Her er tre retninger at gå i:

1. **Ud i det fri**
   - Bål og snobrød ved en shelterplads
   - Cykeltur med madpakke og et hemmeligt mål
2. **Hjemme**
   - Sammenskudsgilde, hvor alle tager en livret med
   - Quiz om jer selv
     - gamle billeder
     - hvem sagde hvad?
3. **Noget nyt**
   - En aften på et keramikværksted
   - Vinterbadning med sauna bagefter

Hvilken af dem skal jeg folde ud?`;

const EXPLANATION = `## Kort fortalt

Tag **renters rente** som eksempel: Du får rente af både dine penge og de renter, du allerede har fået.

1. Du sætter 10.000 kr. ind til 5 % om året.
2. Efter ét år har du 10.500 kr.
3. Næste år får du rente af hele beløbet og ender på 11.025 kr.

> Tænk på en snebold: Jo længere den ruller, jo mere samler den op for hver omgang.

Efter cirka *14 år* er beløbet fordoblet.`;

const COMPARISON = `Her er de vigtigste forskelle:

| | Tog | Bil |
| --- | --- | --- |
| **Pris** | Billigst alene | Billigst for flere |
| **Tid** | Kan bruges på arbejde | Fra dør til dør |
| **Bagage** | Det, du kan bære | Næsten alt |

Rejser du alene mellem to større byer, ville jeg vælge **toget**.`;

const CODE = `Denne funktion finder de hyppigste ord i en tekst:

\`\`\`python
from collections import Counter

def find_common_words(text, count=5):
    words = text.lower().split()
    return Counter(words).most_common(count)
\`\`\`

- \`split()\` deler teksten ved mellemrum.
- \`Counter\` tæller, hvor tit hvert ord optræder.`;

const QUOTE = `> Livet forstås baglæns, men må leves forlæns.

Sådan gengives en tanke fra **Søren Kierkegaards** journal fra 1843. Vi ser først sammenhængen bagefter, men er nødt til at vælge nu.`;

const GREETING = 'Hej! Jeg kan skrive, omskrive, finde på idéer og forklare. Hvad arbejder du på?';

export const DANISH_SCRIPT: DemoScript = {
  topics: [
    {pattern: /\b(digt|vers|sang)/i, replies: [SEA_POEM, EVENING_POEM]},
    {pattern: /mail|brev|besked|ansøgning/i, replies: [MAIL]},
    {pattern: /talen?\b/i, replies: [SPEECH]},
    {pattern: /\bid[eé]|brainstorm|forslag/i, replies: [IDEAS]},
    {pattern: /tabel|sammenlign|forskel/i, replies: [COMPARISON]},
    {pattern: /kode|python|funktion/i, replies: [CODE]},
    {pattern: /citat/i, replies: [QUOTE]},
    {pattern: /forklar|hvorfor|hvordan|hvad er/i, replies: [EXPLANATION]},
    {pattern: /^(hej|goddag|godmorgen)\W*$/i, replies: [GREETING]},
    {pattern: /^(mange )?tak\b/i, replies: ['Selv tak! Sig til, hvis der er mere.']},
  ],
  openingReplies: [
    `Det hjælper jeg gerne med. Fortæl mig først tre ting:

- **Hvem** skal læse det?
- **Hvad** skal de vide eller gøre bagefter?
- **Hvilken tone** passer: varm, saglig eller let?

Så laver jeg et første udkast.`,
  ],
  followUpReplies: [
    `God pointe. Jeg ville gå videre sådan her:

1. Skriv det vigtigste i **én sætning**.
2. Giv et konkret eksempel.
3. Slut med det, der skal ske nu.

Skal jeg prøve med et udkast?`,
    'Det kan vi sagtens. Behold begyndelsen, for den slår tonen an, og gør slutningen *mere konkret*. Læs det så højt: Der, hvor du snubler, skal sætningen deles.',
  ],
};
