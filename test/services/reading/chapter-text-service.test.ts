import { loadChapterBlocks } from '@/services/reading/chapter-text-service';
import { createFakeDevice } from '@/test/fakes/device';

const JOHN_3 = { bookCode: 'JHN', chapter: 3 };

test('a cached chapter is read without a request', async () => {
  const device = await createFakeDevice();
  const fetchedBlocks = await loadChapterBlocks(device, 'en', JOHN_3);
  expect(await loadChapterBlocks(device, 'en', JOHN_3)).toEqual(fetchedBlocks);
  expect(device.chapterSource.requestCount).toBe(1);
});

test('the cache keeps each translation apart', async () => {
  const device = await createFakeDevice();
  await loadChapterBlocks(device, 'en', JOHN_3);
  expect(JSON.stringify(await loadChapterBlocks(device, 'de', JOHN_3))).toContain('[de JHN 3:1]');
});

test('no request is made while the device is offline', async () => {
  const device = await createFakeDevice();
  device.network.isConnected = false;
  await expect(loadChapterBlocks(device, 'en', JOHN_3)).rejects.toThrow('offline');
  expect(device.chapterSource.requestCount).toBe(0);
});

test('the text is returned when the cache cannot be written', async () => {
  const device = await createFakeDevice();
  device.connection.shouldFail = (statement) => statement.includes('INSERT INTO cachedChapters');
  expect(JSON.stringify(await loadChapterBlocks(device, 'en', JOHN_3))).toContain('[en JHN 3:1]');
});
