import type { Page } from '@playwright/test';

import { test } from './screenshotTest';
import type { STORAGE_MODES } from '../fakes/faults';
import { tapSlider } from '../playwright/journal';

const FEAR_QUESTION = 'What are you afraid will happen next?';
const LONG_TEXT = 'I kept going over what was said and how I could have answered. '.repeat(12);

function setDatabaseMode(page: Page, mode: (typeof STORAGE_MODES)[number]): Promise<void> {
  return page.evaluate((database) => window.leewardFakes.faults.setState({ database }), mode);
}

test('Quick Log', async ({ app, page, captureScreen }) => {
  await app.open('/journal?section=evidence', 'onboarded');
  await captureScreen('evidence-empty-free');
  await app.press('Episodes', 'radio');
  await captureScreen('episodes-empty');
  await app.press('Log an episode');
  await captureScreen('log-blank');
  await app.press('The wait', 'radio');
  await tapSlider(app.getControl('How strong?', 'slider'), 7);
  await app.press('My own');
  await app.typeText('A person, place or situation', 'My manager');
  await app.press('Add trigger');
  await captureScreen('log-filled');
  await app.press('My own');
  await captureScreen('log-custom-trigger');
  await app.press('Delete My manager');
  await captureScreen('log-delete-trigger');
  await app.press('Close sheet');
  await app.typeText('Note (optional)', LONG_TEXT.repeat(3));
  await page.getByText('Too long to save').scrollIntoViewIfNeeded();
  await captureScreen('log-note-too-long');
  await app.typeText('Note (optional)', LONG_TEXT);
  await setDatabaseMode(page, 'readOnly');
  await app.press('Save');
  await captureScreen('log-save-failed');
  await setDatabaseMode(page, 'ok');
  await app.press('Save');
  await app.getControl(FEAR_QUESTION, 'textbox').waitFor();
  await captureScreen('log-fear-question');
  await app.typeText(FEAR_QUESTION, LONG_TEXT);
  await app.press('Close');
  await captureScreen('log-fear-discard');
  await app.relaunch('/');
  await app.getControl(/^Pick up where you left off/).scrollIntoViewIfNeeded();
  await captureScreen('log-unsaved-fear-card');
  await app.press(/^Pick up where you left off/);
  await app.answer('Done');
  await app.press('Evidence');
  await captureScreen('evidence-long-text-free');
  await app.press(/I feared/);
  await captureScreen('episode-long-text');
});

test('episodes', async ({ app, page, captureScreen }) => {
  await app.open('/journal', 'sample');
  await captureScreen('episodes-list');
  await app.typeText('Search your notes', "he's");
  await captureScreen('episodes-search');
  await app.typeText('Search your notes', '100%');
  await captureScreen('episodes-search-empty');
  await app.press('Clear search');
  await app.press(/^No reply Wed, 9:20/);
  await captureScreen('episode-no-fear');
  await app.press('Back');
  await app.press(/^Criticism Mon, 10:40/);
  await captureScreen('episode-answered');
  await app.press('Remove the fear');
  await captureScreen('episode-remove-fear');
  await app.press('Keep it');
  await app.press('Edit episode');
  await captureScreen('episode-edit');
  await app.typeText('Date', '2027-02-01');
  await app.getControl('What you feared (optional)', 'textbox').scrollIntoViewIfNeeded();
  await captureScreen('episode-edit-future-date');
  await app.press('Close');
  await app.press('Discard changes');
  await setDatabaseMode(page, 'failing');
  await app.press('Back');
  await captureScreen('episodes-error');
  await setDatabaseMode(page, 'hanging');
  await app.press('Evidence', 'radio');
  await captureScreen('evidence-loading');
});

test('a delete that locks a Patterns card', async ({ app, page, captureScreen }) => {
  await app.open('/journal?section=evidence', 'trial');
  await captureScreen('evidence-empty');
  await app.press('Episodes', 'radio');
  for (const category of ['No reply', 'The wait', 'Left out']) {
    await app.press('Log an episode');
    await app.press(category, 'radio');
    await tapSlider(app.getControl('How strong?', 'slider'), 6);
    await app.press('Save');
    await app.answer('Done');
  }
  await app.press(/^Left out/);
  await app.press('Delete episode');
  await captureScreen('episode-delete-relock');
  const episodeUrl = page.url();
  await app.press('Delete');
  await page.getByText('2 episodes').waitFor();
  await captureScreen('episode-deleted');
  await app.relaunch(episodeUrl);
  await app.getControl('Go back').waitFor();
  await captureScreen('episode-missing');
});

test('follow-ups and Evidence', async ({ app, captureScreen }) => {
  await app.open('/', 'sample');
  await app.getControl(/^What actually happened/).scrollIntoViewIfNeeded();
  await captureScreen('follow-up-card');
  await app.press('Evidence');
  await captureScreen('evidence-list');
  await app.getControl(/done with me/).scrollIntoViewIfNeeded();
  await captureScreen('evidence-list-answered');
  await app.press('Add a prediction');
  await captureScreen('evidence-new');
  await app.press('Close');
  await app.press(/I feared “No one will come/);
  await captureScreen('evidence-edit');
  await app.press('Delete prediction');
  await captureScreen('evidence-delete');
  await app.press('Keep it');
  await app.press('Close');
  await app.press(/^Answer: They’ve already/);
  await captureScreen('follow-up-question');
  await app.press('It happened', 'radio');
  await app.press('Add to my evidence');
  await captureScreen('follow-up-happened');
  await app.answer('Done');
  await app.press(/I feared “They’ve already/);
  await app.press(/^Change answer/);
  await app.press('Partly', 'radio');
  await app.press('Update my evidence');
  await captureScreen('follow-up-partly');
  await app.answer('Done');
  await app.press(/^Change answer/);
  await app.press('It didn’t happen', 'radio');
  await app.typeText('Note (optional)', 'They called this morning. Second interview on Tuesday.');
  await captureScreen('follow-up-note');
  await app.press('Update my evidence');
  await captureScreen('follow-up-didnt');
});

test('Evidence without Plus', async ({ app, page, captureScreen }) => {
  await app.open('/journal?section=evidence', 'expired');
  await app.getControl(/I feared “No one will come/).waitFor();
  await captureScreen('evidence-expired');
  await app.press(/I feared “No one will come/);
  await app.getControl('Save prediction').waitFor();
  // With no purchase and no cached entitlement, the user has never subscribed.
  await page.evaluate(() => {
    const { state } = window.leewardFakes.billing;
    state.setState(state.getInitialState());
    localStorage.removeItem('leeward.entitlement');
  });
  await app.relaunch(page.url());
  await app.getControl('See Leeward Plus').waitFor();
  await captureScreen('evidence-read-only');
});

test('10,000 episodes', async ({ app, page, captureScreen }) => {
  await app.open('/journal', 'large');
  await page.getByText('10,000 episodes').waitFor();
  await captureScreen('episodes-many');
});
