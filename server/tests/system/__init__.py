import pytest

pytest.register_assert_rewrite("tests.system.election_driver")
