"""Shanks's baby-step giant-step search for a small discrete logarithm."""

import math

from tallyseal.protocol.exceptions import ProtocolError
from tallyseal.protocol.group import Point, add_points, encode_point, multiply_generator


class DiscreteLogTable:
    def __init__(self, max_value: int) -> None:
        self._max_value = max_value
        self._stride = math.isqrt(max_value) + 1
        self._giant_step = multiply_generator(-self._stride)
        self._baby_steps = {
            encode_point(multiply_generator(value)): value for value in range(self._stride)
        }

    def find_value(self, point: Point) -> int:
        """Return the value in 0..max_value with value·G = `point`."""
        for offset in range(0, self._max_value + 1, self._stride):
            remainder = self._baby_steps.get(encode_point(point))
            if remainder is not None and offset + remainder <= self._max_value:
                return offset + remainder
            point = add_points([point, self._giant_step])
        raise ProtocolError(f"the point is not a multiple of G in 0..{self._max_value}")
