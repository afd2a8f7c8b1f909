import { foldText } from '@/utils/fold-text';
import { cleanLine } from '@/utils/parsers/agenda/split-lines';

import { isJoinLink, replaceWebLinks } from './links';

const PROVIDER_NAME =
  /^(?:(?:reunion|riunione) (?:de |di )?)?(?:(?:microsoft |ms )?teams|zoom|google meet|(?:cisco )?webex)(?:[ -](?:meeting|call|besprechung))?:?$/;
const EMPTY_BRACKETS = /\(\)|<>|\[\]/g;
const DANGLING_SEPARATOR = /^[,/|–-] | ?[,/|–-]$/g;

/** Returns `location` on one line without join links and provider names, or null if that is all. */
export function getPhysicalLocation(location: string): string | null {
  const locations = replaceWebLinks(location, (url) => (isJoinLink(url) ? '' : url))
    .replace(EMPTY_BRACKETS, '')
    .replace(/[\r\n]+/g, ', ')
    .split(';')
    .map((part) => cleanLine(part).trim().replace(DANGLING_SEPARATOR, ''))
    .map((part) => part.split(', ').filter(isPhysicalLocation).join(', '));
  return locations.filter(isPhysicalLocation).join('; ') || null;
}

function isPhysicalLocation(text: string): boolean {
  return text !== '' && !PROVIDER_NAME.test(foldText(text));
}
