import { foldText } from '@/utils/fold-text';
import { cleanLine } from '@/utils/parsers/agenda/split-lines';
import { findWebLinks } from '@/utils/split-links';

import { isJoinLink, replaceWebLinks } from './links';

/**
 * - `opening`: specific to a provider, so it can start a block.
 * - `label`: part of an open block; introduces values.
 * - `value`: a number or link, which users also write themselves.
 * - `passcode`: a value that introduces nothing.
 * - `detail`: the provider's only when it follows an opening, such as Zoom's "Topic: …".
 * - `footer`: part of an open block; introduces nothing.
 */
export type LineKind =
  'opening' | 'label' | 'value' | 'passcode' | 'detail' | 'footer' | 'separator' | 'blank' | 'text';

const MAX_LINE_LENGTH = 250;
const MAX_LINK_LABEL_LENGTH = 100;

// The patterns match whole lines in the form that foldText returns, without link targets.
function createLinePattern(sources: readonly string[]): RegExp {
  return new RegExp(`^(?:${sources.join('|')})[ .:!]{0,3}$`);
}

const OPENING_LINE = createLinePattern([
  '(?:(?:reunion|riunione) (?:de |di )?)?microsoft teams(?:[ -](?:meeting|besprechung))?',
  'join (?:microsoft teams|zoom(?:gov)?|webex) meeting|join with google meet',
  '.{1,80} (?:is inviting you to|(?:le|te) esta invitando a|vous invite a|ti sta invitando a|ladt sie zu) (?:a|una|une|einem) (?:scheduled |geplanten )?(?:(?:reunion|riunione) (?:de |di |pianificata in |programmata )?)?(?:zoom|webex)(?:[ -]meeting)?(?: programada| planifiee| programmee| pianificata| programmata| ein)?',
  '(?:unirse|entrar|participer|rejoindre|entra|partecipa) (?:a la |la |nella |alla )?(?:reunion|riunione) (?:de |in |di )?zoom|zoom-meeting beitreten|an zoom-meeting teilnehmen',
  '(?:unirse|unete|participer|rejoindre|partecipa) (?:con|avec|a traves de|tramite) google meet|(?:mit|uber) google meet teilnehmen',
  '-{1,3} ?(?:do not delete|no (?:elimine|borre)|ne (?:pas )?supprime[rz]|non (?:eliminare|cancellare)|den nachstehenden text|loschen|andern).{5,100}-{1,3}',
  "(?:when it's time|cuando sea|cuando llegue|le moment venu|lorsque|quando e|wenn es).{5,80}webex.{0,40}",
  'one tap mobile|dial by your location|movil con un toque|marcar segun su ubicacion|une seule touche sur l.appareil mobile|un tocco su dispositivo mobile|schnelleinwahl mobil|einwahl nach aktuellem standort',
]);
const LABEL_LINE = createLinePattern([
  String.raw`(?:(?:meeting|webinar|(?:phone |video )?conference|video)[ -](?:id|number)|(?:id|identificador|numero|n°)\.? (?:de |di |della |la ){0,2}(?:reunion|riunione|conferen|videoconferen|video)[a-z ]{0,20}|(?:besprechungs|telefonkonferenz|vergadering|videokonferenz|video)-id|meeting-kennnummer|access code)(?: \([a-z' ]{1,25}\))? ?: ?[\d #]{0,30}`,
  'join on your computer.{0,40}|(?:unase|unete|unirse|participez|rejoindre|rejoignez|partecipa|nehmen sie|auf dem).{0,30}(?:ordenador|equipo|ordinateur|computer).{0,70}',
  '(?:dial in|join|or join) by (?:phone|sip|h.323|meeting number)|or call in.{0,15}|tap to join from a mobile device.{0,20}|more ways to join|join from the meeting link|join (?:from|on|with) a video (?:system|conferencing).{0,20}|join using microsoft (?:lync|skype).{0,40}',
  '(?:marcar|unirse|acceso telefonico|llamar|acceder) por telefono|o llam(?:e|ar).{0,20}|(?:participer|rejoindre|rejoignez|appeler|connexion).{0,15} par telephone|ou appele[rz].{0,25}|(?:accedi|partecipa|chiama|accesso).{0,15} (?:telefono|telefonico)|(?:oppure|o) chiama.{0,20}|(?:per|uber) telefon (?:einwahlen|beitreten|teilnehmen)|oder (?:rufen sie an|anrufen).{0,15}',
  '(?:unirse|entrar|rejoindre|accedi|partecipa|uber).{0,20}(?:sistema|systeme|videosystem|dispositivo de video|sip|h.323).{0,40}|(?:componi|composez|marque).{0,25}(?:posizione|emplacement|ubicacion)',
  String.raw`(?:or dial|o marca|ou composez le|oppure componi|oder wahlen sie) ?:? \(.{2,30}\+\d.{5,60}`,
  String.raw`(?:[•*-] )?\+?[\d ().-]{7,25}(?:,,[\d#,*]{3,40}.{0,60}| (?:us|[a-z ]{2,25} toll(?: free)?)(?: \(.{2,30}\))?)`,
  String.raw`(?:tenant key|dial|marque|composer|componi|wahlen sie):? \S{1,60}@\S{1,60}`,
]);
const PASSCODE_LINE = createLinePattern([
  String.raw`(?:passcode|(?:meeting )?password|pin|codigo de acceso|contrasena(?: de la reunion)?|code (?:secret|d'acces)|mot de passe(?: de la reunion)?|codice d(?:'|i )accesso|password riunione|kenncode|kennung|(?:meeting[ -]?)?passwort|wachtwoord(?:code)?|senha) ?: ?\S{0,30}(?: \(\d{4,20} .{1,50}\))?`,
]);
const VALUE_LINE = createLinePattern([
  String.raw`(?:[•*-] )?(?:\d{1,3}\.){3}\d{1,3}(?: \(.{2,40}\))?`,
  String.raw`(?:[•*-] )?\(?\+?\d[\d ().-]{6,25}#?(?: [a-z' ]{2,25}(?:, [a-z ]{2,25}| \(.{2,30}\))?)?`,
  String.raw`(?:[•*-] )?\S{1,60}@(?:zoomcrc\.com|[\w.-]{0,40}webex\.com)`,
]);
const INVITATION_DETAIL = createLinePattern([
  '(?:topic|time|tema|hora|sujet|heure|argomento|ora|thema|uhrzeit|zeit) ?: .+',
  String.raw`every (?:\d+ )?(?:day|week|month).{0,80}|[a-z]{3} \d{1,2}, \d{4} \d\d:\d\d [ap]m|please download and import the following icalendar.+`,
]);
const FOOTER_LINE = createLinePattern([
  'please do not edit this section|no edites esta seccion|(?:veuillez )?ne (?:pas modifier|modifiez pas) cette section|non modificare questa sezione|bitte (?:bearbeiten sie )?diesen abschnitt nicht(?: bearbeiten)?',
  String.raw`you can also dial [\d.]{7,15} and enter your meeting number`,
  String.raw`(?:for organizers|para organizadores|pour les organisateurs|per gli organizzatori|fur organisatoren) ?:.{0,90}`,
  'need help\\?|find a local number|global call-in numbers.{0,40}|(?:learn more|download teams) \\|.{1,60}',
]);
const JOIN_LABEL = createLinePattern([
  '(?:click here to )?join(?: the)?(?: meeting)?(?: now)?|meeting link|(?:haga|haz) clic aqui para unir[st]e a la reunion|cliquez ici pour (?:participer a|rejoindre) la reunion|fai clic qui per partecipare alla riunione',
  '(?:unirse|unase|unete|entrar|rejoindre|rejoignez|participer|participez|partecipa|accedi)(?: (?:ahora|maintenant|ora|adesso|a|la|alla|reunion|riunione)){0,5}',
  '(?:jetzt )?an der besprechung teilnehmen|(?:hier klicken|klicken sie hier), um an der besprechung teilzunehmen|(?:dem )?meeting beitreten|teilnehmen',
]);
// Help, dial-in and settings pages identify a provider's line in any language.
const SERVICE_LINK =
  /^https?:\/\/(?:[\w-]+\.){0,3}(?:aka\.ms\/JoinTeamsMeeting|dialin\.teams\.|teams\.(?:microsoft|live)\.com\/meetingOptions|mysettings\.lync\.com|microsoft\.com\/[\w-]+\/microsoft-teams\/(?:download-app|join-a-meeting)|tel\.meet\/|meet\.google\.com\/tel\/|support\.google\.com\/a\/users\/answer\/9282720|zoom\.us\/(?:u\/|meeting(?:s\/\d+\/invitations|\/[\w-]+\/ics)|launch\/(?:jc|edl))|help\.webex\.com\/?$|webex\.com\/[\w-]+\/globalcallin|webex\.com\/msteams)/i;
const BRACKETED_TARGET = /<(?:(?:tel|sip|mailto):[^<>]{0,200})?>/g;
// A provider follows a phone number with a country name, and a user with a remark.
const REMARK_AFTER_NUMBER = /\d \p{Ll}/u;
const SEPARATOR_LINE = /^[-_=~:.─━—*]{3,}$/;

export function classifyLine(line: string): LineKind {
  const links = findWebLinks(line);
  const text = foldText(
    cleanLine(replaceWebLinks(line, () => '').replace(BRACKETED_TARGET, '')),
  ).trim();
  if (text === '') return links.length === 0 ? 'blank' : classifyLinks(links);
  if (SEPARATOR_LINE.test(text)) return 'separator';
  if (text.length > MAX_LINE_LENGTH) return 'text';
  if (OPENING_LINE.test(text) || (links.some(isJoinLink) && JOIN_LABEL.test(text)))
    return 'opening';
  if (links.some((link) => SERVICE_LINK.test(link)) && text.length <= MAX_LINK_LABEL_LENGTH) {
    return text.startsWith('microsoft teams') ? 'opening' : 'footer';
  }
  if (FOOTER_LINE.test(text)) return 'footer';
  if (links.length > 0) return links.every(isJoinLink) && /\S<http/.test(line) ? 'detail' : 'text';
  if (LABEL_LINE.test(text) || JOIN_LABEL.test(text)) return 'label';
  if (PASSCODE_LINE.test(text)) return 'passcode';
  if (INVITATION_DETAIL.test(text)) return 'detail';
  return VALUE_LINE.test(text) && !REMARK_AFTER_NUMBER.test(line) ? 'value' : 'text';
}

function classifyLinks(links: readonly string[]): LineKind {
  if (links.every(isJoinLink)) return 'value';
  return links.every((link) => SERVICE_LINK.test(link)) ? 'footer' : 'text';
}
