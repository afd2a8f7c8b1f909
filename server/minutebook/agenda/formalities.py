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


def fold_title(item: AgendaItem) -> str:
    return ACCENT_OR_PUNCTUATION.sub("", normalize("NFKD", item.title).lower())
