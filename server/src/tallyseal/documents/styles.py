from typing import Literal, NamedTuple

NAVY = "#0f2f57"
PRIMARY = "#1769c9"
PALE_BLUE = "#c5dbf5"
TEXT_SECONDARY = "#5f6368"
DIVIDER = "#e5e5e5"
SUCCESS = "#1b7a34"

LINE_SPACING = 1.25


class TextStyle(NamedTuple):
    family: Literal["sans", "serif-text", "mono"]
    # In points.
    size: float
    colour: str = NAVY
    is_bold: bool = False
    letter_spacing: float = 0

    @property
    def line_height(self) -> float:
        return self.size * LINE_SPACING


class Box(NamedTuple):
    """A rectangle in points, from the page's top left corner."""

    x: float
    y: float
    width: float
    height: float
