"""An SMTP server on loopback whose replies a test sets."""

from socketserver import StreamRequestHandler, ThreadingTCPServer

DEFAULT_REPLIES = {
    "CONNECT": "220 ready",
    "EHLO": "250-hello\r\n250 AUTH PLAIN",
    "AUTH": "235 authenticated",
    "DATA": "354 continue",
    "QUIT": "221 closing",
}


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.server.connection_count += 1
        self.send_reply("CONNECT")
        while line := self.rfile.readline():
            command = line[:4].decode().upper()
            self.send_reply(command)
            if command == "DATA":
                self.server.messages.append(b"".join(iter(self.rfile.readline, b".\r\n")))
                self.send_reply("END_OF_DATA")

    def send_reply(self, command):
        if reply := self.server.replies.get(command, "250 accepted"):
            self.wfile.write(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        # Maps a command to its reply. None makes the server hang.
        self.replies = dict(DEFAULT_REPLIES)
        self.messages = []
        self.connection_count = 0
        self.url = f"smtp://user:password@127.0.0.1:{self.server_address[1]}"
