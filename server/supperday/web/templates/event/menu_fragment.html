{# Every element of the page that a change to the menu affects. #}
{% include "event/menu.html" %}
{% include "event/menu_summary.html" %}
