def assert_error(response, expected_status, expected_code):
    actual = (response.status_code, response.json().get("code") if response.content else None)
    assert actual == (expected_status, expected_code), f"{response.status_code} {response.text}"
