/** The parts that posts, comments and stories share. */
export { AuthorLink } from './AuthorLink';
export { ContentMenu } from './ContentMenu';
export { HiddenLabel, SuspensionNotice, useIsSuspended } from './notices';
export { removePageItems, updatePageItems } from './pages';
