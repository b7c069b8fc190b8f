from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.errors import AccessError
from tallyseal.access.models import Account
from tallyseal.accounts.errors import AccountError
from tallyseal.accounts.models import SignUp
from tallyseal.accounts.passwords import is_password_correct
from tallyseal.core.errors import ApiError
from tallyseal.core.rate_limits import RateLimit

# The tightest limit is per address and IP, so that one attacker cannot lock the owner out.
ADDRESS_AND_IP_LIMIT = RateLimit("sign_in_per_address_and_ip", "10 per 15 minutes")
ADDRESS_LIMIT = RateLimit("sign_in_per_address", "100 per hour")
IP_LIMIT = RateLimit("sign_in_per_ip", "100 per 15 minutes", is_per_ip=True)


def authenticate_account(session: Session, email: str, password: str, client_ip: str) -> Account:
    """Return the account of `email`. Every refusal costs two hashes, known address or not."""
    address_and_ip = f"{email} {client_ip}"
    IP_LIMIT.consume(client_ip)
    ADDRESS_AND_IP_LIMIT.consume(address_and_ip)
    ADDRESS_LIMIT.consume(email)

    account, sign_up_password_hash = session.execute(
        select(Account, SignUp.password_hash).outerjoin(SignUp).where(Account.email == email)
    ).first() or (None, None)
    if is_password_correct(password, account.password_hash if account else None) and account:
        ADDRESS_AND_IP_LIMIT.reset(address_and_ip)
        ADDRESS_LIMIT.reset(email)
        return account
    if is_password_correct(password, sign_up_password_hash):
        raise ApiError(
            HTTPStatus.FORBIDDEN, AccessError.EMAIL_NOT_VERIFIED, "The address is not verified"
        )
    raise ApiError(
        HTTPStatus.FORBIDDEN, AccountError.SIGN_IN_FAILED, "The address or the password is wrong"
    )
