"""The limits that users can see. `npm run generate:api` copies them to the app."""

# In code points, after normalisation.
MAX_TITLE_LENGTH = 60
MAX_PLACE_LENGTH = 120
MAX_NAME_LENGTH = 30
MAX_OPTION_LABEL_LENGTH = 60
MAX_NOTE_LENGTH = 140

# Per event.
MAX_DATE_COUNT = 31
MAX_RESPONSE_COUNT = 100
MAX_OPTION_COUNT = 20
MAX_EXTRA_SEAT_COUNT = 50

# Per response.
MAX_GUEST_COUNT = 5
