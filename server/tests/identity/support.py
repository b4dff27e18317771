"""A local HTTP server and test keys that replace Apple and Google."""

import json
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qsl

import httpx2
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jose import jwk, jwt


@dataclass
class RecordedRequest:
    path: str
    authorization: str | None
    form: dict[str, str]


class MockRequestHandler(BaseHTTPRequestHandler):
    def send_mock_response(self):
        content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        form = dict(parse_qsl(content.decode()))
        self.server.requests.append(RecordedRequest(self.path, self.headers["Authorization"], form))
        self.server.on_request()
        status, body, headers = self.server.responses.get(self.path, (404, {}, {}))
        self.send_response_only(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_GET(self):
        self.send_mock_response()

    def do_POST(self):
        self.send_mock_response()


class MockServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), MockRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.http_client = httpx2.AsyncClient(trust_env=False)
        self.responses = {}
        self.requests = []
        self.on_request = lambda: None

    def set_response(self, path, body=None, *, status=200, headers=None):
        self.responses[path] = (status, body or {}, headers or {})

    def publish_keys(self, *signing_keys, headers=None):
        document = {"keys": [key.public_jwk for key in signing_keys]}
        self.set_response("/keys", document, headers=headers)

    def get_requests(self, path):
        return [request for request in self.requests if request.path == path]


@contextmanager
def run_mock_server():
    with MockServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        server.publish_keys(PROVIDER_KEY)
        yield server
        server.shutdown()


def serialize_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


class SigningKey:
    def __init__(self, key_id):
        self.key_id = key_id
        self.pem = serialize_private_key(rsa.generate_private_key(65537, 2048))
        self.private_jwk = jwk.construct(self.pem, "RS256")
        self.public_jwk = self.private_jwk.public_key().to_dict() | {"kid": key_id}

    def sign_token(self, **claims):
        """Sign an ID token. A claim whose value is None is omitted."""
        claims = {"sub": "subject-1", "exp": datetime.now(UTC) + timedelta(hours=1)} | claims
        claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode(claims, self.private_jwk, "RS256", headers={"kid": self.key_id})


PROVIDER_KEY = SigningKey("key-1")
FORGED_KEY = SigningKey("key-1")
PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)
