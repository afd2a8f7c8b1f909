import { casual } from 'chrono-node/fr';

import type { Grammar } from '@/utils/parsers/task-text/grammar';

export const FRENCH: Grammar = {
  language: 'fr',
  dateParser: casual,
  taskLabel: /^(?:action|tache|a faire) ?(?::|[-–—] )/,
  firstPerson: /^je /,
  auxiliary:
    /^(?:(?:doi[ts]|doivent|devra|devrait|devront|va|vais|vont|s'engage a) +|(?:[sm]e charge(?:ra)?|[sm]'occupe(?:ra)?|est chargee?|accepte|merci) d(?:e +|'))/,
  action: /^(?:(?:se|les?|la|lui|leur|nous|en|y) |[sl]')*\p{L}+(?:er|ir|re)\b/u,
  nonAction: /^(?:ne|pas|etre|avoir|manquer|pouvoir|arriver en retard)\b/,
  remark:
    /^(?:(?:un )?(?:grand )?merci|bravo|felicitations|bienvenue)\b|\b(?:selon|d'apres|(?:propose|presente)e? par) @|@\S+(?: \S+)? (?:a dit|dit|pense|estime|a explique|explique que|est arrivee?)\b/,
  pronominalVerbRules: [[/^(s['’]occupe|se charge)(?:ra)?(?= d)/, '$1r']],
  futureTense: {
    languageEvidence:
      /(?:^| )(?:(?:les|des|du|une|aux?|avant|pour|demain|et|dans|\w+(?:credi|[^r]di))\b|d['’]ici)/,
    infinitiveRules: [
      [/^sera$/, 'être'],
      [/^(re)?fera$/, '$1faire'],
      [/^(r)?enverra$/, '$1envoyer'],
      [/^(re|pré)?verra$/, '$1voir'],
      [/^ira$/, 'aller'],
      [/([tv])iendra$/, '$1enir'],
      [/(ppel|nouvel)lera$/, '$1er'],
      [/(ach|l|m)è([tvn])era$/, '$1e$2er'],
      [/([aou])iera$/, '$1yer'],
      [/(crir|uir|^(?:re)?[ld]ir|[nr]dr|ttr|suivr|clur)a$/, '$1e'],
      [/(?:è\p{L}+|jett|cueill)era$/u, '$&'],
      [/([ei]r)a$/, '$1'],
    ],
  },
  deadlineMarker:
    /\b(?:d'ici(?: a)?|avant|pour|au plus tard|echeance|date limite|delai)(?: ?:)? +/g,
  danglingWord:
    /^(?:le|la|les|une?|a|aux?|de|du|des|en|avec|par|pour|sur|depuis|apres|avant|entre|jusqu'(?:a|au)|et|ou|est|sont|sera|chaque|ce|cette|pas)$/,
  subordinator: /\b(?:que?|qui|si|quand|pourquoi)\b/,
  nonDeadline: /^(?:pour|pendant|de|il y a)\b|\b(?:derniere?|passee?)\b/,
  dateRewrites: [
    [/ (?:au plus tard|svp|stp)$/, ''],
    [/^le (?!mois)/, ''],
    [/^apres[ -]demain$/, 'dans 2 jours'],
    [/^ce soir$/, "aujourd'hui"],
    [/^(?:d'ici|sous) (?=\S+ (?:jours?|semaines?|mois)$)/, 'dans '],
    [/(di|dimanche) prochain$/, '$1'],
  ],
  endOfWeek: /^(?:cette semaine|(?:la |en )?fin de (?:la )?semaine)$/,
  endOfMonth: /^(?:ce mois-ci|(?:la |a la |en )?fin (?:d[eu] |d')?(?:mois|(\w+)))$/,
  dayOfMonth: /^(?:(?:(?:lun|mar|mercre|jeu|vendre|same)di|dimanche) )?(\d\d?)(?:er)?$/,
};
