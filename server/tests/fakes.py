from datetime import datetime


class FakeClock:
    def __init__(self, iso_instant):
        self.set_time(iso_instant)

    def __call__(self):
        return self.now

    def set_time(self, iso_instant):
        self.now = datetime.fromisoformat(iso_instant)
