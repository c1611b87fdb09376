import type { Activity, UserSummary } from '@diwan/contract';

/** One row of the list: the newest activity, and everyone who did the same. */
export interface ActivityGroup extends Activity {
  /** Starts with `actor`. */
  actors: UserSummary[];
}

/** Merges the likes of a post, and its comments. Unread activities stay apart from read ones. */
export function groupActivities(activities: Activity[]): ActivityGroup[] {
  const groups = new Map<string, ActivityGroup>();
  for (const activity of activities) {
    const { id, type, resourceId, isRead, actor } = activity;
    const key = type === 'like' || type === 'comment' ? `${type}/${resourceId}/${isRead}` : id;
    const group = groups.get(key);
    if (group) group.actors.push(actor);
    else groups.set(key, { ...activity, actors: [actor] });
  }
  return [...groups.values()];
}
