from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from dotenv import load_dotenv
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url, text

from dev.database import create_database, drop_database, get_database_url
from minutebook import create_app
from minutebook.core.clock import get_current_time
from minutebook.core.config import Settings
from minutebook.core.database import Base, db
from tests.support.client import ApiClient
from tests.support.factories import create_user
from tests.support.mailer import RecordingMailer

load_dotenv()

# tests/faults runs only when it is named on the command line.
collect_ignore = ["faults"]

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=40,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def postgresql_url():
    return get_database_url()


@pytest.fixture(scope="session")
def database_url(postgresql_url, pytestconfig):
    """A temporary database on the server that postgresql_url names, built by the migrations."""
    url = make_url(postgresql_url).set(database=f"minutebook_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    alembic_config = Config(pytestconfig.rootpath / "alembic.ini")
    alembic_config.attributes["database_url"] = database_url
    command.upgrade(alembic_config, "head")
    yield database_url
    drop_database(database_url)


@pytest.fixture(scope="session")
def app(database_url, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="https://minutebook.example",
        smtp_url="smtp://127.0.0.1:1",
        mail_from="minutes@minutebook.example",
        support_email="support@minutebook.example",
        storage_url=tmp_path_factory.mktemp("storage").as_uri(),
    )
    app = create_app(settings, mailer=RecordingMailer())
    app.testing = True
    return app


@pytest.fixture(autouse=True)
def _isolate_test(app):
    """Run each test in an app context, and leave the tables and the mailer empty."""
    app.extensions["mailer"] = RecordingMailer()
    with app.app_context():
        yield
        db.session.rollback()
        tables = reversed(Base.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()


@pytest.fixture
def repeat_migrations(database_url, pytestconfig):
    """Downgrades to a revision, which drops what later ones add to the rows, and upgrades again."""
    config = Config(
        pytestconfig.rootpath / "alembic.ini", attributes={"database_url": database_url}
    )

    def repeat_migrations(revision):
        db.session.commit()
        command.downgrade(config, revision)
        command.upgrade(config, "head")

    return repeat_migrations


@pytest.fixture
def clock(time_machine):
    """Stops the time at the current second. clock.shift(duration) advances it."""
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def mailer(app):
    return app.extensions["mailer"]


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def organizer_client(app):
    return ApiClient(app, create_user(email="ada@example.com", name="Ada Okafor", is_pro=True))


@pytest.fixture
def participant_client(app):
    """A free account. Tests pass participant_client.user to create_meeting to invite it."""
    return ApiClient(app, create_user(email="sam@example.com", name="Sam Lind"))


@pytest.fixture
def outsider_client(app):
    return ApiClient(app, create_user(email="olga@example.com", name="Olga Berg", is_pro=True))
