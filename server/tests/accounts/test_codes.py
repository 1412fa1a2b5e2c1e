import logging
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.fixtures import EMAIL


def build_wrong_code(code):
    return "000001" if code == "000000" else "000000"


@pytest.fixture
def fail_attempts(request_code, verify_code):
    def request_code_and_fail(attempt_count):
        code = request_code()
        for _ in range(attempt_count):
            assert verify_code(build_wrong_code(code)).status_code == 401
        return code

    return request_code_and_fail


def count_parallel_statuses(verify_code, code, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(verify_code, [code] * request_count)
    return Counter(response.status_code for response in responses)


def test_mailed_code_gives_a_token_and_a_user_id(request_code, verify_code):
    response = verify_code(request_code())

    assert response.status_code == 200
    assert set(response.json) == {"token", "userId"}


def test_email_is_normalized(sign_in):
    assert sign_in(" Ana@Example.COM ")["userId"] == sign_in("ana@example.com")["userId"]


def test_request_answers_alike_for_known_and_unknown_addresses(client, sign_in):
    sign_in("known@example.com")

    known = client.post("/auth/request", json={"email": "known@example.com"})
    unknown = client.post("/auth/request", json={"email": "unknown@example.com"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_wrong_code_is_not_valid(request_code, verify_code):
    response = verify_code(build_wrong_code(request_code()))

    assert (response.status_code, response.json["code"]) == (401, "code_not_valid")


def test_code_of_another_address_is_not_valid(request_code, verify_code):
    assert verify_code(request_code(), "ben@example.com").status_code == 401


@pytest.mark.parametrize(("age", "expected_status"), [("9 minutes", 200), ("10 minutes", 401)])
def test_code_lasts_ten_minutes(request_code, verify_code, execute_sql, age, expected_status):
    code = request_code()
    execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - %s::interval", age)

    assert verify_code(code).status_code == expected_status


def test_code_works_once(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).status_code == 401


def test_new_code_replaces_the_previous_one(request_code, verify_code):
    first_code = request_code()
    second_code = request_code()

    assert verify_code(first_code).status_code == 401
    assert verify_code(second_code).status_code == 200


def test_code_is_stored_as_a_32_byte_hmac(request_code, execute_sql):
    code = request_code()

    [(code_hmac,)] = execute_sql("SELECT code_hmac FROM sign_in_codes")

    assert len(code_hmac) == 32
    assert code.encode() not in code_hmac


def test_code_is_absent_from_the_logs(request_code, verify_code, caplog):
    caplog.set_level(logging.INFO, logger="sqlalchemy.engine")
    caplog.set_level(logging.INFO)

    code = request_code()
    verify_code(code)

    assert "send_sign_in_code" in caplog.text
    assert f"'{code}'" not in caplog.text


def test_fifth_attempt_can_succeed(fail_attempts, verify_code):
    assert verify_code(fail_attempts(4)).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_right_code(fail_attempts, verify_code):
    response = verify_code(fail_attempts(5))

    assert (response.status_code, response.json["code"]) == (429, "too_many_attempts")


def test_new_code_has_new_attempts(fail_attempts, request_code, verify_code):
    fail_attempts(5)

    assert verify_code(request_code()).status_code == 200


def test_ten_failures_lock_the_address_for_new_codes(fail_attempts, request_code, verify_code):
    fail_attempts(5)
    fail_attempts(5)

    assert verify_code(request_code()).status_code == 429


def test_address_is_unlocked_after_a_day(fail_attempts, request_code, verify_code, execute_sql):
    fail_attempts(5)
    fail_attempts(5)
    execute_sql("UPDATE sign_in_codes SET failures_expire_at = failures_expire_at - interval '1d'")

    assert verify_code(request_code()).status_code == 200


def test_parallel_requests_get_five_attempts(request_code, verify_code):
    wrong_code = build_wrong_code(request_code())

    assert count_parallel_statuses(verify_code, wrong_code, 40) == {401: 5, 429: 35}


def test_parallel_requests_get_ten_failures_a_day(fail_attempts, request_code, verify_code):
    fail_attempts(4)
    fail_attempts(4)
    wrong_code = build_wrong_code(request_code())

    assert count_parallel_statuses(verify_code, wrong_code, 40) == {401: 2, 429: 38}


def test_parallel_requests_use_a_code_once(request_code, verify_code):
    assert count_parallel_statuses(verify_code, request_code(), 40) == {200: 1, 401: 39}


def test_address_is_deleted_once_its_code_has_expired(request_code, execute_sql):
    request_code("visitor@example.com")
    execute_sql("UPDATE sign_in_codes SET expires_at = now()")

    request_code()

    assert execute_sql("SELECT email FROM sign_in_codes") == [(EMAIL,)]
