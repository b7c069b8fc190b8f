"""The three seals and the hash of the ballots. Every hash is passed and returned as hex."""

from collections.abc import Iterable
from hashlib import sha256

from tallyseal.protocol.hashing import compute_hash


def compute_config_seal(configuration_json: str) -> str:
    return sha256(configuration_json.encode()).hexdigest()


def compute_roll_seal(credential_hashes: Iterable[str]) -> str:
    return sha256(_concatenate_sorted(credential_hashes)).hexdigest()


def compute_ballots_hash(receipt_hashes: Iterable[str]) -> str:
    return compute_hash("ballots", _concatenate_sorted(receipt_hashes)).hex()


def compute_results_hash(tally_json: str, config_seal: str, roll_seal: str) -> str:
    return sha256(tally_json.encode() + bytes.fromhex(config_seal + roll_seal)).hexdigest()


def _concatenate_sorted(hashes: Iterable[str]) -> bytes:
    return bytes.fromhex("".join(sorted(hashes)))
