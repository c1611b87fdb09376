import activity from './activity.json';
import auth from './auth.json';
import chats from './chats.json';
import common from './common.json';
import events from './events.json';
import items from './items.json';
import keys from './keys.json';
import ludo from './ludo.json';
import nearby from './nearby.json';
import outbox from './outbox.json';
import passkeys from './passkeys.json';
import people from './people.json';
import play from './play.json';
import posts from './posts.json';
import profile from './profile.json';
import quiz from './quiz.json';
import regionalRooms from './regionalRooms.json';
import rewards from './rewards.json';
import roomAudio from './roomAudio.json';
import roomMedia from './roomMedia.json';
import rooms from './rooms.json';
import safety from './safety.json';
import settings from './settings.json';
import shop from './shop.json';
import snake from './snake.json';
import stories from './stories.json';
import watch from './watch.json';

export default {
  activity,
  auth,
  chats,
  common,
  events,
  items,
  keys,
  ludo,
  nearby,
  outbox,
  passkeys,
  people,
  play,
  posts,
  profile,
  quiz,
  regionalRooms,
  rewards,
  roomAudio,
  roomMedia,
  rooms,
  safety,
  settings,
  shop,
  snake,
  stories,
  watch,
};
