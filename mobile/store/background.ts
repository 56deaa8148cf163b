import { ApiError } from '../data/Api';
import { reduxStore } from './store';
import { reasonOf, showProblem } from './toasts';

/**
 * Runs work that the user did not ask for and that will be tried again. The sync loop already reports
 * a server that cannot be reached, and work cut short by signing out is of no interest.
 */
export async function inBackground(work: () => Promise<unknown>) {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof ApiError) && reduxStore.getState().session.status === 'signedIn')
      showProblem(reasonOf(error));
  }
}
