from flask import Blueprint

from minutebook.accounts.sessions import get_current_user
from minutebook.core.database import JsonObject
from minutebook.core.operation import API_PREFIX, api_operation
from minutebook.search import service
from minutebook.search.schemas import SearchPageSchema, SearchQuerySchema

blueprint = Blueprint("search", __name__, url_prefix=API_PREFIX)


@blueprint.get("/search")
@api_operation(query=SearchQuerySchema, response=SearchPageSchema)
def search_records(query: JsonObject) -> JsonObject:
    """Find the titles, notes, agenda items, minutes and tasks that contain every word of q."""
    return service.search_records(get_current_user(), query)
