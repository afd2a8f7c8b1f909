from sqlalchemy import text

from minutebook.core.database import db
from tests.support.client import ApiClient


def test_health_check_keeps_the_prepared_statements(app):
    connection = db.session.connection().connection.driver_connection
    connection.execute("SELECT 'prepared'", prepare=True)
    db.session.commit()

    ApiClient(app, prefix="").get("/health")

    statements = db.session.scalars(text("SELECT statement FROM pg_prepared_statements"))
    assert "SELECT 'prepared'" in statements.all()
