import pytest

from tests.support.client import ApiClient


@pytest.fixture
def page_client(app):
    return ApiClient(app, prefix="")


@pytest.mark.parametrize("path", ["/terms", "/privacy"])
def test_public_page_shows_operator_address(page_client, path):
    assert "mailto:support@minutebook.example" in page_client.get(path).text


@pytest.mark.parametrize(
    ("query", "expected_language"), [("?language=it", "it"), ("?language=xx", "fr"), ("", "fr")]
)
def test_language_parameter_overrides_browser_language(page_client, query, expected_language):
    response = page_client.get(f"/terms{query}", headers={"Accept-Language": "fr"})

    assert f'<html lang="{expected_language}">' in response.text
