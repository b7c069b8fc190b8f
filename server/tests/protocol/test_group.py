import pytest

from tallyseal.protocol.discrete_log import DiscreteLogTable
from tallyseal.protocol.exceptions import EncodingError, ProtocolError
from tallyseal.protocol.group import (
    GROUP_ORDER,
    add_points,
    decode_point,
    decode_scalar,
    encode_point,
    multiply_generator,
)

GENERATOR = encode_point(multiply_generator(1))


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(bytes(65), id="identity"),
        pytest.param(multiply_generator(1).format(compressed=True), id="compressed"),
        pytest.param(b"\x06" + GENERATOR[1:], id="hybrid prefix"),
        pytest.param(GENERATOR[:-1] + b"\x00", id="off the curve"),
        pytest.param(b"\x04" + b"\xff" * 64, id="coordinates above the field prime"),
        pytest.param(b"", id="empty"),
    ],
)
def test_decode_point_refuses_other_encodings(data):
    with pytest.raises(EncodingError):
        decode_point(data)


@pytest.mark.parametrize("data", [bytes(32), GROUP_ORDER.to_bytes(32), b"\x01"])
def test_decode_scalar_refuses_values_out_of_range(data):
    with pytest.raises(EncodingError):
        decode_scalar(data)


def test_sum_of_a_point_and_its_negation_is_the_identity():
    assert add_points([multiply_generator(5), multiply_generator(-5)]) is None


def test_sum_may_pass_through_the_identity():
    total = add_points([multiply_generator(5), multiply_generator(-5), multiply_generator(1)])

    assert encode_point(total) == GENERATOR


@pytest.mark.parametrize("max_value", [0, 1, 15, 16, 17])
def test_discrete_log_finds_every_value_up_to_the_bound(max_value):
    table = DiscreteLogTable(max_value)
    expected = list(range(max_value + 1))

    assert [table.find_value(multiply_generator(value)) for value in expected] == expected


def test_discrete_log_refuses_a_value_above_the_bound():
    with pytest.raises(ProtocolError):
        DiscreteLogTable(16).find_value(multiply_generator(17))
