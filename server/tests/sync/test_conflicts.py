import pytest

from tests.sync.records import build_note, build_song, build_time, build_tombstone

DIVIDER = "\n\n--- From another device ---\n\n"
BASE_TIME = build_time(0)


@pytest.fixture(autouse=True)
def store_base_versions(phone, tablet):
    phone.sync(notes=[build_note(baseUpdatedAt=None)], userSongs=[build_song(baseUpdatedAt=None)])
    tablet.sync()


def push_note(device, minute, text, base=BASE_TIME):
    return device.sync(notes=[build_note(minute=minute, text=text, baseUpdatedAt=base)])


def push_song(device, minute, body, base=BASE_TIME, **overrides):
    song = build_song(minute=minute, body=body, baseUpdatedAt=base, **overrides)
    return device.sync(userSongs=[song])


def pull_note_text(device):
    [note] = device.pull_records("notes")
    return note.get("text")


def pull_songs(device):
    songs = device.pull_records("userSongs")
    return sorted((song["title"], song["body"]) for song in songs if not song["deleted"])


def test_edit_of_the_stored_note_replaces_it(tablet, new_device):
    push_note(tablet, 1, "Slower")

    assert pull_note_text(new_device) == "Slower"


@pytest.mark.parametrize(
    ("tablet_minute", "expected_text"),
    [(3, f"Louder{DIVIDER}Slower"), (2, f"Slower{DIVIDER}Louder"), (1, f"Slower{DIVIDER}Louder")],
)
def test_losing_note_is_appended(phone, tablet, new_device, tablet_minute, expected_text):
    push_note(phone, 2, "Slower")
    response = push_note(tablet, tablet_minute, "Louder")

    assert response["changes"]["notes"][0]["text"] == expected_text
    assert pull_note_text(new_device) == expected_text


def test_note_created_on_two_devices_keeps_both_texts(tablet, new_device):
    push_note(tablet, 1, "Louder", base=None)

    assert pull_note_text(new_device) == f"Louder{DIVIDER}Capo 2"


def test_lines_that_the_winner_contains_are_not_appended(phone, tablet, new_device):
    push_note(phone, 1, "Slower")
    push_note(tablet, 2, "Slower\nLouder")

    assert pull_note_text(new_device) == "Slower\nLouder"


def test_part_of_a_line_does_not_count_as_contained(phone, tablet, new_device):
    push_note(phone, 1, "End on A")
    push_note(tablet, 2, "End on Am")

    assert pull_note_text(new_device) == f"End on Am{DIVIDER}End on A"


def test_retried_note_is_not_appended_after_a_later_edit(phone, tablet, new_device):
    push_note(phone, 1, "Slower")
    push_note(tablet, 2, "Louder", base=build_time(1))

    push_note(phone, 1, "Slower")

    assert pull_note_text(new_device) == "Louder"


def test_device_does_not_conflict_with_itself_after_a_lost_response(tablet, new_device):
    push_note(tablet, 1, "Slow")
    push_note(tablet, 2, "Slower")

    assert pull_note_text(new_device) == "Slower"


def test_edit_made_without_seeing_a_merge_keeps_the_merged_text(phone, tablet, new_device):
    push_note(phone, 1, "Slower")
    push_note(tablet, 2, "Louder")

    push_note(tablet, 3, "Louder\nTwice", base=build_time(2))

    assert pull_note_text(new_device) == f"Louder\nTwice{DIVIDER}Slower"


def test_note_without_a_base_is_plain_last_write_wins(tablet, new_device):
    tablet.sync(notes=[build_note(minute=1, text="Louder")])

    assert pull_note_text(new_device) == "Louder"


def test_merged_note_over_the_limit_is_whole_and_can_be_edited(phone, tablet, new_device):
    push_note(phone, 1, "a" * 5000)
    [merged_note] = push_note(tablet, 2, "b" * 5000)["changes"]["notes"]

    push_note(tablet, 3, merged_note["text"].replace(DIVIDER, ""), merged_note["updatedAt"])

    assert pull_note_text(new_device) == "b" * 5000 + "a" * 5000


def test_delete_of_the_stored_note_deletes_it(tablet, new_device):
    tablet.sync(notes=[build_tombstone(minute=1, baseUpdatedAt=BASE_TIME)])

    assert pull_note_text(new_device) is None


def test_delete_keeps_note_text_that_it_has_not_seen(phone, tablet, new_device):
    push_note(phone, 1, "Slower")
    tablet.sync(notes=[build_tombstone(minute=2, baseUpdatedAt=BASE_TIME)])

    assert pull_note_text(new_device) == "Slower"


def test_edit_of_the_stored_song_replaces_it(tablet, new_device):
    push_song(tablet, 1, "[C]High")

    assert pull_songs(new_device) == [("Tide", "[C]High")]


@pytest.mark.parametrize(
    ("tablet_minute", "winning_body", "losing_body"), [(3, "[D]", "[C]"), (1, "[C]", "[D]")]
)
def test_losing_song_is_copied(phone, tablet, new_device, tablet_minute, winning_body, losing_body):
    push_song(phone, 2, "[C]")
    push_song(tablet, tablet_minute, "[D]")

    assert pull_songs(new_device) == [("Tide", winning_body), ("Tide (conflict copy)", losing_body)]


def test_retry_adds_no_second_copy(phone, tablet, new_device):
    push_song(phone, 2, "[C]")
    push_song(tablet, 1, "[D]")
    push_song(tablet, 1, "[D]")

    assert pull_songs(new_device) == [("Tide", "[C]"), ("Tide (conflict copy)", "[D]")]


def test_equal_edits_add_no_copy(phone, tablet, new_device):
    push_song(phone, 1, "[C]")
    push_song(tablet, 2, "[C]")

    assert pull_songs(new_device) == [("Tide", "[C]")]


def test_song_edit_that_loses_to_a_delete_is_copied(phone, tablet, new_device):
    phone.sync(userSongs=[build_tombstone(minute=2, baseUpdatedAt=BASE_TIME)])
    push_song(tablet, 1, "[D]")

    assert pull_songs(new_device) == [("Tide (conflict copy)", "[D]")]


def test_copy_of_a_song_with_the_longest_title_can_be_pushed(phone, tablet):
    push_song(phone, 1, "[C]", title="t" * 200)
    [copy] = push_song(tablet, 2, "[D]")["changes"]["userSongs"]

    response = tablet.sync(userSongs=[copy | {"updatedAt": build_time(3)}])

    assert copy["title"] == "t" * 200 + " (conflict copy)"
    assert response["rejected"] == []


def test_edit_of_the_song_that_lost_a_tie_keeps_the_winner(phone, tablet, new_device):
    push_song(phone, 1, "Slower")
    push_song(tablet, 1, "Louder")

    push_song(tablet, 2, "Louder still", base=build_time(1))

    assert "Slower" in [body for _, body in pull_songs(new_device)]
