"""Refusals that only the web page has. They never reach the API, so they have no error code."""


class PageError(Exception):
    status_code: int
    user_message: str


class CrossSiteRequestError(PageError):
    status_code = 403
    user_message = "That came from another site, so nothing was saved"


class DateNotFoundError(PageError):
    status_code = 404
    user_message = "That date isn’t part of this event"
