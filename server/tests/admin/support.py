import re
from collections import defaultdict
from html.parser import HTMLParser

from tests.media.support import encode_image

EMAIL = "editor@example.com"
PASSWORD = "a long enough password"
WORKOUT_FIELDS = {
    "title": "Sunrise Flow",
    "description": "A calm start.",
    "discipline_id": "yoga",
    "level": "beginner",
    "place": "home",
}
COACH_FIELDS = {
    "display_name": "Inés Molina",
    "bio": "Teaches yoga.",
    "years_teaching": "8",
    "disciplines": ["yoga", "barre"],
}


class FormParser(HTMLParser):
    """Collects the values that a browser would submit from a page's controls."""

    def __init__(self, html):
        super().__init__()
        self.values = defaultdict(list)
        self.select_name = self.textarea_name = None
        self.feed(re.sub(r"<template>.*?</template>", "", html, flags=re.DOTALL))

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        name, value = attributes.get("name"), attributes.get("value", "")
        is_unchecked = (
            attributes.get("type") in ("checkbox", "radio") and "checked" not in attributes
        )
        if tag == "input" and name and not is_unchecked:
            self.values[name].append(value)
        elif tag == "textarea":
            self.textarea_name = name
        elif tag == "select":
            self.select_name = name
        elif tag == "option" and ("selected" in attributes or self.select_name not in self.values):
            self.values[self.select_name] = [value]

    def handle_data(self, data):
        if self.textarea_name:
            self.values[self.textarea_name] = [data.removeprefix("\r\n")]
            self.textarea_name = None


def submit_form(client, path, fields):
    return client.post(path, data=FormParser(client.get(path).text).values | fields)


def submit_login(client, email=EMAIL, password=PASSWORD):
    return submit_form(client, "/admin/login", {"email": email, "password": password})


def is_signed_in(client):
    return client.get("/admin/").url.path == "/admin/"


class Editor:
    """Uses the back office as a browser does: it opens a form, changes fields and submits it."""

    def __init__(self, client):
        self.client = client
        submit_login(client).raise_for_status()
        self.csrf_token = client.get("/admin/api/session").json()["csrfToken"]

    def submit_new_item(self, kind, **fields):
        return submit_form(self.client, f"/admin/{kind}/create", fields)

    def create_item(self, kind, **fields):
        return int(self.submit_new_item(kind, **fields).raise_for_status().url.path.split("/")[-1])

    def edit_item(self, kind, item_id, **fields):
        return submit_form(self.client, f"/admin/{kind}/edit/{item_id}", fields)

    def delete_item(self, kind, item_id):
        return self.client.post(
            f"/admin/{kind}/delete/{item_id}", data={"csrf_token": self.csrf_token}
        )

    def has_item(self, kind, item_id):
        return self.client.get(f"/admin/{kind}/edit/{item_id}").status_code == 200

    def call_api(self, method, path, **options):
        headers = {"X-CSRF-Token": self.csrf_token}
        return self.client.request(method, f"/admin/api{path}", headers=headers, **options)

    def upload_image(self):
        return self.call_api("POST", "/images", content=encode_image()).json()["imageKey"]

    def upload_video(self, class_id, content):
        return self.call_api("PUT", f"/classes/{class_id}/upload", content=content)

    def get_video_status(self, class_id):
        return self.call_api("GET", f"/classes/{class_id}/video").json()


def list_uploads(settings):
    return set(settings.media_directory.glob("uploads/*"))


def build_rows(field_name, rows):
    return {
        f"{field_name}-{index}-{name}": value
        for index, row in enumerate(rows)
        for name, value in row.items()
    }
