import { router } from 'expo-router';

import { DAY_MS } from '@/constants/time';
import { STARTER_PLANS } from '@/content/starterPlans';

import { advanceClock, pressAnswer, pressControl, runAndFlush, typeText } from './app';
import { fillQuickLog, FOLLOW_UP_CARD } from './journal';
import { FEAR_QUESTION, saveFearThroughSos } from './sos';
import type { TestEnvironment } from './testEnvironment';

/** A fictional phone number, so that the safety plan's number field accepts it too. */
export const MARKER = '2025550187';

async function openRoute(route: string) {
  await runAndFlush(() => router.navigate(route));
}

async function typeMarker(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await typeText(label, MARKER);
  }
}

async function submitForm(route: string, labels: (string | RegExp)[], buttonName: string) {
  await openRoute(route);
  await typeMarker(...labels);
  await pressControl(buttonName);
}

async function saveAnsweredEpisode(environment: TestEnvironment) {
  await pressControl('Log');
  await fillQuickLog();
  await pressControl('My own');
  await typeMarker('A person, place or situation');
  await pressControl('Add trigger');
  await typeMarker('Note (optional)');
  await pressControl('Save');
  await typeMarker(FEAR_QUESTION);
  await pressAnswer('Done');

  await advanceClock(environment, 3 * DAY_MS);
  await pressControl(FOLLOW_UP_CARD);
  await pressControl('It didn’t happen', 'radio');
  await typeMarker('Note (optional)');
  await pressControl('Add to my evidence');
  await pressAnswer('Done');
}

async function saveCheckIn() {
  await pressControl('Good', 'radio');
  await pressControl(/^Today feels good/);
  await typeMarker('A line about the day (optional)');
  await pressControl('Save');
}

async function savePhotoReceipt({ fakes }: TestEnvironment) {
  fakes.photoPicker.state.setState({ nextBase64: btoa(MARKER) });
  fakes.fileTransfer.state.setState({ imageCacheFiles: [Buffer.from(MARKER)] });
  await openRoute('/receipt/new');
  await typeMarker('What did they say?');
  await pressControl('Add a photo');
  await pressControl('Save Receipt');
}

async function signIn({ fakes }: TestEnvironment) {
  const email = `${MARKER}@example.com`;
  await openRoute('/settings/account');
  await typeText('Email', email);
  await pressControl('Email me a code');
  await typeText('6-digit code', fakes.api.state.getState().codesByEmail[email]);
}

/** Starts on Home, types MARKER into every form that stores text, and exports the result. */
export async function enterMarkerInEveryForm(environment: TestEnvironment) {
  await saveAnsweredEpisode(environment);
  await saveCheckIn();
  await saveFearThroughSos(MARKER);
  await savePhotoReceipt(environment);
  await submitForm('/evidence/new', ['What are you afraid will happen?'], 'Save prediction');
  await submitForm('/drawer/new', ['To (optional)', 'Your message'], 'Park it');
  await pressControl(/^20 minutes/);
  await submitForm('/slips/new', [/^I give myself permission/], 'Save slip');
  await submitForm(`/plans/${STARTER_PLANS.tone.id}/edit`, ['Step 1'], 'Save plan');
  await submitForm('/safety-plan/personal_contacts', ['Name 1', 'Phone number 1'], 'Save');
  await submitForm('/settings/profile/copingStatement', ['A line to yourself'], 'Save');
  await signIn(environment);
  await environment.insertRows('article_reads', [
    { id: 'worries', readAt: new Date().toISOString() },
  ]);

  // This text stays unsaved.
  await openRoute('/drawer/new');
  await typeMarker('Your message');

  await openRoute('/settings/export');
  await pressControl(/^Text only/, 'radio');
  await pressControl('Export as JSON');
}

/** Returns the name of each storage location that contains MARKER. */
export function listMarkerLocations({ fakes, keyValueEntries, sqlite }: TestEnvironment) {
  const { temporaryFiles, imageCacheFiles } = fakes.fileTransfer.state.getState();
  const contents = {
    database: Buffer.from(sqlite.exportBytes()),
    keyValueStorage: JSON.stringify([...keyValueEntries]),
    photos: Object.values(fakes.photoStorage.state.getState().base64ByFileName).map(atob).join(),
    temporaryFiles: Buffer.concat(temporaryFiles),
    imageCaches: Buffer.concat(imageCacheFiles),
    notifications: JSON.stringify(fakes.notifier.state.getState()),
  };
  return Object.keys(contents).filter((name) => contents[name].includes(MARKER));
}
