from functools import partial

from fastapi import APIRouter, Request, Response

from supperday.dependencies import CurrentTime
from supperday.events.cached_reads import serve_cached_read
from supperday.results.schemas import Results
from supperday.results.service import build_results

router = APIRouter()


@router.get("/events/{slug}/results", operation_id="getResults", response_model=Results)
def get_results(slug: str, request: Request, now: CurrentTime) -> Response:
    return serve_cached_read(request, slug, now, partial(build_results, now=now))
