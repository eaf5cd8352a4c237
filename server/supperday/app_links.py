"""The association files with which iOS and Android verify that share links open the app."""

from typing import Any

from fastapi import APIRouter, HTTPException

from supperday.dependencies import AppSettings

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, Any]:
    if settings.apple_team_id is None:
        raise HTTPException(404, "SUPPERDAY_APPLE_TEAM_ID is not set")
    app_id = f"{settings.apple_team_id}.{settings.app_id}"
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/e/*"}]}]}}


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> list[dict[str, Any]]:
    if not settings.android_cert_fingerprints:
        raise HTTPException(404, "SUPPERDAY_ANDROID_CERT_FINGERPRINTS is not set")
    # On Android, the app's intent filter restricts the paths.
    target = {
        "namespace": "android_app",
        "package_name": settings.app_id,
        "sha256_cert_fingerprints": settings.android_cert_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
