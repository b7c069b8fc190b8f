from decimal import Decimal

from tallyseal.billing.models import Offer

INVOICE_PDF = b"%PDF-1.4\n%%EOF\n"


def create_offer(session, organisation, **overrides):
    defaults = {
        "plan_name": "Community",
        "terms": "Twelve months of elections.",
        "amount": Decimal("240.00"),
        "currency": "GBP",
        "invoice_pdf": INVOICE_PDF,
    }
    offer = Offer(organisation_id=organisation.id, **{**defaults, **overrides})
    session.add(offer)
    session.commit()
    return offer
