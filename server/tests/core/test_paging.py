import base64

import pytest
from sqlalchemy import select

from tallyseal.access.models import Organisation
from tallyseal.core.errors import InvalidInputError
from tallyseal.core.paging import PageRequest, fetch_page
from tests.access.factories import create_organisation


def fetch_ids(session, cursor=None, descending=False):
    return fetch_page(
        session,
        select(Organisation.id),
        PageRequest(cursor, limit=2),
        order_by=[Organisation.name, Organisation.created_at],
        descending=descending,
        build_item=lambda row: row[0],
    )


@pytest.mark.parametrize("descending", [False, True])
def test_pages_cover_every_row_once_despite_equal_names(session, descending):
    ids = [create_organisation(session, name=name).id for name in "ABBC"]

    first_page = fetch_ids(session, descending=descending)
    last_page = fetch_ids(session, first_page.next_cursor, descending)

    assert first_page.items + last_page.items == (ids[::-1] if descending else ids)
    assert last_page.next_cursor is None


@pytest.mark.parametrize(
    "content", [b"\xff", b"1", b'["A"]', b'["A", "noon"]', rb'["\u0000", "2027-01-01T00:00Z"]']
)
def test_forged_cursor_is_invalid_input(session, content):
    with pytest.raises(InvalidInputError):
        fetch_ids(session, base64.urlsafe_b64encode(content).decode())
