"""The sample club, its people and the test logins. All of them are fictitious."""

from dataclasses import dataclass

from dev.seed.client import TIME_ZONE, SeedClient, get_time
from minutebook.accounts.models import User
from minutebook.accounts.passwords import hash_password
from minutebook.core.database import JsonObject, db
from minutebook.core.translation import Language
from minutebook.organizations.models import Department, Member, Organization, Project, Role

PASSWORD = "minutebook-dev"

ADA = "ada@riverside.example"
SAM = "sam@riverside.example"
OMAR = "omar@riverside.example"
PRIYA = "priya@riverside.example"
TOMAS = "tomas@riverside.example"
JUNE = "june@riverside.example"

NAMES = {
    ADA: "Ada Okafor",
    SAM: "Sam Lind",
    OMAR: "Omar Haddad",
    PRIYA: "Priya Nair",
    TOMAS: "Tomás Ruiz",
    JUNE: "June Park",
}

TEST_LOGINS = {ADA: "organizer on a trial", SAM: "free participant", OMAR: "expired trial"}


@dataclass(frozen=True)
class Club:
    ada: SeedClient
    sam: SeedClient
    omar: SeedClient
    # Projects and departments, by name.
    category_ids: dict[str, str]


def create_club() -> Club:
    organization = Organization(
        name="Riverside Community Trust", time_zone=TIME_ZONE.key, language=Language.ENGLISH
    )
    ada = create_member(organization, ADA, Role.ADMIN)
    sam = create_member(organization, SAM, Role.MEMBER)
    omar = create_member(organization, OMAR, Role.MEMBER)
    ada.trial_ends_at = get_time(23, "12:00")
    omar.trial_ends_at = get_time(-10, "12:00")
    db.session.flush()

    categories = [
        *(Project(name=name) for name in ("Board", "Spring fair", "Hall repairs")),
        *(Department(name=name) for name in ("Finance", "Events")),
    ]
    for category in categories:
        category.organization_id = organization.id
    db.session.add_all(categories)
    db.session.flush()
    category_ids = {category.name: str(category.id) for category in categories}
    return Club(SeedClient(ada), SeedClient(sam), SeedClient(omar), category_ids)


def create_member(organization: Organization, email: str, role: Role) -> User:
    user = User(
        email=email,
        name=NAMES[email],
        password_hash=hash_password(PASSWORD),
        organization=organization,
    )
    db.session.add(Member(organization=organization, user=user, role=role))
    return user


def list_participants(*emails: str) -> list[JsonObject]:
    return [{"email": email, "name": NAMES[email]} for email in emails]
