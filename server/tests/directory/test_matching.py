from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st

from tallyseal.directory.imports.matching import StoredMember, plan_import
from tallyseal.directory.imports.rows import MemberRow

keys = st.tuples(st.sampled_from("abcde"), st.sampled_from([None, "1", "2", "3", "4", "5"]))
directories = st.lists(keys, unique_by=(lambda key: key[0], lambda key: key[1] or key[0]))


@settings(max_examples=500)
@given(directories, st.lists(keys, max_size=6))
def test_any_plan_keeps_addresses_and_numbers_unique(member_keys, row_keys):
    members = {uuid4(): key for key in member_keys}
    rows = [MemberRow(index, "", *key, None, []) for index, key in enumerate(row_keys)]

    plan = plan_import(rows, [StoredMember(member_id, *key) for member_id, key in members.items()])

    for row_number, member_id in plan.member_ids.items():
        email, number = row_keys[row_number]
        stored_number = members[member_id][1] if member_id else None
        members[member_id or uuid4()] = (email, number or stored_number)
    numbers = [number for _, number in members.values() if number]
    updated_ids = list(filter(None, plan.member_ids.values()))
    assert len({email for email, _ in members.values()}) == len(members)
    assert len(set(numbers)) == len(numbers)
    assert len(set(updated_ids)) == len(updated_ids)
    assert len(plan.member_ids) + plan.skipped_count == len(rows)
