import type { Page } from '@playwright/test';
import type { SamplePageId } from '../../dev/sample-pages/samplePages';
import { type AppSettings, changeSettings, openApp } from '../support/app';
import { defineScreenState } from '../support/defineScreenState';
import { pickPhotoFile, pickSamplePage } from '../support/photoLibrary';
import { tapButton } from '../support/tapButton';
import { expect } from '../support/test';

const RECOGNITION_TIMEOUT = { timeout: 45_000 };

async function openScan(page: Page, settings: AppSettings = {}) {
  await openApp(page, { sample: 1, ...settings });
  await tapButton(page, 'Scan');
}

async function recognizeSamplePage(page: Page, pageId: SamplePageId) {
  await tapButton(page, 'Choose from photos');
  await pickSamplePage(page, pageId);
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible(RECOGNITION_TIMEOUT);
}

async function openReview(page: Page, pageId: SamplePageId) {
  await openScan(page);
  await recognizeSamplePage(page, pageId);
}

function getLineInput(page: Page, lineNumber: number) {
  return page.getByRole('textbox', { name: `Line ${lineNumber}` });
}

defineScreenState('camera', async (page) => {
  await openScan(page, { cameraPage: 'project' });
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

defineScreenState('camera denied', async (page) => {
  await openScan(page, { cameraPermission: 'denied' });
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

defineScreenState('camera blocked', async (page) => {
  await openScan(page, { cameraPermission: 'blocked' });
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

defineScreenState('camera failed', async (page) => {
  await page.route('**/sample-pages/*.jpg', (route) => route.abort());
  await openScan(page);
  await expect(page.getByText('The camera isn’t working')).toBeVisible();
});

defineScreenState('recognition', async (page) => {
  await openScan(page, { recognizer: 'hangs' });
  await tapButton(page, 'Take photo');
  await expect(page.getByRole('progressbar', { name: 'Reading your list' })).toBeVisible();
});

defineScreenState('no text', async (page) => {
  await openScan(page, { recognizer: 'no-text' });
  await tapButton(page, 'Take photo');
  await expect(page.getByText('No list found')).toBeVisible();
});

defineScreenState('recognition failed', async (page) => {
  await openScan(page, { recognizer: 'throws' });
  await tapButton(page, 'Take photo');
  await expect(page.getByText('That page couldn’t be read')).toBeVisible();
});

defineScreenState('recognition timed out', async (page) => {
  await page.clock.install();
  await openScan(page, { recognizer: 'hangs' });
  await tapButton(page, 'Take photo');
  await expect(async () => {
    await page.clock.fastForward('00:30');
    await expect(page.getByText('Reading took too long')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

defineScreenState('corrupt file', async (page) => {
  await openScan(page);
  await tapButton(page, 'Choose from photos');
  await pickPhotoFile(page, { name: 'list.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') });
  await expect(page.getByRole('heading', { name: 'That photo didn’t open' })).toBeVisible();
});

defineScreenState('review', async (page) => {
  await openReview(page, 'project');
  await getLineInput(page, 4).tap();
  await expect(page.getByRole('button', { name: 'Outdent' })).toBeVisible();
});

defineScreenState('review of a rescan', async (page) => {
  await openReview(page, 'project');
  await tapButton(page, /^Import/);
  await tapButton(page, 'Scan');
  await recognizeSamplePage(page, 'project-updated');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByText('Already done in Work')).toBeVisible();
});

defineScreenState('review with nothing new', async (page) => {
  await openReview(page, 'project');
  await tapButton(page, /^Import/);
  await tapButton(page, 'Scan');
  await recognizeSamplePage(page, 'project');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByText('Nothing new on this page')).toBeVisible();
});

defineScreenState('review of an illegible page', async (page) => {
  await page.setContent('<pre style="font: 64px/2 sans-serif">4 N 1 = 25 ce\nE = Ls 30 a MN</pre>');
  const buffer = await page.screenshot();
  await openScan(page);
  await tapButton(page, 'Choose from photos');
  await pickPhotoFile(page, { name: 'list.png', mimeType: 'image/png', buffer });
  await expect(page.getByText('This page was hard to read')).toBeVisible(RECOGNITION_TIMEOUT);
});

defineScreenState('review of more than 100 lines', async (page) => {
  await openScan(page, { recognizer: '100-lines' });
  await tapButton(page, 'Take photo');
  await expect(page.getByText('4 lines left out')).toBeVisible(RECOGNITION_TIMEOUT);
});

defineScreenState('review with suggestions and a long line', async (page) => {
  await openReview(page, 'list');
  await getLineInput(page, 1).fill('Buy oat milk tomorrow');
  await getLineInput(page, 2).fill('Call the dentist Friday 3pm');
  await page.getByRole('checkbox', { name: /^Schedule Call the dentist/ }).tap();
  await getLineInput(page, 3).fill('Water the plants on the balcony and in the kitchen. '.repeat(4));
  await expect(page.getByText('over the limit of 200')).toBeVisible();
});

defineScreenState('review discard dialog', async (page) => {
  await openReview(page, 'list');
  await getLineInput(page, 1).fill('Buy soy milk');
  await tapButton(page, 'Close');
  await expect(page.getByText('Discard this scan?')).toBeVisible();
});

defineScreenState('review after a failed import', async (page) => {
  await openReview(page, 'list');
  await changeSettings(page, { storage: 'writes-fail' });
  await tapButton(page, /^Import/);
  await expect(page.getByText('That could not be saved')).toBeVisible();
});
