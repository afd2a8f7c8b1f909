from minutebook.core.database import db
from minutebook.mail.delivery import deliver_due_emails


class RecordingMailer:
    def __init__(self):
        self.messages = []
        # Maps a recipient to the error that sending to it raises.
        self.errors = {}

    def send_message(self, message):
        if error := self.errors.get(message["To"]):
            raise error
        self.messages.append(message)

    def close(self):
        pass

    def deliver(self):
        """Run the worker's delivery job and return the messages that this run sent."""
        db.session.commit()
        previous_count = len(self.messages)
        deliver_due_emails()
        return self.messages[previous_count:]


def get_text(message):
    return message.get_body("plain").get_content()


def get_html(message):
    return message.get_body("html").get_content()
