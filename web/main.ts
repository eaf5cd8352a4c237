/** The event page's script. The server's HTML and forms work without it. */
import { setUpAnswerForm } from './answerForm';
import { setUpCopyButtons } from './clipboard';
import { setUpDialogs } from './dialog';
import { setUpDraft } from './draft';
import { setUpFieldErrors } from './fieldErrors';
import { setUpForms } from './forms';
import { setUpGridScroll } from './gridScroll';
import { setUpLiveUpdates } from './liveUpdates';
import { setUpOfflineState } from './offline';
import { setUpPrivateLinks } from './privateLink';
import { loadDeferredGrid } from './refresh';
import { setUpSnackbars } from './snackbar';
import { localizeTimes, preloadZoneData } from './times';
import { setUpTimeSettings } from './timeSettings';

function setUpControls(): void {
  setUpSnackbars();
  setUpDialogs();
  setUpForms();
  setUpFieldErrors();
  // The answer form counts what the draft has filled in, so the draft is first.
  setUpDraft();
  setUpAnswerForm();
  setUpTimeSettings();
  setUpCopyButtons();
  setUpOfflineState();
  setUpPrivateLinks();
  loadDeferredGrid(document);

  // Safari on iOS applies :active, the pressed state, only to a page with a touch listener.
  document.addEventListener('touchstart', () => {}, { passive: true });
}

// Each step is a task of its own, so that the page stays responsive on a slow phone.
setTimeout(setUpControls);
setTimeout(preloadZoneData);
setTimeout(() => localizeTimes(document));
// After the times, because a shifted day widens the grid's columns.
setTimeout(setUpGridScroll);
setTimeout(setUpLiveUpdates);
