import { addDelegatedListener } from './dom';
import { showError, showSuccess } from './snackbar';

export function setUpCopyButtons(): void {
  addDelegatedListener('click', '[data-copy]', async (button) => {
    const { copy: text = '', successMessage = '', failureHint = '' } = button.dataset;
    try {
      await navigator.clipboard.writeText(text);
      showSuccess(successMessage);
    } catch {
      // Browsers allow it only over HTTPS, and some chat apps' browsers never do.
      showError(`This browser won’t let us copy. ${failureHint}`);
    }
  });
}
