from datetime import datetime

from sqlalchemy.orm import Session

from supperday.events.date_range import list_event_dates
from supperday.models import Event
from supperday.responses.access import list_responses
from supperday.results.display_names import assign_display_names
from supperday.results.ranking import rank_tallies, recommend_dates, tally_date
from supperday.results.schemas import Results, ResultsRow
from supperday.time_zones import get_local_date


def build_results(session: Session, event: Event, now: datetime) -> Results:
    today = get_local_date(now, event.tz)
    responses = list_responses(session, event)
    answer_maps = [response.answers for response in responses]
    tallies = [tally_date(event_date, answer_maps) for event_date in list_event_dates(event)]
    ranked_tallies = rank_tallies(tallies, today)
    display_names = assign_display_names([response.name for response in responses])
    return Results(
        revision=event.revision,
        dates=tallies,
        ranked_dates=[tally.date for tally in ranked_tallies],
        recommended_dates=recommend_dates(ranked_tallies, today),
        responses=[
            ResultsRow(
                id=response.id,
                name=response.name,
                display_name=display_name,
                answers=response.answers,
            )
            for response, display_name in zip(responses, display_names, strict=True)
        ],
    )
