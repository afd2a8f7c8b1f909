def build_meeting_body(**values):
    return {"title": "February board meeting", "durationMin": 60} | values


def post_meeting(client, **values):
    return client.post("/meetings", json=build_meeting_body(**values))


def post_follow_up(client, previous_meeting_id, **values):
    return post_meeting(client, previousMeetingId=str(previous_meeting_id), **values)


def list_emails(response):
    return [participant["email"] for participant in response.json["participants"]]


def list_item_titles(response):
    return [item["title"] for item in response.json["agendaItems"]]
