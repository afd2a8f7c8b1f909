import { casual } from 'chrono-node/es';

import type { Grammar } from '@/utils/parsers/task-text/grammar';

export const SPANISH: Grammar = {
  language: 'es',
  dateParser: casual,
  taskLabel: /^(?:accion|tarea|pendiente|por hacer) ?(?::|[-–—] )/,
  firstPerson: /^(?:yo |(?=voy a |tengo que |debo |me encargo de ))/,
  auxiliary:
    /^(?:deb(?:e|o|en|eran?|eria)|(?:tienen?|tengo|tendran?) que|(?:van?|voy) a|[sm]e (?:encarg|ocup)(?:o|an?|aran?) de|se compromete a|queda en|ha de) +/,
  action: /^\p{L}*[aei]r(?:[smt]e|nos|l[aeo]s?){0,2}\b/u,
  nonAction: /^(?:no|nunca|ser|estar|haber|faltar|poder|llegar tarde|cumplir \d+)\b/,
  remark:
    /^(?:(?:muchas )?gracias|enhorabuena|felicidades|bienvenid[ao])\b|\b(?:segun|(?:propuest|presentad)[ao] por) @|@\S+(?: \S+)? (?:dijo|dice|cree|opina|llego|explico|comento)\b/,
  pronominalVerbRules: [
    [/^se (encarg|ocup)(?:a|ará)n?(?= del? )/, '$1arse'],
    [/^(l[aeo]s?|nos) (?!har|dir|ser|estar)(\p{Ll}+[aei]r)á(?= )/u, '$2$1'],
  ],
  futureTense: {
    languageEvidence: /rán?(?: |$)/,
    infinitiveRules: [
      [/^(re|des)?harán?$/, '$1hacer'],
      [/^dirán?$/, 'decir'],
      [/(pon|ten)drán?$/, '$1er'],
      [/(ven|sal)drán?$/, '$1ir'],
      [/^(pod|hab|sab)rán?$/, '$1er'],
      [/([aei]r)án?$/, '$1'],
    ],
  },
  deadlineMarker:
    /\b(?:(?:para )?antes del?|para|a mas tardar|como (?:muy tarde|maximo)|fecha limite|plazo|vence):? +/g,
  danglingWord:
    /^(?:el|la|los|las|una?|al?|del?|en|con|por|para|hasta|desde|sobre|entre|y|o|es|son|sera|cada|este|esta|pasado|proximo|que|no)$/,
  subordinator: /\b(?:que(?! viene)|si|quien|cuando|donde|porque)\b/,
  nonDeadline: /^(?:por|durante|de|para|la manana)\b|\bpasad[oa]\b/,
  dateRewrites: [
    [/ (?:a mas tardar|como muy tarde|por favor|por la (?:manana|tarde|noche))$/, ''],
    [/^el (?:dia )?/, ''],
    [/^esta (?:manana|tarde|noche)$/, 'hoy'],
    [/^pasado manana$/, 'en 2 dias'],
    [/^(?:la )?(?:proxima semana|semana (?:que viene|proxima))$/, 'en 1 semana'],
    [/^(?:proximo mes|mes (?:que viene|proximo))$/, 'en 1 mes'],
    [/^proximo | (?:que viene|proximo)$/, ''],
  ],
  endOfWeek: /^(?:esta semana|(?:a )?final(?:es)? de (?:la |esta )?semana)$/,
  endOfMonth: /^(?:este mes|(?:a )?fin(?:al|ales|es)? del? (?:(?:este )?mes|(\w+)))$/,
  dayOfMonth: /^(?:(?:lunes|martes|miercoles|jueves|viernes|sabado|domingo) )?(\d\d?)$/,
};
