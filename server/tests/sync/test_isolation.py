from tests.sync.records import build_note, build_song, build_tombstone


def test_user_cannot_read_the_records_of_another(phone, other_user_device):
    phone.sync(notes=[build_note()])

    assert other_user_device.pull_records("notes") == []


def test_older_push_with_the_same_id_reveals_nothing(phone, other_user_device):
    phone.sync(notes=[build_note(minute=5, text="Private")])

    response = other_user_device.sync(notes=[build_note(baseUpdatedAt=None)])

    assert response["changes"]["notes"] == []


def test_user_cannot_overwrite_the_record_of_another(phone, tablet, other_user_device):
    phone.sync(notes=[build_note()])

    other_user_device.sync(notes=[build_tombstone(minute=5)])

    assert tablet.pull_records("notes") == [build_note()]


def test_owner_id_is_ignored(phone, tablet, other_user_device, sign_in):
    phone.sync(userSongs=[build_song(ownerId=sign_in("ben@example.com")["userId"])])

    assert tablet.pull_records("userSongs") == [build_song()]
    assert other_user_device.pull_records("userSongs") == []


def test_account_deletion_removes_only_its_records(client, phone, other_user_device, execute_sql):
    phone.sync(notes=[build_note(text="Ana's")])
    other_user_device.sync(notes=[build_note(text="Ben's")])

    client.delete("/account", headers=phone.headers)

    assert execute_sql("SELECT payload ->> 'text' FROM sync_records") == [("Ben's",)]
