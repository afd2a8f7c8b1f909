from urllib.parse import urlsplit

import pytest

from tests.support.task_emails import add_comment, assign_task, deliver_after_delay


@pytest.mark.parametrize(
    ("actions", "expected_count"),
    [
        (["stop_task"], 0),
        (["stop_task", "stop_task"], 0),
        (["stop_organization"], 0),
        (["stop_task", "resume_task"], 1),
        (["stop_organization", "resume_organization"], 1),
    ],
)
def test_opt_out_applies_at_delivery(
    browser, organizer_client, task, link_path, mailer, actions, expected_count
):
    add_comment(organizer_client, task.id, "Any news?")

    for action in actions:
        browser.post(f"{link_path}/emails", data={"action": action})

    assert len(deliver_after_delay(mailer)) == expected_count


def test_task_opt_out_leaves_other_tasks(browser, organizer_client, link_path, mailer):
    browser.post(f"{link_path}/emails", data={"action": "stop_task"})

    assign_task(organizer_client)

    assert len(deliver_after_delay(mailer)) == 1


def test_organization_opt_out_leaves_other_organizations(
    browser, outsider_client, link_path, mailer
):
    browser.post(f"{link_path}/emails", data={"action": "stop_organization"})

    assign_task(outsider_client)

    assert len(deliver_after_delay(mailer)) == 1


def test_one_click_unsubscribe_works_after_the_task_is_deleted(browser, organizer_client, mailer):
    task_id = assign_task(organizer_client)
    [message] = deliver_after_delay(mailer)
    organizer_client.delete(f"/tasks/{task_id}")
    path = urlsplit(message["List-Unsubscribe"].strip("<>")).path

    response = browser.post(path, data=dict([message["List-Unsubscribe-Post"].split("=")]))
    assign_task(organizer_client)

    assert response.status_code == 200
    assert deliver_after_delay(mailer, hours=1) == []
