import { foldText } from '@/utils/fold-text';

export type ColumnRole = 'title' | 'presenter' | 'duration' | 'time' | 'other';

const COLUMN_NAMES: readonly (readonly [ColumnRole, RegExp])[] = [
  [
    'title',
    /^(?:(?:agenda |discussion )?(?:item|topic)s?|agenda|title|subject|what|session|activity|description|temas?|asunto|punto|titulo|actividad|sujets?|points?|theme|objet|titre|argomento|titolo|oggetto)$/,
  ],
  [
    'presenter',
    /^(?:presenters?|presented by|speakers?|owner|lead|led by|who|facilitator|responsible|name|ponente|responsable|presenta(?:dor)?|quien|intervenant|animateur|qui|relatore|responsabile|referente|chi)$/,
  ],
  [
    'duration',
    /^(?:duration|length|timebox|time (?:allotted|allocated)|mins?|minut(?:es|os|i)|duracion|tiempo|duree|temps|durata|tempo)$/,
  ],
  [
    'time',
    /^(?:(?:start |end )?time|timing|when|start|end|from|to|hora(?:rio)?|inicio|fin|heure|horaire|debut|ora(?:rio)?|inizio|fine)$/,
  ],
];
const UNIT_SUFFIX = / ?\([a-z.]{1,10}\)$|[:.]$/;

/** Returns the role of each column if `cells` is a header row, otherwise null. */
export function parseHeaderRow(cells: readonly string[]): ColumnRole[] | null {
  const roles = cells.map(getColumnRole);
  const knownRoleCount = roles.filter((role) => role !== 'other').length;
  const hasNumberColumn = /^(?:#|no?\.?|n[°º])$/i.test(cells[0] ?? '');
  const isHeader = knownRoleCount > 1 || (roles.includes('title') && hasNumberColumn);
  return isHeader && !cells.some((cell) => /\d/.test(cell)) ? roles : null;
}

function getColumnRole(cell: string): ColumnRole {
  const name = foldText(cell).replace(UNIT_SUFFIX, '');
  return COLUMN_NAMES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other';
}
