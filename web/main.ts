/** The event page's script. The server's HTML and forms work without it. */
import { setUpAnswerForm } from './answerForm';
import { setUpCopyButtons } from './clipboard';
import { setUpDialogs } from './dialog';
import { setUpFieldErrors } from './fieldErrors';
import { setUpForms } from './forms';
import { setUpLiveUpdates } from './liveUpdates';
import { setUpOfflineState } from './offline';
import { setUpPrivateLinks } from './privateLink';
import { loadDeferredGrid } from './refresh';
import { setUpSnackbars } from './snackbar';
import { getDeviceZone, localizeTimes } from './times';
import { setUpTimeSettings } from './timeSettings';

setUpSnackbars();
setUpDialogs();
setUpForms();
setUpFieldErrors();
setUpAnswerForm();
setUpTimeSettings();
setUpCopyButtons();
setUpOfflineState();
setUpPrivateLinks();
setUpLiveUpdates();
loadDeferredGrid(document);

// Safari on iOS applies :active, the pressed state, only to a page with a touch listener.
document.addEventListener('touchstart', () => {}, { passive: true });

// The first use of Intl loads the browser's zone data. Separate tasks keep the page responsive.
setTimeout(getDeviceZone);
setTimeout(() => localizeTimes(document));
