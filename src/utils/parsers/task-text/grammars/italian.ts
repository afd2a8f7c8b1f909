import { casual } from 'chrono-node/it';

import type { Grammar } from '@/utils/parsers/task-text/grammar';

export const ITALIAN: Grammar = {
  language: 'it',
  dateParser: casual,
  taskLabel: /^(?:azione|attivita|compito|da fare) ?(?::|[-–—] )/,
  firstPerson: /^(?:io |(?=devo |mi occupo di ))/,
  auxiliary:
    /^(?:dev[eo]|devono|dovra|dovranno|dovrebbe|[sm]i (?:occup|incaric)(?:[ao]|h?era) di|(?:si impegna|provvede(?:ra)?) ad?) +/,
  action: /^\p{L}+(?:[aeir]re|[aei]r(?:[scmtv]i|l[aeio]|gli|ne)?)\b/u,
  nonAction: /^(?:non|mai|essere|avere|mancare|potere|arrivare (?:tardi|in ritardo))\b/,
  remark:
    /^(?:grazie|complimenti|congratulazioni|benvenut[ao])\b|\b(?:secondo|(?:propost|presentat)[ao] da) @|@\S+(?: \S+)? (?:ha detto|dice|pensa|ritiene|ha spiegato|e arrivat[ao])\b/,
  pronominalVerbRules: [[/^si occup(?:a|erà)(?= d)/, 'occuparsi']],
  futureTense: {
    languageEvidence: /rà(?: |$)/,
    infinitiveRules: [
      [/^sarà$/, 'essere'],
      [/^(ri)?([fd])arà$/, '$1$2are'],
      [/^andrà$/, 'andare'],
      [/(ved|^av|^pot)rà$/, '$1ere'],
      [/terrà$/, 'tenere'],
      [/(por|dur)rà$/, '$1re'],
      [/irà$/, 'ire'],
      [/([cg])herà$/, '$1are'],
      // -are and -ere verbs share the ending -erà, so only known stems are converted.
      [
        /(scriv|chied|mett|prend|legg|rispond|chiud|raccogli|scegli|discut|vend|corregg|redig)erà$/,
        '$1ere',
      ],
      [
        /(izz|invi|prenot|prepar|chiam|mand|contatt|controll|compr|ordin|aggiorn|port|conferm|stamp|present|firm|parl|acquist|rinnov|invit|sistem|consegn)erà$/,
        '$1are',
      ],
      [/erà$/, '$&'],
    ],
  },
  deadlineMarker:
    /\b(?:(?:entro(?: e non oltre)?|prima d(?:i|el|ella)|per|non oltre|al piu tardi|scadenza):? +|prima dell')/g,
  danglingWord:
    /^(?:il|lo|la|i|gli|le|un[ao]?|a|al|alla|di|del|della|da|dal|dalla|in|con|su|per|tra|fra|dopo|entro|fino|e|o|sono|sara|ogni|questo|questa|non)$/,
  subordinator: /\b(?:che|se|chi|quando|dove|perche)\b/,
  nonDeadline: /^(?:per|di|da|dal)\b|\b(?:scors[oa]|fa)\b/,
  dateRewrites: [
    [/ (?:al piu tardi|per favore)$/, ''],
    [/^(?:il (?!mese|prossimo mese)|l'(?=\d))/, ''],
    [/^(?=(?:prossima settimana|settimana prossima)$)/, 'la '],
    [/(di|sabato|domenica) prossim[oa]$/, '$1'],
  ],
  endOfWeek: /^(?:questa settimana|(?:la )?fine della settimana)$/,
  endOfMonth: /^(?:questo mese|(?:la |a )?fine (?:del |di )?(?:mese|(\w+)))$/,
  dayOfMonth: /^(?:(?:(?:lune|marte|mercole|giove|vener)di|sabato|domenica) )?(\d\d?)$/,
};
