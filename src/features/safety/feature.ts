import { SHEET_SCREEN_OPTIONS, type AppFeature } from '../../navigation/AppFeature';
import { ReportScreen } from './report/ReportScreen';

export const safetyFeature: AppFeature = {
  screens: { Report: { component: ReportScreen, options: SHEET_SCREEN_OPTIONS } },
};
