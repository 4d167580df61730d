import type { AppPage, OpenOptions } from '../support/appPage';

/** One state of one screen. Each gets a screenshot and an accessibility scan. */
export interface ScreenState {
  /** Kebab case, starting with the screen's name. */
  name: string;
  /** Also captured on the small phone and on tablets. */
  isCapturedAtAllSizes?: boolean;
  openOptions?: OpenOptions;
  /** Matches console output that the state causes on purpose. */
  expectedProblem?: RegExp;
  /** Leads from the opened app to the state, and waits until it shows. */
  enter(app: AppPage): Promise<void>;
}
