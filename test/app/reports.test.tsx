import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '@/test/fakes/device';
import { launchApp, queryControl, tapControl, typeText } from '@/test/support/app-driver';
import {
  createOnboardedDevice,
  type OnboardedOptions,
  seedDay,
  seedMonth,
  seedRole,
} from '@/test/support/seed';

async function createDeviceWithDecember(options?: OnboardedOptions) {
  const device = await createOnboardedDevice({ now: '2027-01-02T10:00', ...options });
  await seedMonth(device, '2026-12', '46:45');
  return device;
}

async function sendFromPrompt(device: FakeDevice) {
  await launchApp(device);
  await tapControl('Send');
  await tapControl('Send report');
}

async function exportPdf(device: FakeDevice) {
  await launchApp(device);
  await tapControl(/Service year 2026\/2027/);
  await tapControl('Export PDF');
  return device.pdfPrinter.printJobs[0]?.html ?? '';
}

describe('monthly report', () => {
  test('sends exactly the previewed text in two taps from the prompt', async () => {
    const device = await createDeviceWithDecember({ role: 'regular', settings: { name: 'Anna' } });
    await sendFromPrompt(device);
    const expected =
      'Field service report\nAnna\nDecember 2026 · Regular Pioneer\n' +
      'Shared in the ministry: Yes\nHours: 46\nPlacements: 0\nBible studies: 0';
    expect(device.shareSheet.sharedTexts).toEqual([expected]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('removes the prompt once the report is sent', async () => {
    await sendFromPrompt(await createDeviceWithDecember());
    await tapControl('Back');
    expect(screen.queryByText('December’s report is ready')).toBeNull();
  });

  test('opens on December on 2 January while its report is unsent', async () => {
    await launchApp(await createDeviceWithDecember());
    await tapControl('Report');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  test('opens on the current month when last month has no activity', async () => {
    await launchApp(await createOnboardedDevice());
    await tapControl('Report');
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test('stays unsent when the share sheet is dismissed', async () => {
    const device = await createDeviceWithDecember();
    device.shareSheet.textOutcome = 'dismissed';
    await sendFromPrompt(device);
    expect(queryControl('Sent')).not.toBeChecked();
  });

  test('asks whether it was sent when the system does not tell', async () => {
    const device = await createDeviceWithDecember();
    device.shareSheet.textOutcome = 'unknown';
    await sendFromPrompt(device);
    await tapControl('Mark as sent');
    expect(screen.getByText('Sent on 2 January')).toBeOnTheScreen();
  });

  test('can be unmarked as sent', async () => {
    await sendFromPrompt(await createDeviceWithDecember());
    await tapControl('Sent');
    expect(queryControl('Send report')).toBeOnTheScreen();
  });

  test('says that its figures changed since it was sent', async () => {
    const device = await createDeviceWithDecember({ role: 'regular' });
    await sendFromPrompt(device);
    await seedDay(device, '2026-12-20', { minutes: 60 });
    expect(await screen.findByText(/have changed since.*Sent: 46 h/)).toBeOnTheScreen();
  });

  test('sends the number of different studies that the user confirms', async () => {
    const device = await createDeviceWithDecember();
    for (const day of [10, 11, 12, 13]) await seedDay(device, `2026-12-${day}`, { studies: 1 });
    await sendFromPrompt(device);
    expect(device.shareSheet.sharedTexts).toEqual([]);
    await tapControl('Increase: Bible studies');
    await tapControl('Confirm and send');
    expect(device.shareSheet.sharedTexts).toEqual([expect.stringContaining('Bible studies: 2')]);
  });

  test('reports participation that is set by hand', async () => {
    await launchApp(await createOnboardedDevice());
    await tapControl('Report');
    await tapControl('Shared in the ministry');
    expect(screen.getByText(/Shared in the ministry: Yes/)).toBeOnTheScreen();
  });

  test('adds remarks to the preview', async () => {
    await launchApp(await createOnboardedDevice());
    await tapControl('Report');
    await tapControl(/^Remarks/);
    await typeText('Shown at the end of your report', 'Away for two weeks');
    await tapControl('Save');
    expect(screen.getByText(/Remarks: Away for two weeks/)).toBeOnTheScreen();
  });
});

describe('service year PDF', () => {
  test('acceptance 6: the share sheet gets a PDF with the name and each month and role', async () => {
    const device = await createOnboardedDevice({
      role: 'regular',
      settings: { name: 'Anna Keller' },
    });
    await seedRole(device, 'auxiliary', '2027-03', true);
    const text = (await exportPdf(device)).replace(/(<[^>]+>|\s)+/g, ' ');

    expect(device.shareSheet.sharedFiles).toEqual([
      {
        fileName: 'Service year 2026-2027.pdf',
        mimeType: 'application/pdf',
        source: { uri: 'file:///cache/print-1.pdf' },
      },
    ]);
    expect(text).toContain('Anna Keller');
    expect(text.match(/\w+ 202\d \w+ Pioneer/g)).toEqual([
      'September 2026 Regular Pioneer',
      'October 2026 Regular Pioneer',
      'November 2026 Regular Pioneer',
      'December 2026 Regular Pioneer',
      'January 2027 Regular Pioneer',
      'February 2027 Regular Pioneer',
      'March 2027 Auxiliary Pioneer',
      'April 2027 Regular Pioneer',
      'May 2027 Regular Pioneer',
      'June 2027 Regular Pioneer',
      'July 2027 Regular Pioneer',
      'August 2027 Regular Pioneer',
    ]);
  });

  test('escapes markup in the name', async () => {
    const device = await createOnboardedDevice({ settings: { name: '<b>Zoë & "Jo"</b>' } });
    expect(await exportPdf(device)).toContain('&lt;b&gt;Zoë &amp; &quot;Jo&quot;&lt;/b&gt;');
  });

  test('has no name line without a name', async () => {
    expect(await exportPdf(await createOnboardedDevice())).not.toContain('class="name"');
  });

  test.each([
    ['DE', { width: 595, height: 842 }],
    ['US', { width: 612, height: 792 }],
  ])('uses the paper size of region %s', async (regionCode, expected) => {
    const device = await createOnboardedDevice({ preferences: { regionCode } });
    await exportPdf(device);
    expect(device.pdfPrinter.printJobs[0]?.paperSize).toEqual(expected);
  });

  test('says that an export failed and allows another', async () => {
    const device = await createOnboardedDevice();
    device.shareSheet.isFailing = true;
    await exportPdf(device);
    expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
    expect(queryControl('Export PDF')).toBeEnabled();
  });
});
