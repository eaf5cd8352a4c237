"""Reads the documented error body."""


def get_error(reply):
    """Return the reply's status code and error code."""
    return reply.status_code, reply.json().get("code")


def get_field_errors(reply):
    """Return the `fieldErrors` of a reply that must be a validation failure."""
    assert get_error(reply) == (422, "validation_failed"), reply.text
    return reply.json()["fieldErrors"]
