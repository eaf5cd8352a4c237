from jinja2 import Environment, PackageLoader, StrictUndefined

from supperday import formatting
from supperday.attendance.service import DIETARY_NEEDS
from supperday.errors import DatesChangedError
from supperday.product_limits import MAX_GUEST_COUNT, MAX_NOTE_LENGTH, MAX_OPTION_COUNT
from supperday.web import assets, avatars, links

FUNCTIONS = (
    assets.get_asset_path,
    assets.load_stylesheet,
    avatars.get_avatar_color_index,
    avatars.get_initial,
    formatting.format_count,
    formatting.format_date_range,
    formatting.format_day,
    formatting.format_head_count,
    formatting.format_instant,
    formatting.format_relative_day,
    formatting.format_zone_city,
    links.build_app_url,
    links.build_directions_url,
    links.build_google_calendar_url,
    links.build_outlook_calendar_url,
)

environment = Environment(
    loader=PackageLoader("supperday.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
environment.globals.update(
    {function.__name__: function for function in FUNCTIONS},
    DATES_CHANGED_MESSAGE=DatesChangedError.user_message,
    DIETARY_NEEDS=DIETARY_NEEDS,
    MAX_GUEST_COUNT=MAX_GUEST_COUNT,
    MAX_NOTE_LENGTH=MAX_NOTE_LENGTH,
    MAX_OPTION_COUNT=MAX_OPTION_COUNT,
)


def render_template(template_name: str, **variables: object) -> str:
    return environment.get_template(template_name).render(variables)
