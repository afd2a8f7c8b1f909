import pytest

from minutebook.search import scope


@pytest.fixture(params=[scope.MAX_CANDIDATE_COUNT, 0], ids=["narrowed", "not_narrowed"])
def _use_each_strategy(request, monkeypatch):
    """Run the test as for rare words, which the indexes find, and as for common words."""
    monkeypatch.setattr(scope, "MAX_CANDIDATE_COUNT", request.param)
