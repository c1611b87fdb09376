import { SHEET_SCREEN_OPTIONS, type AppFeature } from '../../navigation/AppFeature';
import { ReportScreen } from './report/ReportScreen';
import { ReviewConsoleScreen } from './review/ReviewConsoleScreen';
import { SuspensionNotice } from './SuspensionNotice';

export const safetyFeature: AppFeature = {
  Runtime: SuspensionNotice,
  screens: {
    Report: { component: ReportScreen, options: SHEET_SCREEN_OPTIONS },
    ReviewConsole: { component: ReviewConsoleScreen, path: 'review' },
  },
};
