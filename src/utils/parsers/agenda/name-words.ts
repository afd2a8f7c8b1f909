// Each entry is in the form that foldText returns.

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const HONORIFICS = createWordSet(`
  mr mrs ms miss mx dr prof rev revd fr pastor father cllr councillor councilor mayor sir sr sra
  srta dra don dona mme mlle sig dott ing avv
`);

export const NAME_PARTICLES = createWordSet(`
  al bin da de degli del della den der di do dos du el la las le los ten ter van von
`);

/** Words that name a presenter without a personal name. */
export const ROLES = createWordSet(`
  all everyone chair chairman chairwoman chairperson president secretary treasurer clerk principal
  headteacher head pastor vicar moderator ceo cfo coo cto todos presidente presidenta secretario
  secretaria tesorero tesorera tous secretaire tresorier tresoriere tutti segretario segretaria
  tesoriere
`);

/** Common given names, except those that are also months, places or frequent words. */
export const GIVEN_NAMES = createWordSet(`
  aaron abdul ada adam ahmed aisha alan alberto alejandro alessandro alex ali alice alicia amanda
  amara amina amir amy ana andrea andres andrew andy angela anil anita ann anna anne anthony
  antoine antonio arjun ava barbara ben beth bo bob brian bruno camille carla carlos carmen carol
  caroline catherine charles chen chiara chloe chris christine claire clara claudia dan dana
  daniel dave david davide deepak diana diego dmitri ed elena elizabeth ella emily emma eric erin
  eva fatima federico fernando fiona francesca francesco francisco francois gabriel gary george
  giovanni giulia giuseppe greg hannah hans harry hassan helen helene henry hiroshi hugo ian
  ibrahim ines isabel isabelle ivan jack jacques james jamie jan jane janet jason javier jean jeff
  jen jennifer jenny jess jessica jim jo joe john jon jorge jose joseph josh juan julia julie
  julien karen kate katie ken kenji kevin kim kofi kwame lars laura laurent lea lee leila leo li
  liam linda lisa liz lorenzo louis luc luca lucas lucia lucy luis luke manuel marc marco marcus
  margaret maria marie mario mark marta martin mary matt matteo matthew maya megan mei mia michael
  michel michelle miguel mike mohammed muhammad nadia nancy natalie nathalie neil ngozi nick
  nicolas nicole nina noah nora olena olga oliver olivia olivier omar pablo paola paolo pat
  patricia patrick paul paula pedro pete peter phil philippe pierre pilar priya rachel rahul raj
  ravi rebecca richard rob robert roberto rosa ruth ryan sam samir samuel sandra sanjay sara sarah
  scott sean sergio silvia simon sophie stefano stephen steve sue susan sylvie teresa thomas tim
  tina tom tony valentina victor wei william yuki yusuf zoe
`);

/** Words that are capitalized in titles and are not parts of names. */
export const TOPIC_WORDS = createWordSet(`
  a account action agenda analysis annual any appendix approval approved area attached attachment
  audit bank board break budget building business campaign cancelled carried center centre church
  city closed cloud club committee confidential continued contract corp cost council county
  customer data deadline decision deep deferred demo department design done draft east engineering
  estimate event fair feedback final finance first follow-up for fund goal group hall high hiring
  idea if important in inc info information internal issue item kickoff launch learned legal
  lesson library list low ltd lunch management marketing meeting members metric minute monthly
  motion needed new next none north note of office old on ongoing online only open option optional
  overview paper part payment pending phase plan planning policy postponed pricing priority
  private product program programme progress project proposal public quarterly quote reading recap
  remote renewal repair report request required result review revised risk road roadmap room
  safety sales schedule scheme
  san school second security service site south staff status step strategy
  street summary support survey team the third timeline to training update urgent verbal vote week
  weekly west work workshop year january february march april june july august september october
  november december monday tuesday wednesday thursday friday saturday sunday spring summer autumn
  fall winter europe asia africa america canada china france germany india italy japan mexico
  spain london paris madrid rome berlin lake acta anexo borrador informe opcional pendiente
  presupuesto propuesta resumen urgente annexe bilan brouillon facultatif projet rapport suite
  suivi aggiornamento allegato bilancio bozza delibera progetto proposta voto
`);
