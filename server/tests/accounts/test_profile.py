import pytest


@pytest.mark.parametrize(
    ("name", "expected_name"), [(" Олена Коваль ", "Олена Коваль"), (" ", None)]
)
def test_name_is_trimmed_and_blank_clears_it(participant_client, name, expected_name):
    participant_client.patch("/me", json={"name": name})

    assert participant_client.get("/me").json["name"] == expected_name


def test_update_keeps_omitted_field(participant_client):
    user = participant_client.patch("/me", json={"defaultRemindDaysBefore": 0}).json

    assert (user["defaultRemindDaysBefore"], user["name"]) == (0, "Sam Lind")


@pytest.mark.parametrize(
    "body",
    [
        {"name": "x" * 121},
        {"defaultRemindDaysBefore": -1},
        {"defaultRemindDaysBefore": 31},
        {"plan": "pro"},
        {"email": "other@example.com"},
    ],
)
def test_invalid_or_read_only_field_is_refused(participant_client, body):
    response = participant_client.patch("/me", json=body)

    assert list(response.json["error"]["fields"]) == list(body)
