"""Recognizes the items that conventionally open and close a meeting, in the four languages."""

import re
from collections.abc import Sequence
from itertools import takewhile
from unicodedata import normalize

from minutebook.agenda.models import AgendaItem

# Both match whole words of a title that fold_title has converted.
OPENING_PHRASE = re.compile(
    r"\b(welcome|opening|call to order|roll call|attendance|apologies|introductions|check-in"
    r"|quorum|of interests?|minutes|agenda"
    r"|bienvenida|apertura|inicial|asistencia|cuorum|de intereses|actas?|orden del dia|como va"
    r"|accueil|bienvenue|ouverture|excuses|dinterets|compte.rendu|proces.verbal|ordre du jour"
    r"|prise de nouvelles"
    r"|benvenuto|saluti|iniziale|appello|di interesse|verbale|ordine del giorno|come va)\b"
)
CLOSING_PHRASE = re.compile(
    r"\b(other business|aob|next meeting|next steps|wrap.up|close|closing|adjourn|adjournment"
    r"|ruegos y preguntas|varios|proxima reunion|proximos pasos|cierre|clausura|oracion final"
    r"|divers|questions diverses|prochaine reunion|prochaines etapes|cloture|priere finale"
    r"|varie|prossima riunione|prossimi passi|chiusura|preghiera finale)\b"
)
# Both must match the entire folded title, so "Previous minutes and matters arising" does not.
PREVIOUS_MINUTES_TITLE = re.compile(
    r"(approve |approval of )?(the )?"
    r"((previous|last) (meetings )?minutes|minutes of (the )?(previous|last) meeting)"
    r"|(aprobacion del )?acta anterior"
    r"|(approbation du )?(compte.rendu|proces.verbal) precedent"
    r"|(approvazione del )?verbale precedente"
)
ANNUAL_MINUTES_TITLE = re.compile(
    r"last years minutes|acta del ano anterior|compte.rendu de lan dernier|verbale dellanno scorso"
)
ACCENT_OR_PUNCTUATION = re.compile(r"[\u0300-\u036f.'’]")


def count_opening_items(items: Sequence[AgendaItem]) -> int:
    """Count the leading items that are formalities or were generated for a follow-up."""
    return len(list(takewhile(is_opening_item, items)))


def count_closing_items(items: Sequence[AgendaItem]) -> int:
    return len(list(takewhile(is_closing_item, reversed(items))))


def is_opening_item(item: AgendaItem) -> bool:
    return not item.is_regular or bool(OPENING_PHRASE.search(fold_title(item)))


def is_closing_item(item: AgendaItem) -> bool:
    return bool(CLOSING_PHRASE.search(fold_title(item)))


def find_previous_minutes_item(
    items: Sequence[AgendaItem], *, includes_annual: bool
) -> AgendaItem | None:
    """Return the first item whose title names the previous minutes and nothing else."""
    for item in items:
        title = " ".join(fold_title(item).split())
        is_annual = includes_annual and ANNUAL_MINUTES_TITLE.fullmatch(title)
        if is_annual or PREVIOUS_MINUTES_TITLE.fullmatch(title):
            return item
    return None


def fold_title(item: AgendaItem) -> str:
    return ACCENT_OR_PUNCTUATION.sub("", normalize("NFKD", item.title).lower())
