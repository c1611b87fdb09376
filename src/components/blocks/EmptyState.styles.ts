import { createStyles } from '../../theme';

export const useStyles = createStyles(() => ({
  container: { flexGrow: 1 },
  texts: { maxWidth: 320 },
}));
