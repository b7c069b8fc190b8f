"""Reasons for which the protocol refuses a message."""


class ProtocolError(ValueError):
    """A message breaks the protocol."""


class EncodingError(ProtocolError):
    """A point, scalar or list does not have the specified encoding or length."""


class BallotRuleError(ProtocolError):
    """A ballot's offices or option lists break the ballot rules."""


class ProofError(ProtocolError):
    """A well-formed zero-knowledge proof does not verify."""


class CommitmentCountError(ProtocolError):
    """A board package does not hold exactly `threshold` commitments."""
