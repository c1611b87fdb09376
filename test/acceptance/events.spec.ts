import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { eventRoutes } from '@diwan/contract';

import { expect, getButton, getSheetButton, openTab, test } from '../support/browser';
import { denyLocation, locateDevice } from '../support/deviceLocation';
import { BERLIN, createEvent } from '../support/nearby';

const TITLE = 'Newroz in the park';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function fillForm(page: Page, { dayOffset, coordinates }) {
  await getButton(page, 'New event').first().click();
  await getField(page, 'Title').fill('Govend');
  await getButton(page, 'Choose date and time').click();
  await page
    .getByLabel('Date and time', { exact: true })
    .fill(dayjs().add(dayOffset, 'day').format('YYYY-MM-DDT19:30'));
  await getSheetButton(page, 'Done').click();
  await getField(page, 'Place').fill('Tempelhofer Feld');
  await getField(page, 'Coordinates').fill(coordinates);
}

test('a joined event appears under Going', async ({ server, openApp }) => {
  await createEvent(await server.createMember());
  const page = await openApp({
    member: await server.createMember(),
    preparePage: locateDevice(BERLIN),
  });
  await openTab(page, 'Feed');
  await getButton(page, 'Events').click();

  await getButton(page, TITLE).click();
  await getButton(page, 'Join').click();
  await expect(page.getByText(/2\D? people going/)).toBeVisible();
  await getButton(page, 'Back').last().click();
  await openTab(page, 'Going');

  await expect(getButton(page, TITLE)).toBeVisible();
});

test('without the permission, the list follows the chosen city', async ({ server, openApp }) => {
  const creator = await server.createMember();
  await createEvent(creator);
  await createEvent(creator, { title: 'Poetry evening', coordinates: { lat: 36.19, lng: 44.01 } });
  const page = await openApp({ member: creator, path: 'events', preparePage: denyLocation });
  await getButton(page, 'Use my location').click();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();

  await getButton(page, 'Choose a city').click();
  await getSheetButton(page, 'Erbil').click();
  await expect(getButton(page, 'Poetry evening')).toBeVisible();
  await getButton(page, 'Erbil').first().click();
  await getField(page, 'Search cities').fill('berl');
  await getSheetButton(page, 'Berlin').click();

  await expect(getButton(page, TITLE)).toBeVisible();
  await expect(getButton(page, 'Poetry evening')).toBeHidden();
});

test('an event is created from pasted coordinates', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp({ member, path: 'events' });
  await fillForm(page, { dayOffset: 3, coordinates: '52,4735, 13,4039' });

  await getButton(page, 'Publish event').click();

  await expect(getButton(page, 'Edit event')).toBeVisible();
  expect((await member.call(eventRoutes.listGoing, { query: {} })).items).toMatchObject([
    { title: 'Govend', coordinates: { lat: 52.4735, lng: 13.4039 } },
  ]);
});

test('a past time and ambiguous coordinates keep the form', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember(), path: 'events' });
  await fillForm(page, { dayOffset: -1, coordinates: '52,13' });

  await getButton(page, 'Publish event').click();

  await expect(page.getByText('That time has already passed')).toBeVisible();
  await expect(page.getByText("It isn't clear where the first number ends")).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('Govend');
});

test('the creator edits an event', async ({ server, openApp }) => {
  const creator = await server.createMember();
  const page = await openApp({ member: creator, path: `event/${(await createEvent(creator)).id}` });

  await getButton(page, 'Edit event').click();
  await getField(page, 'Place').fill('Tiergarten');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Tiergarten')).toBeVisible();
});

test('the creator cancels an event', async ({ server, openApp }) => {
  const creator = await server.createMember();
  const page = await openApp({ member: creator, path: `event/${(await createEvent(creator)).id}` });

  await getButton(page, 'More').click();
  await getSheetButton(page, 'Cancel event').click();
  await page
    .getByRole('dialog', { name: 'Cancel this event?' })
    .getByRole('button', { name: 'Cancel event' })
    .click();

  await expect(page.getByText('The organizer cancelled this event.')).toBeVisible();
});
