from enum import auto

from tallyseal.core.errors import ErrorCode


class DirectoryError(ErrorCode):
    DIRECTORY_FULL = auto()
    TOO_MANY_CUSTOM_COLUMNS = auto()
    MEMBER_SELECTION_CHANGED = auto()
    IMPORT_NEEDS_EMAIL_COLUMN = auto()
    FILE_EMPTY = auto()
    FILE_IS_WORKBOOK = auto()
    FILE_IS_PDF = auto()
    FILE_IS_IMAGE = auto()
    FILE_NOT_CSV = auto()
    FILE_ENCODING_UNKNOWN = auto()
    FILE_HAS_NO_ADDRESSES = auto()
    FILE_HAS_UNCLOSED_QUOTE = auto()
    FILE_ROW_TOO_LONG = auto()
    FILE_HAS_TOO_MANY_ROWS = auto()
    FILE_HAS_TOO_MANY_COLUMNS = auto()
    # Field errors.
    MEMBER_EMAIL_IN_USE = auto()
    MEMBERSHIP_NUMBER_IN_USE = auto()
    CUSTOM_LABEL_REPEATED = auto()
