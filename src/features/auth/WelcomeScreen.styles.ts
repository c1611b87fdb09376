import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
  },
  controls: { paddingTop: 72, paddingHorizontal: 20, paddingBottom: theme.spacing.xs },
  brand: { alignItems: 'center', paddingTop: '15%', paddingHorizontal: theme.spacing.md },
  languages: { flexWrap: 'wrap' },
  language: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: theme.size.touchTarget,
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: theme.color.glass,
  },
  languageSelected: { borderColor: theme.color.accent },
  rulesLink: { minHeight: theme.size.touchTarget, justifyContent: 'center' },
  underline: { textDecorationLine: 'underline' },
}));
