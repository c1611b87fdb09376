import { peopleRoutes, type Page, type Person } from '@diwan/contract';

import { updateCachedQueries } from '../../api';

const PERSON_LIST_ROUTES = [
  peopleRoutes.listFollowers,
  peopleRoutes.listFollowing,
  peopleRoutes.listFriends,
  peopleRoutes.listFollowRequests,
  peopleRoutes.listSuggestions,
  peopleRoutes.searchPeople,
];

export function omitUser<Item extends { id: string }>(
  page: Page<Item>,
  userId: string,
): Page<Item> {
  return { ...page, items: page.items.filter(item => item.id !== userId) };
}

export function updateCachedPerson(userId: string, changes: Partial<Person>): void {
  const updatePerson = <Item extends Person>(person: Item): Item =>
    person.id === userId ? { ...person, ...changes } : person;

  updateCachedQueries(peopleRoutes.getProfile, updatePerson);
  for (const route of PERSON_LIST_ROUTES)
    updateCachedQueries(route, page => ({ ...page, items: page.items.map(updatePerson) }));
}

export function removeCachedPerson(userId: string): void {
  const input = { params: { userId }, query: {} };
  for (const route of PERSON_LIST_ROUTES)
    updateCachedQueries(route, page => omitUser(page, userId));
  updateCachedQueries(peopleRoutes.getProfile, () => undefined, input);
  updateCachedQueries(peopleRoutes.listFollowers, () => undefined, input);
  updateCachedQueries(peopleRoutes.listFollowing, () => undefined, input);
}
