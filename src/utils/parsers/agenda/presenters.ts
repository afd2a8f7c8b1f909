import { foldText } from '@/utils/fold-text';

import { hasKnownPerson, isPersonList } from './person-names';
import type { ParsedAgendaItem } from './types';

const PRESENTER_LABEL =
  /^(?:(?:presenters?|speakers?|owner|lead|facilitator|ponente|responsable|presenta|intervenante?|relat(?:ore|rice)|referente) ?:|(?:presented|led) by|présenté par|presentado por|a cargo de|a cura di) (.{1,80})$/i;
// In each pattern, the text before the match is the title and group 1 may be a presenter.
const PRESENTER_SUFFIXES = [
  /(?: [-–—])? [([]([^()[\]]{1,80})[)\]]\.?$/,
  /(?: (?:--?|[–—|·/]) |[–—] ?|\.{3,80} ?)((?:(?! [-–—|·/] )[^–—]){1,80})$/,
  /,? (@[\p{L}\p{N}._-]{2,40})$/u,
  /,? ((?:(?:presented|led) by|présenté par|presentado por|a cargo de|a cura di) .{1,80})$/i,
];

interface PresenterCandidate {
  readonly title: string;
  readonly presenter: string;
  /** False when only capitalization suggests a name, as it also does in "Venue - Lake Tahoe". */
  readonly isCertain: boolean;
  /** The element of `PRESENTER_SUFFIXES` that matched. */
  readonly pattern: RegExp;
}

/** Returns the name in text such as "Presenter: Ada", or null when there is no such label. */
export function parsePresenterLabel(text: string): string | null {
  return PRESENTER_LABEL.exec(text)?.[1] ?? null;
}

/** Moves presenters out of the titles. An unknown name needs evidence from the other items. */
export function extractPresenters(
  items: readonly ParsedAgendaItem[],
  participantNames: readonly string[],
): ParsedAgendaItem[] {
  const participantGivenNames = new Set(participantNames.map(foldFirstWord));
  const candidates = items.map((item) => (item.presenter ? null : findCandidate(item.title)));
  const foundCandidates = candidates.filter((candidate) => candidate !== null);
  const certainPatterns = new Set(
    foundCandidates.filter(({ isCertain }) => isCertain).map(({ pattern }) => pattern),
  );
  const isPresenterUsual = foundCandidates.length > 1 && foundCandidates.length * 2 >= items.length;
  const fullNameCount = foundCandidates.filter(isFullName).length;
  return items.map((item, index) => {
    const candidate = candidates[index];
    if (!candidate) return item;
    const hasEvidence =
      isPresenterUsual &&
      (certainPatterns.has(candidate.pattern) || (isFullName(candidate) && fullNameCount > 1));
    const isParticipant = participantGivenNames.has(foldFirstWord(candidate.presenter));
    if (!candidate.isCertain && !isParticipant && !hasEvidence) return item;
    return { ...item, title: candidate.title, presenter: candidate.presenter };
  });
}

function foldFirstWord(name: string): string | undefined {
  return foldText(name).split(' ')[0];
}

function isFullName({ presenter }: PresenterCandidate): boolean {
  return presenter.includes(' ');
}

function findCandidate(text: string): PresenterCandidate | null {
  for (const pattern of PRESENTER_SUFFIXES) {
    const match = pattern.exec(text);
    const suffix = match?.[1]?.trim();
    if (!match || !suffix || match.index === 0) continue;
    const title = text.slice(0, match.index).trim();
    const explicitName = parsePresenterLabel(suffix) ?? /^@(\S+)$/.exec(suffix)?.[1];
    if (explicitName !== undefined)
      return { title, presenter: explicitName, isCertain: true, pattern };
    if (isPersonList(suffix))
      return { title, presenter: suffix, isCertain: hasKnownPerson(suffix), pattern };
  }
  return null;
}
