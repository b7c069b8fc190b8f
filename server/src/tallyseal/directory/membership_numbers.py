"""Recognises labels that ask for a membership number, in all supported languages."""

import re

from tallyseal.core.search import fold_text

_MEMBER_STEMS = re.compile(r"m[ei]+mb|adh[eé]r|s[oó]ci[oa]|tessera|mitglied|\blid|człon|legitym")
_NUMBER_STEMS = re.compile(r"n[uú]m|\bn[or]?\b|n\.?[°º]|nr\b|\bid\b|#|cod")
# These make "Number of members" and "Member phone number" other numbers.
_OTHER_NUMBER_WORDS = re.compile(r"phon|fon|\btel|mobi|handy|hous|hau?s|huis|post|bank|members\b")


def is_membership_number_label(label: str) -> bool:
    label = label.lower()
    has_stems = _MEMBER_STEMS.search(label) and _NUMBER_STEMS.search(label)
    return bool(has_stems) and not _OTHER_NUMBER_WORDS.search(fold_text(label))
