import { screen } from 'expo-router/testing-library';

import {
  doublePressControl,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/app';
import { failPhotoWrites, insertReceiptWithPhoto, listPhotoContents } from '../support/receipts';
import { createTestEnvironment, type TestEnvironment } from '../support/testEnvironment';

const TEXT_LABEL = 'What did they say?';

async function startReceipt(text = 'Good call') {
  const environment = await renderApp('trial', '/receipt/new');
  await typeText(TEXT_LABEL, text);
  return environment;
}

async function pickPhoto({ fakes }: TestEnvironment) {
  fakes.photoPicker.state.setState({ nextBase64: btoa('new') });
  await pressControl('Add a photo');
}

describe('text', () => {
  it('saves a win without surrounding whitespace', async () => {
    const { listRows } = await startReceipt('  Sent it\n');
    await pressControl('Win', 'radio');

    await pressControl('Save Receipt');

    expect(listRows('receipts')).toMatchObject([{ text: 'Sent it', kind: 'win', photoUri: null }]);
  });

  it('makes one record from a double tap on Save', async () => {
    const { listRows } = await startReceipt();

    await doublePressControl('Save Receipt');

    expect(listRows('receipts')).toHaveLength(1);
  });

  it.each([
    ['Add a few words first.', ' '],
    ['This is 1 character too long.', 'a'.repeat(2001)],
  ])('blocks Save with "%s"', async (expectedError, text) => {
    const { listRows } = await startReceipt(text);

    await pressControl('Save Receipt');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(listRows('receipts')).toEqual([]);
  });

  it('stays in the form after a failed write', async () => {
    const { fakes } = await startReceipt();
    fakes.faults.setState({ database: 'readOnly' });

    await pressControl('Save Receipt');

    expect(screen.getByText(/^That didn’t save/)).toBeVisible();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Good call');
  });

  it('of a new receipt survives a killed process', async () => {
    const environment = await startReceipt();

    await relaunchApp(environment, '/receipt/new');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Good call');
  });

  it('of an edit survives a killed process', async () => {
    const environment = await createTestEnvironment('trial');
    const { id } = await insertReceiptWithPhoto(environment);
    await launchApp(environment, `/receipt/${id}/edit`);
    await typeText('What went well?', 'Sent it twice');

    await relaunchApp(environment, `/receipt/${id}/edit`);

    expect(screen.getByLabelText('What went well?')).toHaveDisplayValue('Sent it twice');
  });

  it('is not restored after a save', async () => {
    const environment = await startReceipt();
    await pressControl('Save Receipt');

    await relaunchApp(environment, '/receipt/new');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('');
  });

  it('is erased when the user discards it', async () => {
    const { listRows } = await startReceipt();
    await pressControl('Close');

    await pressControl('Discard changes');

    expect(listRows('unsaved_forms')).toEqual([]);
  });
});

describe('a photo', () => {
  it('still shows after the documents directory has moved', async () => {
    const environment = await startReceipt();
    const { photoPicker, photoStorage } = environment.fakes;
    await pickPhoto(environment);
    await pressControl('Save Receipt');
    const [fileName] = await photoStorage.listFileNames();
    photoPicker.state.setState({ nextBase64: null });
    photoStorage.getUri = (name) => `file:///moved/${name}`;

    await relaunchApp(environment, '/journal?section=receipts');

    expect(screen.getByLabelText('Attached photo').props.source).toMatchObject([
      { uri: `file:///moved/${fileName}` },
    ]);
  });

  it('is copied into storage, so that it outlives the picked file', async () => {
    const environment = await startReceipt();
    await pickPhoto(environment);

    await pressControl('Save Receipt');

    expect(listPhotoContents(environment)).toEqual(['new']);
  });

  it('leaves no file when the form is discarded', async () => {
    const environment = await renderApp('trial', '/receipt/new');
    await pickPhoto(environment);
    await pressControl('Close');

    await pressControl('Discard changes');

    expect(listPhotoContents(environment)).toEqual([]);
  });

  it('stays when choosing another is canceled', async () => {
    const environment = await startReceipt();
    await pickPhoto(environment);
    environment.fakes.photoPicker.state.setState({ nextBase64: null });

    await pressControl('Change photo');

    expect(screen.getByLabelText('Attached photo')).toBeVisible();
  });

  it('can be removed from a saved receipt', async () => {
    const environment = await createTestEnvironment('trial');
    const { id } = await insertReceiptWithPhoto(environment);
    await launchApp(environment, `/receipt/${id}/edit`);
    await pressControl('Remove photo');

    await pressControl('Save Receipt');

    expect(environment.listRows('receipts')).toMatchObject([{ photoUri: null }]);
  });

  it('that fails to open is reported', async () => {
    const { fakes } = await startReceipt();
    fakes.photoPicker.state.setState({ isFailing: true });

    await pressControl('Add a photo');

    expect(screen.getByText(/^That photo didn’t open/)).toBeVisible();
  });

  it('that fails to open does not block saving the text', async () => {
    const { fakes, listRows } = await startReceipt();
    fakes.photoPicker.state.setState({ isFailing: true });
    await pressControl('Add a photo');

    await pressControl('Save Receipt');

    expect(listRows('receipts')).toMatchObject([{ text: 'Good call', photoUri: null }]);
  });

  it('that cannot be written is reported after the text is saved', async () => {
    const environment = await startReceipt();
    await pickPhoto(environment);
    failPhotoWrites(environment);

    await pressControl('Save Receipt');

    expect(
      screen.getByText('Your words are saved, but the photo couldn’t be added.'),
    ).toBeOnTheScreen();
  });

  it('that no receipt references is deleted at launch', async () => {
    const environment = await createTestEnvironment('trial');
    await environment.fakes.photoStorage.writePhoto('orphan.jpg', Uint8Array.of(1));

    await launchApp(environment);

    expect(listPhotoContents(environment)).toEqual([]);
  });
});

describe('a photo picked after Android destroyed the activity', () => {
  async function interruptPicker() {
    const environment = await startReceipt();
    await pressControl('Add a photo');
    environment.fakes.photoPicker.state.setState({ pendingBase64: btoa('pending') });
    return environment;
  }

  it('returns to the form that opened the picker', async () => {
    const environment = await interruptPicker();
    await relaunchApp(environment, '/receipt/new');

    await pressControl('Save Receipt');

    expect(listPhotoContents(environment)).toEqual(['pending']);
  });

  it('does not replace the photo of another receipt', async () => {
    const environment = await interruptPicker();
    const { id } = await insertReceiptWithPhoto(environment);
    await relaunchApp(environment, `/receipt/${id}/edit`);

    await pressControl('Save Receipt');

    expect(listPhotoContents(environment)).toEqual(['old']);
  });
});
