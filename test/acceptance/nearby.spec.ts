import type { Page } from '@playwright/test';

import { snapToCell } from '@diwan/contract';

import { expect, getButton, getSheetButton, openTab, test } from '../support/browser';
import { denyLocation, locateDevice } from '../support/deviceLocation';
import { BERLIN, NORTH_BERLIN, shareLocation } from '../support/nearby';

/** 5 km is the fourth of the slider's thirteen steps. */
async function setRadiusToFiveKm(page: Page) {
  const slider = page.getByRole('slider', { name: 'Distance' });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: (width * 3) / 12, y: height / 2 } });
  await expect(page.getByText(/Up to 5 km/)).toBeVisible();
}

test('a member 3.2 km away shows as 4 km until they hide @check-6', async ({ server, openApp }) => {
  const neighbour = await server.createMember({ displayName: 'Baran' });
  const neighbourPage = await openApp({
    member: neighbour,
    path: 'nearby',
    preparePage: locateDevice(NORTH_BERLIN),
  });
  await getButton(neighbourPage, 'Show me in Nearby').click();
  await neighbourPage.getByRole('switch', { name: 'Hide me' }).waitFor();
  const page = await openApp({
    member: await server.createMember(),
    preparePage: locateDevice(BERLIN),
  });
  await openTab(page, 'Feed');
  await getButton(page, 'Nearby').click();
  await getButton(page, 'Show me in Nearby').click();
  await setRadiusToFiveKm(page);
  await expect(getButton(page, 'Baran')).toBeVisible();
  await expect(page.getByText(/^\D?4\D? km$/)).toBeVisible();

  await neighbourPage.getByRole('switch', { name: 'Hide me' }).click();
  await getButton(neighbourPage, 'Show me in Nearby').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Nearby').click();

  await expect(page.getByText('Nobody here yet')).toBeVisible();
  await expect(getButton(page, 'Baran')).toBeHidden();
});

test('only the centre of the cell leaves the device', async ({ server, openApp }) => {
  const position = { lat: 52.5201, lng: 13.4049 };
  const page = await openApp({
    member: await server.createMember(),
    path: 'nearby',
    preparePage: locateDevice(position),
  });
  const upload = page.waitForRequest(request => request.method() === 'PUT');

  await getButton(page, 'Show me in Nearby').click();

  expect((await upload).postDataJSON()).toEqual({ cell: snapToCell(position), version: 0 });
});

test('blocking removes a member from the list', async ({ server, openApp }) => {
  const member = await server.createMember();
  await shareLocation(member, BERLIN);
  await shareLocation(await server.createMember({ displayName: 'Baran' }), NORTH_BERLIN);
  const page = await openApp({ member, path: 'nearby' });

  await getButton(page, 'Baran').click();
  await getSheetButton(page, /^Block/).click();

  await expect(page.getByText('Nobody here yet')).toBeVisible();
});

test('a denied permission leads to the list by region', async ({ server, openApp }) => {
  await shareLocation(await server.createMember({ displayName: 'Hêvî', region: 'basur' }), BERLIN);
  const page = await openApp({
    member: await server.createMember(),
    path: 'nearby',
    preparePage: denyLocation,
  });

  await getButton(page, 'Show me in Nearby').click();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await getButton(page, 'Browse by region').click();
  await page.getByRole('radio', { name: 'Başûr' }).click();

  await expect(getButton(page, 'Hêvî')).toBeVisible();
});
