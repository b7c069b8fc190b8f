"""The key of an election without a board, encrypted under ELECTION_KEY_SECRET."""

import secrets
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from sqlalchemy import delete
from sqlalchemy.orm import Session

from tallyseal.core.settings import get_settings
from tallyseal.protocol.configuration import ElectionKey
from tallyseal.protocol.election_key import build_server_key
from tallyseal.protocol.group import decode_scalar, encode_scalar, generate_scalar
from tallyseal.results.models import ServerKey

_NONCE_SIZE = 12


def create_server_key(session: Session, election_id: UUID) -> ElectionKey:
    """Generate and store a private key, and return the public part for the configuration."""
    private_key = generate_scalar()
    nonce = secrets.token_bytes(_NONCE_SIZE)
    ciphertext = _derive_cipher(election_id).encrypt(nonce, encode_scalar(private_key), None)
    session.add(ServerKey(election_id=election_id, encrypted_private_key=nonce + ciphertext))
    return build_server_key(election_id, private_key)


def read_private_key(session: Session, election_id: UUID) -> int:
    """Raises InvalidTag if ELECTION_KEY_SECRET has changed since Publish."""
    data = session.get_one(ServerKey, election_id).encrypted_private_key
    nonce, ciphertext = data[:_NONCE_SIZE], data[_NONCE_SIZE:]
    return decode_scalar(_derive_cipher(election_id).decrypt(nonce, ciphertext, None))


def delete_server_key(session: Session, election_id: UUID) -> None:
    session.execute(delete(ServerKey).filter_by(election_id=election_id))


def _derive_cipher(election_id: UUID) -> AESGCM:
    secret = get_settings().election_key_secret.get_secret_value().encode()
    info = f"tallyseal/server-key/{election_id}".encode()
    return AESGCM(HKDF(SHA256(), length=32, salt=None, info=info).derive(secret))
