export { findReportableComment, setCommentHidden } from './commentService';
export { listFollowerIds, selectRecentAuthors } from './followedAuthors';
export type { ReportableContent } from './postRepository';
export { findReportablePost, setPostHidden } from './postService';
export { registerPosts } from './register';
