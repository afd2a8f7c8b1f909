"""The user of a statement that is built once, at import, and then run for anyone.

Building a large SQLAlchemy statement takes longer than PostgreSQL takes to run it. A frequent
read therefore passes VIEWER to the permission rules, and bind_viewer(user) to execute.
"""

from sqlalchemy import Text, Uuid, bindparam

from minutebook.accounts.models import User
from minutebook.core.database import JsonObject


class ViewerParameters:
    id = bindparam("viewer_id", type_=Uuid)
    email = bindparam("viewer_email", type_=Text)


Viewer = User | ViewerParameters

VIEWER = ViewerParameters()


def bind_viewer(user: User, **other_parameters: object) -> JsonObject:
    return {"viewer_id": user.id, "viewer_email": user.email, **other_parameters}
