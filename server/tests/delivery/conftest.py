from tests.registration.conftest import api

__all__ = ["api"]
