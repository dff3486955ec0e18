import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeDevice } from '@/test/fakes/device';
import { findControl, launchApp, tapControl, typeText } from '@/test/support/app-driver';
import { openBibleTab, performAccessibilityAction } from '@/test/support/bible-driver';

async function openPlanSetup() {
  await openBibleTab();
  await tapControl('Choose a plan');
}

async function typeLength(days: string) {
  await tapControl('Custom');
  await tapControl('Days: 365');
  await typeText('Days', days);
  await tapControl('Done');
}

async function openBookOrder() {
  await tapControl(/^Custom order/);
  await tapControl(/^Book order/);
}

async function reachPlanStep() {
  await launchApp(await createFakeDevice());
  for (let step = 0; step < 3; step += 1) await tapControl('Continue');
}

test('acceptance 7: a continuous one-year plan that starts today lists 4 chapters', async () => {
  await openPlanSetup();
  await tapControl(/^Continuous/);
  await tapControl('1 year');
  await tapControl('Save');
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
  expect(screen.getByText('Genesis 1–4')).toBeOnTheScreen();
});

test('the preview shows the pace and the end date', async () => {
  await openPlanSetup();
  await tapControl('2 years');
  expect(screen.getByText('1–2 chapters a day')).toBeOnTheScreen();
  expect(screen.getByText('From today until 12 January 2029')).toBeOnTheScreen();
});

test('a screen reader is told the new pace', async () => {
  await openPlanSetup();
  await tapControl('2 years');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1–2 chapters a day');
});

test('the book order lists all 66 books', async () => {
  await openPlanSetup();
  await openBookOrder();
  expect(await findControl('Position 66: Revelation')).toBeOnTheScreen();
});

test('a custom length is saved', async () => {
  await openPlanSetup();
  await typeLength('180');
  await tapControl('Save');
  expect(screen.getByText('Day 1 of 180')).toBeOnTheScreen();
});

test('a length under 30 days is refused', async () => {
  await openPlanSetup();
  await typeLength('29');
  expect(screen.getByText('Enter a whole number from 30 to 1825.')).toBeOnTheScreen();
});

test('Greek Scriptures first starts with Matthew', async () => {
  await openPlanSetup();
  await tapControl(/^Greek Scriptures \(New Testament\) first/);
  await tapControl('Save');
  expect(screen.getByText('Matthew 1–4')).toBeOnTheScreen();
});

test('leaving a changed plan asks first', async () => {
  await openPlanSetup();
  await tapControl('3 years');
  await tapControl('Back');
  expect(await findControl('Discard changes')).toBeOnTheScreen();
});

test('a screen reader action moves a book', async () => {
  await openPlanSetup();
  await openBookOrder();
  await performAccessibilityAction('Position 2: Exodus', 'up');
  await tapControl('Back');
  await tapControl('Save');
  expect(screen.getByText('Exodus 1–4')).toBeOnTheScreen();
});

test('onboarding saves a plan in the order that was chosen by tapping', async () => {
  await reachPlanStep();
  await openBookOrder();
  await tapControl('Position 8: Ruth');
  await tapControl('Move to the start');
  await tapControl('Done');
  await tapControl('Get started');
  await tapControl('Bible');
  expect(screen.getByText('Ruth 1–4')).toBeOnTheScreen();
});

test('onboarding can skip the plan', async () => {
  await reachPlanStep();
  await tapControl('Skip for now');
  await tapControl('Bible');
  expect(await findControl('Choose a plan')).toBeOnTheScreen();
});
