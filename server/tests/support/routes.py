"""A valid request for every route. Placeholders name the values of scenario.py.

The statuses are those of a signed-out client, an outsider, a participant and the organizer.
A body has every id field of its schema, so that each is also tried with a foreign id.
"""

from functools import partial

from tests.support.route_requests import Route

Page = partial(Route, prefix="")

NOW = {"updatedAt": "{now}"}
CATEGORIES = {"projectId": "{project}", "departmentId": "{department}"}
PEOPLE = {"participants": [{"email": "kim@example.com", "id": "{participant}"}]}
NOTE = NOW | {"kind": "task", "text": "Call", "agendaItemId": "{item}", "taskId": "{new_task}"}

# fmt: off
ROUTES = [
    # Accounts and billing
    Route((204, 204, 204, 204), "POST /auth/sign-up-code", {"email": "kim@example.com"}),
    Route((201, 201, 201, 201), "POST /auth/sign-up",
          {"email": "{new_email}", "code": "{sign_up_code}", "password": "{password}"}),
    Route((200, 200, 200, 200), "POST /auth/sign-in",
          {"email": "{member_email}", "password": "{password}"}),
    Route((204, 204, 204, 204), "POST /auth/reset-code", {"email": "{member_email}"}),
    Route((200, 200, 200, 200), "POST /auth/reset-password",
          {"email": "{member_email}", "code": "{reset_code}", "password": "{password}"}),
    Route((401, 204, 204, 204), "POST /auth/sign-out"),
    Route((401, 200, 200, 200), "GET /me"),
    Route((401, 200, 200, 200), "PATCH /me", {"name": "Kim"}),
    Route((401, 204, 204, 204), "POST /me/password",
          {"currentPassword": "{password}", "newPassword": "another password"}),
    Route((401, 200, 200, 200), "GET /me/export"),
    Route((401, 200, 200, 200), "GET /me/deletion"),
    Route((401, 204, 204, 204), "POST /me/deletion",
          {"password": "{password}",
           "successors": [{"organizationId": "{organization}", "userId": "{member}"}]}),
    Route((401, 200, 200, 200), "GET /billing/plan"),
    Route((401, 409, 200, 409), "POST /billing/trial"),
    Route((401, 200, 200, 200), "POST /billing/receipts", {"receipt": "{receipt}"}),

    # Organizations
    Route((401, 200, 200, 200), "GET /time-zones"),
    Route((401, 200, 200, 200), "GET /organizations"),
    Route((401, 404, 200, 200), "GET /organizations/{organization}"),
    Route((401, 404, 403, 200), "PATCH /organizations/{organization}", {"name": "Choir"}),
    Route((401, 404, 200, 200), "POST /organizations/{organization}/select"),
    Route((401, 404, 200, 200), "POST /organizations/{organization}/leave",
          {"successorId": "{member}"}),
    Route((401, 404, 403, 200), "PATCH /organizations/{organization}/members/{member}",
          {"role": "admin"}),
    Route((401, 404, 403, 200), "DELETE /organizations/{organization}/members/{member}"),
    Route((401, 404, 403, 200), "POST /organizations/{organization}/invitations",
          {"email": "kim@example.com"}),
    Route((401, 404, 403, 200),
          "DELETE /organizations/{organization}/invitations/{sent_invitation}"),
    Route((401, 200, 200, 200), "GET /invitations"),
    Route((401, 404, 404, 200), "POST /invitations/{received_invitation}/accept"),
    Route((401, 404, 404, 204), "POST /invitations/{received_invitation}/decline"),
    Route((401, 404, 200, 200), "GET /organizations/{organization}/categories"),
    Route((401, 404, 201, 201), "POST /organizations/{organization}/categories",
          {"kind": "project", "name": "Fair"}),
    Route((401, 404, 403, 204), "PATCH /organizations/{organization}/categories/{project}",
          {"name": "Fair"}),
    Route((401, 404, 403, 204), "DELETE /organizations/{organization}/categories/{project}"),
    Route((401, 404, 403, 200), "GET /organizations/{organization}/categories/{project}/usage"),

    # Meetings
    Route((401, 200, 200, 200), "GET /meetings?scope=past&dayStart={today}T00:00:00Z"),
    Route((401, 200, 200, 200), "GET /contacts"),
    Route((401, 200, 200, 200), "GET /imported-meetings"),
    Route((401, 404, 403, 201), "POST /meetings",
          {"id": "{new_meeting}", "title": "Board", "durationMin": 60, "repeatsAgenda": True,
           "previousMeetingId": "{finished}"} | CATEGORIES | PEOPLE),
    Route((401, 404, 200, 200), "GET /meetings/{meeting}"),
    Route((401, 404, 403, 200), "PATCH /meetings/{meeting}", CATEGORIES | PEOPLE),
    Route((401, 404, 403, 204), "DELETE /meetings/{cancelled}"),
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/cancel"),
    Route((401, 404, 403, 200), "POST /meetings/{cancelled}/restore"),
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/carried-tasks"),
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/hand-over",
          {"participantId": "{participant}"}),
    Route((401, 404, 403, 200), "PATCH /meetings/{meeting}/participants/{participant}",
          {"name": "Kim", "email": "kim@example.com"}),
    Route((401, 404, 403, 204), "PATCH /meetings/{meeting}/attendance",
          NOW | {"entries": [{"participantId": "{participant}", "attendance": "absent"}]}),
    Route((401, 404, 403, 204), "PUT /meetings/{meeting}/guests/{new_guest}", {"name": "Kim"}),
    Route((401, 404, 403, 204), "DELETE /meetings/{meeting}/guests/{guest}"),

    # Agenda and templates
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/agenda-items",
          {"items": [{"id": "{new_item}", "title": "Budget"}]}),
    Route((401, 404, 403, 200), "PATCH /meetings/{meeting}/agenda-items/{item}", {"minutes": 5}),
    Route((401, 404, 403, 200), "PATCH /meetings/{finished}/agenda-items/{finished_item}",
          {"isDeferred": True}),
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/agenda-items/{item}/move",
          {"afterItemId": "{tasks_item}"}),
    Route((401, 404, 403, 200), "DELETE /meetings/{meeting}/agenda-items/{item}"),
    Route((401, 404, 200, 403), "POST /meetings/{meeting}/proposals",
          {"id": "{new_proposal}", "title": "Budget"}),
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/proposals/{proposal}/accept"),
    Route((401, 404, 200, 200), "DELETE /meetings/{meeting}/proposals/{proposal}"),
    Route((401, 404, 200, 200), "GET /meetings/{meeting}/agenda/printout"),
    Route((401, 404, 403, 200), "GET /meetings/{meeting}/agenda/mail-draft"),
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/agenda/mark-sent"),
    Route((401, 404, 403, 204), "POST /meetings/{meeting}/agenda/send",
          {"batchId": "{new_version}"}),
    Route((401, 404, 403, 204), "POST /meetings/{meeting}/change-notice",
          {"batchId": "{new_version}"}),
    Route((401, 200, 200, 200), "GET /templates"),
    Route((401, 404, 404, 200), "PUT /templates/{template}",
          {"name": "Board", "items": [{"title": "Budget", "minutes": 10}]}),
    Route((401, 404, 404, 200), "DELETE /templates/{template}"),

    # Notes and documents
    Route((401, 404, 204, 204), "PUT /meetings/{meeting}/notes/{new_note}", NOTE),
    Route((401, 404, 403, 204), "PATCH /meetings/{meeting}/notes/{note}", NOTE),
    Route((401, 404, 403, 204), "DELETE /meetings/{meeting}/notes/{note}"),
    Route((401, 404, 204, 404), "PATCH /meetings/{meeting}/notes/{participant_private_note}",
          NOW | {"agendaItemId": "{tasks_item}", "taskId": "{new_task}"}),
    Route((401, 404, 204, 404), "DELETE /meetings/{meeting}/notes/{participant_private_note}"),
    Route((401, 404, 200, 200), "PUT /meetings/{meeting}/documents/{new_document}",
          form={"fileName": "Budget.txt", "file": b"100"}),
    Route((401, 404, 200, 200), "GET /meetings/{meeting}/documents/{document}"),
    Route((401, 404, 403, 200), "DELETE /meetings/{meeting}/documents/{document}"),

    # Minutes
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/finish"),
    Route((401, 404, 200, 200), "GET /meetings/{finished}/minutes"),
    Route((401, 404, 403, 200), "PATCH /meetings/{finished}/minutes", {"summary": "Agreed."}),
    Route((401, 404, 403, 200), "DELETE /meetings/{finished}/minutes/summary"),
    Route((401, 404, 403, 200), "POST /meetings/{finished}/minutes/send", {}),
    Route((401, 404, 200, 200), "GET /meetings/{finished}/minutes/printout"),
    Route((401, 404, 200, 200), "GET /minutes-versions/{version}"),
    Route((401, 404, 200, 200), "GET /minutes-versions/{version}/printout"),
    Route((401, 404, 200, 200), "GET /meetings/{meeting}/approval"),
    Route((401, 404, 403, 200), "POST /meetings/{meeting}/approval", {}),
    Route((401, 404, 403, 200), "PUT /meetings/{meeting}/approval/sharing"),
    Route((401, 404, 403, 200), "DELETE /meetings/{meeting}/approval/sharing"),
    Route((401, 404, 403, 200), "GET /meetings/{finished}/deliveries?kind=minutes"),
    Route((401, 404, 403, 200), "POST /meetings/{finished}/deliveries/{delivery}/retry",
          {"email": "kim@example.com"}),
    Route((401, 404, 403, 200), "POST /meetings/{finished}/deliveries/{delivery}/skip"),

    # Tasks and search
    Route((401, 200, 200, 200), "GET /tasks?today={today}&projectId={project}"),
    Route((401, 200, 200, 200), "GET /tasks?today={today}"),
    Route((401, 200, 200, 200), "GET /task-export?today={today}"),
    Route((401, 200, 200, 200), "GET /task-filter-options"),
    Route((401, 404, 200, 200), "GET /tasks/{task}"),
    Route((401, 404, 200, 200), "GET /tasks/{standalone_task}"),
    Route((401, 404, 204, 204), "PUT /tasks/{new_task}",
          NOW | CATEGORIES | {"title": "Call", "organizationId": "{organization}"}),
    Route((401, 404, 403, 204), "PATCH /tasks/{task}", NOW | CATEGORIES | {"status": "done"}),
    Route((401, 404, 403, 204), "DELETE /tasks/{task}"),
    Route((401, 404, 204, 204), "PUT /tasks/{task}/comments/{new_comment}", NOW | {"body": "Done"}),
    Route((401, 200, 200, 200), "GET /search?q=hall"),

    # Outside the API, where the token in the URL grants access
    Page((200, 200, 200, 200), "GET /t/{task_token}?saved=status"),
    Page((410, 410, 410, 410), "GET /t/{expired_token}"),
    Page((303, 303, 303, 303), "POST /t/{task_token}", form={"action": "status", "status": "done"}),
    Page((303, 303, 303, 303), "POST /t/{task_token}",
         form={"action": "due_date", "due_date": "{today}"}),
    Page((303, 303, 303, 303), "POST /t/{task_token}",
         form={"action": "comment", "body": "Done", "form_id": "{new_comment}"}),
    Page((200, 200, 200, 200), "GET /t/{task_token}/emails"),
    Page((303, 303, 303, 303), "POST /t/{task_token}/emails", form={"action": "stop_task"}),
    Page((200, 200, 200, 200), "GET /documents/{document_token}"),
    Page((200, 200, 200, 200), "GET /terms?language=fr"),
    Page((200, 200, 200, 200), "GET /privacy?language=fr"),
    Page((200, 200, 200, 200), "GET /health"),
    Page((200, 200, 200, 200), "GET /static/pages.css"),
]
# fmt: on

API_ROUTES = [route for route in ROUTES if route.prefix]
API_READS = [route for route in API_ROUTES if route.request_line.startswith("GET")]
PAGES = [route for route in ROUTES if not route.prefix]
