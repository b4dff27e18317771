import re

import pytest
from fastapi.routing import iter_route_contexts

PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /delete-account",
    "GET /health",
    "GET /media/previews/{video_key}.mp4",
    "GET /media/videos/{expires}/{signature}/{video_key}/{file_name}",
    "GET /openapi.json",
    "GET /sign-in",
    "POST /auth/apple",
    "POST /auth/email-link",
    "POST /auth/email-link/verify",
    "POST /auth/google",
    "POST /auth/nonce",
    "POST /billing/webhooks/apple",
    "POST /billing/webhooks/google",
    "POST /tv/pair",
    "POST /tv/pair/poll",
}
# Static files, the back office with its own sign-in, and the socket that takes a device secret.
PUBLIC_MOUNTS_AND_SOCKETS = {"/media/images", "/tv", "/admin", "/admin/api", "/tv/pair/events"}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_every_route_outside_the_public_list_needs_a_token(client, headers):
    open_routes = set()
    for route in iter_route_contexts(client.app.routes):
        url = re.sub(r"\{\w+\}", "1", route.path)
        for method in (route.methods or set()) - {"HEAD"}:
            if client.request(method, url, headers=headers).status_code != 401:
                open_routes.add(f"{method} {route.path}")
    assert open_routes == PUBLIC_ROUTES


def test_every_mount_and_socket_is_listed(client):
    paths = {route.path for route in iter_route_contexts(client.app.routes) if not route.methods}
    assert paths <= PUBLIC_MOUNTS_AND_SOCKETS


def test_member_token_does_not_open_the_back_office(member):
    assert member.get("/admin/api/session").status_code == 401
