from uuid import uuid4

from dev.seed.client import SeedClient

MINUTES_BY_ITEM_BY_TEMPLATE = {
    "Monthly board": {
        "Welcome and apologies": 5,
        "Treasurer’s report": 15,
        "Projects": 20,
        "Fundraising": 10,
        "Any other business": 5,
    },
    "Fair planning": {"Stalls": 20, "Volunteers": 15, "Publicity": 10},
}


def create_templates(client: SeedClient) -> None:
    for name, minutes_by_item in MINUTES_BY_ITEM_BY_TEMPLATE.items():
        items = [{"title": title, "minutes": minutes} for title, minutes in minutes_by_item.items()]
        client.request("PUT", f"/templates/{uuid4()}", json={"name": name, "items": items})
