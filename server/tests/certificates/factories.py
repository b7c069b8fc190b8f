from tests.access.factories import build_auth_headers


def settle_tie(client, organiser, election, *names):
    office = election.offices[0]
    option_ids = [str(candidate.id) for candidate in office.candidates if candidate.name in names]
    return client.post(
        f"/elections/{election.id}/tie-settlements",
        headers=build_auth_headers(organiser),
        json={"officeId": str(office.id), "electedOptionIds": option_ids, "statement": "By lot"},
    )
