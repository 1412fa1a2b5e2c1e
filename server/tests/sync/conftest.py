from uuid import uuid4

import pytest

from tests.fixtures import EMAIL, build_authorization


class Device:
    """A signed-in client that echoes its cursor."""

    def __init__(self, client, token):
        self.client = client
        self.token = token
        self.headers = build_authorization(token)
        self.device_id = str(uuid4())
        self.cursor = None

    def post_sync(self, **options):
        return self.client.post("/sync", headers=self.headers, **options)

    def sync(self, **changes):
        body = {"since": self.cursor, "deviceId": self.device_id, "changes": changes}
        response = self.post_sync(json=body)
        assert response.status_code == 200
        self.cursor = response.json["serverTime"]
        return response.json

    def pull_pages(self):
        pages = [self.sync()]
        while pages[-1]["hasMore"]:
            pages.append(self.sync())
        return pages

    def pull_records(self, record_type):
        return [record for page in self.pull_pages() for record in page["changes"][record_type]]


@pytest.fixture
def create_device(app, sign_in):
    return lambda email=EMAIL: Device(app.test_client(), sign_in(email)["token"])


@pytest.fixture
def phone(create_device):
    return create_device()


@pytest.fixture
def tablet(create_device):
    return create_device()


@pytest.fixture
def new_device(create_device):
    """A third device, whose first pull shows all that the server stores."""
    return create_device()


@pytest.fixture
def other_user_device(create_device):
    return create_device("ben@example.com")
