import io

from pypdf import PdfReader


def read_pages(content):
    return PdfReader(io.BytesIO(content)).pages


def extract_text(content):
    """Return the text of all pages without white space, which line wrapping changes."""
    return remove_white_space("".join(page.extract_text() for page in read_pages(content)))


def remove_white_space(text):
    return "".join(text.split())


def list_link_urls(content):
    annotations = [item for page in read_pages(content) for item in page.annotations or []]
    return [annotation.get_object()["/A"]["/URI"] for annotation in annotations]
