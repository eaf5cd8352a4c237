"""Periodic jobs. Each is safe to run in several processes at once."""

from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from supperday.clock import get_system_time
from supperday.dependencies import AppContext
from supperday.erasure import erase_deleted_events
from supperday.notifications.reminders import send_due_reminders


def start_scheduler(context: AppContext) -> BackgroundScheduler:
    """Run each job now, then reminders at the start of every minute and erasure every hour."""
    # With no misfire_grace_time, a job that starts late still runs.
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        send_due_reminders,
        args=(context.session_factory, context.push_dispatcher, context.clock),
        trigger="cron",
        second=0,
        next_run_time=get_system_time(),
    )
    scheduler.add_job(
        erase_deleted_events,
        args=(context.session_factory, context.clock),
        trigger="cron",
        minute=0,
        next_run_time=get_system_time(),
    )
    scheduler.start()
    return scheduler
