import { getButton, getSheetButton } from '../support/browser';
import { denyLocation, locateDevice } from '../support/deviceLocation';
import { BERLIN } from '../support/nearby';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('nearby', async ({ openApp, t, capture, getSeededMember }) => {
  const member = await getSeededMember('rojin');
  const deniedPage = await openApp({ member, path: 'nearby', preparePage: denyLocation });
  await getButton(deniedPage, t('nearby.optIn.confirm')).waitFor();
  await capture(deniedPage, 'nearby-1-opt-in');
  await getButton(deniedPage, t('nearby.optIn.confirm')).click();
  await getButton(deniedPage, t('common.openSystemSettings')).waitFor();
  await capture(deniedPage, 'nearby-3-denied');
  await getButton(deniedPage, t('nearby.browseByRegion')).click();
  await getButton(deniedPage, 'Zozan').waitFor();
  await capture(deniedPage, 'nearby-4-region');

  const page = await openApp({ member, path: 'nearby', preparePage: locateDevice(BERLIN) });
  await getButton(page, t('nearby.optIn.confirm')).click();
  await getButton(page, 'Zozan').waitFor();
  await capture(page, 'nearby-2-list');
});

defineScreenshots('events', async ({ openApp, t, capture, getSeededMember }) => {
  const page = await openApp({
    member: await getSeededMember('rojin'),
    path: 'events',
    preparePage: locateDevice(BERLIN),
  });
  await getButton(page, 'Govend for beginners').waitFor();
  await capture(page, 'events-1-list');
  await getButton(page, 'Govend for beginners').click();
  await getButton(page, t('events.join')).waitFor();
  await capture(page, 'events-2-detail');
  await getButton(page, t('common.back')).last().click();

  await page.getByRole('tab', { name: t('events.going') }).click();
  await getButton(page, 'Kurmancî conversation café').click();
  await getButton(page, t('events.edit')).waitFor();
  await capture(page, 'events-3-own');
  await page.getByText(t('events.namesForYou')).click();
  await getButton(page, 'Baran').waitFor();
  await capture(page, 'events-4-attendees');

  const newPage = await openApp({ member: await getSeededMember('newal'), path: 'events' });
  await getButton(newPage, t('events.city.choose')).waitFor();
  await capture(newPage, 'events-5-origin');
  await getButton(newPage, t('events.city.choose')).click();
  await getSheetButton(newPage, t('events.cities.afrin')).waitFor();
  await capture(newPage, 'events-6-cities');
  await getSheetButton(newPage, t('events.cities.afrin')).click();
  await newPage.getByText(t('events.empty.title')).waitFor();
  await newPage.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(newPage, 'events-7-empty');

  await getButton(newPage, t('events.create')).first().click();
  await newPage.getByRole('textbox', { name: t('events.form.coordinates') }).fill('52,13');
  await capture(newPage, 'events-8-form');
  await getButton(newPage, t('events.form.publish')).click();
  await newPage.getByText(t('events.form.startRequired')).waitFor();
  await capture(newPage, 'events-9-form-errors');
});
