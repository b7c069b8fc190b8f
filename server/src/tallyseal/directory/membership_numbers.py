"""Recognises labels that ask for a membership number, in all supported languages."""

import re

_MEMBER_STEMS = re.compile(r"m[ei]+mb|adh[eé]r|s[oó]ci[oa]|tessera|mitglied|\blid|człon|legitym")
_NUMBER_STEMS = re.compile(r"n[uú]m|\bn[or]?\b|n\.?[°º]|nr\b|\bid\b|#|cod")


def is_membership_number_label(label: str) -> bool:
    label = label.lower()
    return bool(_MEMBER_STEMS.search(label) and _NUMBER_STEMS.search(label))
