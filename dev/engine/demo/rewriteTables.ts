import type {RewriteAction} from '../../../app/domain/conversation';
import type {Language} from '../../../app/domain/language';

type Replacement = [phrase: string, replacement: string];

/** Parses "phrase=replacement" pairs that are separated by semicolons. */
function parsePairs(text: string): Replacement[] {
  return text.split(';').map(pair => {
    const [phrase = '', replacement = ''] = pair.trim().split('=');
    return [phrase, replacement];
  });
}

const DANISH_TO_ENGLISH = parsePairs(`
  jeg skriver=I am writing; ikke virker=does not work; I kan=you can; komme ind=get in;
  venlig hilsen=kind regards; i morgen=tomorrow; i dag=today; tak for=thank you for; hej=hi;
  tak=thanks; jeg=I; du=you; vi=we; han=he; hun=she; de=they; det=it; mig=me; dig=you; min=my;
  din=your; er=is; var=was; har=have; kan=can; vil=will; skal=must; ikke=not; og=and; men=but;
  eller=or; fordi=because; hvis=if; når=when; så=so; en=a; et=a; i=in; på=on; til=to; med=with;
  hos=with; fra=from; om=about; meget=very; god=good; syg=ill; kommer=come; mødes=meet;
  mødet=the meeting; hjælpen=the help; besked=message; lagt=left; nøglen=the key;
  naboen=the neighbour; stuen=the living room; radiatoren=the radiator; havet=the sea;
  mandag=Monday; tirsdag=Tuesday; onsdag=Wednesday; torsdag=Thursday; fredag=Friday`);

export const REPLACEMENTS: Record<Language, Record<RewriteAction, Replacement[]>> = {
  da: {
    correct: parsePairs(`
      ikke virke=ikke virker; har ligget nøglen=har lagt nøglen; i kan=I kan; kan i=kan I;
      idag=i dag; imorgen=i morgen; igår=i går; iorden=i orden; tilgengæld=til gengæld;
      ihvertfald=i hvert fald; desvære=desværre; intereseret=interesseret; nogen gange=nogle gange;
      selvfølig=selvfølgelig; jeg høre=jeg hører; jeg køre=jeg kører; sommer hus=sommerhus`),
    shorten: parsePairs(`
      på grund af at=fordi; på nuværende tidspunkt=nu; i forbindelse med=ved;
      jeg har lagt nøglen=nøglen er; i stedet=;
      bare=; lige=; faktisk=; egentlig=; virkelig=; jo=; altså=; desværre=`),
    formalise: parsePairs(`
      hej=kære; jeg skriver=jeg henvender mig; kan du=vil du venligst; kan i=vil I venligst;
      snakke=tale; få=modtage; fik=modtog; virker=fungerer; også=desuden; tit=ofte; fedt=glædeligt;
      komme ind=få adgang; vh=med venlig hilsen; bare=blot; rigtig=særdeles; lige=`),
    simplify: parsePairs(`
      vedrørende=om; såfremt=hvis; anvende=bruge; modtage=få; fremsende=sende; anmode=bede;
      endvidere=også; imidlertid=dog; på nuværende tidspunkt=nu; i forbindelse med=ved;
      jeg har lagt nøglen=nøglen er; radiatoren=varmen; i forvejen=først; venligst=`),
    translate: DANISH_TO_ENGLISH,
  },
  en: {
    correct: parsePairs(`
      i=I; im=I'm; dont=don't; cant=can't; doesnt=doesn't; didnt=didn't; teh=the; alot=a lot;
      recieve=receive; recieved=received; definately=definitely; seperate=separate; wich=which;
      becuase=because; tommorow=tomorrow; untill=until; adress=address; should of=should have`),
    shorten: parsePairs(`
      due to the fact that=because; in order to=to; at this point in time=now;
      i am writing because=; just=; really=; actually=; basically=; very=; quite=`),
    formalise: parsePairs(`
      hi=dear; hey=dear; thanks=thank you; can you=could you please; i want=I would like;
      get=receive; got=received; need=require; don't=do not; can't=cannot; i'm=I am; i'll=I will;
      it's=it is; sorry=I apologise; cheers=kind regards; just=`),
    simplify: parsePairs(`
      regarding=about; utilise=use; purchase=buy; require=need; commence=start; assist=help;
      approximately=about; sufficient=enough; additional=more; prior to=before; in order to=to`),
    translate: DANISH_TO_ENGLISH.map(([danish, english]) => [english, danish]),
  },
};
