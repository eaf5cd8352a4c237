"""Requests the web page's routes, and reads their HTML."""

import html
import re
from urllib.parse import parse_qsl, urlsplit

from markupsafe import Markup

ANSWER_FORM = {"name": "Kit", "2027-06-10": "yes"}


def get_page(browser, event, subpath="", **options):
    return browser.get(f"/e/{event.slug}{subpath}", **options)


def post_form(browser, event, subpath, fields=None, **options):
    return browser.post(f"/e/{event.slug}{subpath}", data=fields, **options)


def set_token_cookie(browser, event, token):
    browser.cookies.set("edit_token", token, "supperday.example", f"/e/{event.slug}")


def extract_text(reply):
    """Return the text of the page's body, with white space collapsed."""
    return Markup(reply.text.partition("<body>")[2]).striptags()


def extract_link_query(reply, host):
    """Return the query parameters of the page's first link to `host`."""
    url = re.search(f'href="(https://{re.escape(host)}[^"]*)"', reply.text)[1]
    return dict(parse_qsl(urlsplit(html.unescape(url)).query))


def extract_open_graph(reply):
    tags = re.findall(r'<meta property="og:(\S+)" content="([^"]*)">', reply.text)
    return {name: html.unescape(content) for name, content in tags}
