import { DAILY_UPLOAD_LIMIT } from '@ponleu/server/documents/upload-limit';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { renderBlankPhoto } from '../../dev/scenario/scenario';
import type { UserClient } from '../../dev/scenario/user-client';
import { test } from '../support/api-test';
import {
  countStoredFiles,
  createImage,
  downloadPhoto,
  getUploadRefusal,
  SELFIE,
  uploadPhoto,
} from '../support/photos';
import type { TestServer } from '../support/test-server';

const MAX_PHOTO_BYTES = 8 * 2 ** 20;

async function createFileFirstForm(fields: Record<string, string>) {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await renderBlankPhoto())]), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return form;
}

async function renderPaddedPhoto(byteCount: number) {
  return Buffer.concat([await renderBlankPhoto()], byteCount);
}

async function findSelfieId(borrower: UserClient) {
  const { items } = await borrower.callRoute('listDocuments', {});
  return items.find(({ kind }) => kind === 'selfie').id;
}

async function requestSelfieRetake(server: TestServer) {
  const { borrower, application } = await server.createApplication();
  const officer = await server.getOfficer();
  const params = { id: application.id };
  await officer.callRoute('requestRetakes', { params, body: { slots: [SELFIE] } });
  return { borrower, officer, params, frozenId: await findSelfieId(borrower) };
}

describe('request parts', () => {
  test.for([
    [{ monthCovered: '2026-11-01', kind: 'statement' }, '2026-11-01'],
    [{ kind: 'statement', monthCovered: '2026-11-30' }, '2026-11-01'],
    [{ kind: 'selfie', monthCovered: '2026-11-01' }, null],
    [{ kind: 'selfie', monthCovered: '' }, null],
  ] as const)('%j after the file gives the month %s', async ([fields, expected], { server }) => {
    const borrower = await server.createBorrower();
    const rawBody = await createFileFirstForm(fields);
    const document = await borrower.callRoute('uploadDocument', {}, { rawBody });
    expect(document).toMatchObject({ kind: fields.kind, monthCovered: expected });
  });

  test.for([
    [{}, 'kind'],
    [{ kind: 'passport' }, 'kind'],
    [{ kind: 'statement' }, 'monthCovered'],
    [{ kind: 'statement', monthCovered: '2026-13-01' }, 'monthCovered'],
  ] as const)('%j is refused for the field %s', async ([parts, field], { server }) => {
    const borrower = await server.createBorrower();
    const rawBody = await createFileFirstForm(parts);
    const { status, fields } = await borrower.getRefusal('uploadDocument', {}, { rawBody });
    expect([status, Object.keys(fields)]).toEqual([400, [field]]);
  });

  test('a missing file is named', async ({ server }) => {
    const borrower = await server.createBorrower();
    const rawBody = await createFileFirstForm({ kind: 'selfie' });
    rawBody.delete('file');
    const { status, fields } = await borrower.getRefusal('uploadDocument', {}, { rawBody });
    expect([status, fields]).toEqual([400, { file: 'Fill this in.' }]);
  });

  test.for([
    ['application/json', '{"kind":"selfie"}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ntruncated',
    ],
  ])('an unreadable body of type %s is malformed', async ([contentType, rawBody], { server }) => {
    const borrower = await server.createBorrower();
    const options = { rawBody, headers: { 'content-type': contentType } };
    expect(await borrower.getRefusal('uploadDocument', {}, options)).toMatchObject({ status: 400 });
  });
});

describe('photo checks', () => {
  test.for(['jpeg', 'png', 'webp'] as const)(
    'a %s is stored as a JPEG',
    async (format, { server }) => {
      const photo = await createImage(60, 40).toFormat(format).toBuffer();
      const { id } = await uploadPhoto(await server.createBorrower(), SELFIE, photo);
      const { content } = await downloadPhoto(server, id);
      expect(await sharp(content).metadata()).toMatchObject({
        format: 'jpeg',
        width: 60,
        height: 40,
      });
    },
  );

  test('the EXIF orientation is applied before the metadata is stripped', async ({ server }) => {
    const photo = await createImage(60, 40)
      .withExif({ IFD0: { Model: 'Sample phone' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { id } = await uploadPhoto(await server.createBorrower(), SELFIE, photo);
    const { content } = await downloadPhoto(server, id);
    const { width, height, exif } = await sharp(content).metadata();
    expect([width, height, exif]).toEqual([40, 60, undefined]);
  });

  test.for<[string, () => Promise<Buffer>]>([
    ['an empty file', async () => Buffer.alloc(0)],
    ['a PDF', async () => Buffer.from('%PDF-1.7')],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a GIF', () => createImage(9, 9).gif().toBuffer()],
    ['a JPEG signature alone', async () => Buffer.from('ffd8ffe0', 'hex')],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    ],
  ])('%s is not a photo', async ([, renderContent], { server }) => {
    const refusal = await getUploadRefusal(
      await server.createBorrower(),
      SELFIE,
      await renderContent(),
    );
    expect(refusal).toMatchObject({ status: 415, code: 'not_a_photo' });
    expect(countStoredFiles(server)).toBe(0);
  });

  test('the size limit is 8 MB', async ({ server }) => {
    const borrower = await server.createBorrower();
    await uploadPhoto(borrower, SELFIE, await renderPaddedPhoto(MAX_PHOTO_BYTES));
    const refusal = await getUploadRefusal(
      borrower,
      SELFIE,
      await renderPaddedPhoto(MAX_PHOTO_BYTES + 1),
    );
    expect(refusal).toMatchObject({ status: 413, code: 'photo_too_large' });
  });

  test('the pixel limit is 40 megapixels', async ({ server }) => {
    const borrower = await server.createBorrower();
    await uploadPhoto(borrower, SELFIE, await createImage(8000, 5000).jpeg().toBuffer());
    const refusal = await getUploadRefusal(
      borrower,
      SELFIE,
      await createImage(8000, 5001).jpeg().toBuffer(),
    );
    expect(refusal).toMatchObject({ status: 413, code: 'photo_too_large' });
  });

  test('the daily limit lasts until midnight in Cambodia', async ({ server }) => {
    const borrower = await server.createBorrower();
    const counter = {
      userId: borrower.id,
      date: server.getToday(),
      uploadCount: DAILY_UPLOAD_LIMIT - 1,
    };
    await server.services.database.runTransaction((stores) =>
      stores.documents.upsertUploadCounter(counter),
    );
    await uploadPhoto(borrower);
    server.setTime('2027-01-11T23:59:00');
    const rawBody = await createFileFirstForm({ kind: 'selfie' });
    const response = await borrower.sendRequest('uploadDocument', {}, { rawBody });
    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '60']);
    server.advanceTime(60_000);
    expect(await uploadPhoto(borrower)).toMatchObject(SELFIE);
  });
});

describe('slots', () => {
  test('a new photo erases the one in its slot', async ({ server }) => {
    const borrower = await server.createBorrower();
    const first = await uploadPhoto(borrower);
    const second = await uploadPhoto(borrower);
    expect((await borrower.callRoute('listDocuments', {})).items).toEqual([second]);
    expect((await downloadPhoto(server, first.id)).status).toBe(404);
    expect(countStoredFiles(server)).toBe(1);
  });

  test('concurrent uploads to one slot leave one photo', async ({ server }) => {
    const borrower = await server.createBorrower();
    await Promise.all(Array.from({ length: 8 }, () => uploadPhoto(borrower)));
    const { items } = await borrower.callRoute('listDocuments', {});
    expect([items.length, countStoredFiles(server)]).toEqual([1, 1]);
    expect((await downloadPhoto(server, items[0].id)).status).toBe(200);
  });

  test('the list is paged', async ({ server }) => {
    const borrower = await server.createApplicant();
    const first = await borrower.callRoute('listDocuments', { query: { limit: 6 } });
    const second = await borrower.callRoute('listDocuments', {
      query: { cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items]).toEqual(
      (await borrower.callRoute('listDocuments', {})).items,
    );
  });

  test.for(['createApplication', 'createOffer', 'createSignedLoan'] as const)(
    'photos are locked after %s',
    async (stage, { server }) => {
      const { borrower } = await server[stage]();
      expect(await getUploadRefusal(borrower)).toMatchObject({
        status: 409,
        code: 'profile_locked',
      });
    },
  );

  test('a frozen photo outlives its replacement', async ({ server }) => {
    const { borrower } = await server.createActiveLoan();
    const frozenId = await findSelfieId(borrower);
    const { id } = await uploadPhoto(borrower);
    expect(await findSelfieId(borrower)).toBe(id);
    expect((await downloadPhoto(server, frozenId)).status).toBe(200);
  });
});

describe('retakes', () => {
  test("a retake replaces the application's photo", async ({ server }) => {
    const { borrower, params, frozenId } = await requestSelfieRetake(server);
    const { id } = await uploadPhoto(borrower);
    const { documentIds } = await server.services.database.stores.applications.findApplication(
      params.id,
    );
    expect([documentIds.length, documentIds.includes(id), documentIds.includes(frozenId)]).toEqual([
      10,
      true,
      false,
    ]);
  });

  test('a retake locks its slot again', async ({ server }) => {
    const { borrower, params } = await requestSelfieRetake(server);
    await uploadPhoto(borrower);
    expect((await borrower.callRoute('getApplication', { params })).retakes).toEqual([]);
    expect((await getUploadRefusal(borrower)).status).toBe(409);
  });

  test('the other slots stay locked', async ({ server }) => {
    const { borrower } = await requestSelfieRetake(server);
    expect((await getUploadRefusal(borrower, { ...SELFIE, kind: 'id_front' })).status).toBe(409);
  });

  test('the photo that was frozen before is kept', async ({ server }) => {
    const { borrower, frozenId } = await requestSelfieRetake(server);
    await uploadPhoto(borrower);
    expect((await downloadPhoto(server, frozenId)).status).toBe(200);
  });

  test("a retake and a view are on the application's audit trail", async ({ server }) => {
    const { borrower, officer, params } = await requestSelfieRetake(server);
    await downloadPhoto(server, (await uploadPhoto(borrower)).id);
    const { items } = await officer.callRoute('listAuditEvents', { params });
    expect(items.map(({ action }) => action)).toEqual(
      expect.arrayContaining(['photo_retaken', 'photo_viewed']),
    );
  });
});

describe('fetching', () => {
  test('a browser may not cache a photo', async ({ server }) => {
    const { id } = await uploadPhoto(await server.createBorrower());
    const { headers } = await downloadPhoto(server, id);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
  });

  test('neither the owner nor a collector can fetch a photo', async ({ server }) => {
    const borrower = await server.createBorrower();
    const { id } = await uploadPhoto(borrower);
    for (const user of [borrower, await server.createStaff('collector')]) {
      expect((await user.getRefusal('getDocumentFile', { params: { id } })).status).toBe(403);
    }
  });
});
