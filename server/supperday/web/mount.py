from fastapi import Depends, FastAPI
from starlette.exceptions import HTTPException

from supperday.web.assets import STATIC_DIRECTORY, STATIC_URL_PATH, ImmutableStaticFiles
from supperday.web.error_pages import handle_routing_error
from supperday.web.routes import event, identity, menu, redirects, response
from supperday.web.security import require_same_origin

# `redirects` is last because it matches every path under an event.
ROUTERS = (event.router, response.router, menu.router, identity.router, redirects.router)


def mount_web_page(api: FastAPI) -> None:
    for router in ROUTERS:
        api.include_router(
            router, include_in_schema=False, dependencies=[Depends(require_same_origin)]
        )
    api.mount(STATIC_URL_PATH, ImmutableStaticFiles(directory=STATIC_DIRECTORY, check_dir=False))
    api.exception_handler(HTTPException)(handle_routing_error)
