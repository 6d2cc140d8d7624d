import sharp from 'sharp';
import { ApiClient } from '../../../dev/scenario/api-client';

/** The image format of the borrower's first photo, as an officer receives it. */
export async function readPhotoFormat(officer: ApiClient, borrower: ApiClient) {
  const { items } = await borrower.callRoute('listDocuments', {});
  const response = await officer.sendRequest('getDocumentFile', { params: { id: items[0]!.id } });
  if (!response.ok) throw new Error(`Photo was refused: body=${await response.text()}`);
  return (await sharp(await response.arrayBuffer()).metadata()).format;
}

/** The same session, on the server at `url`. */
export function copyClient({ accessToken }: ApiClient, url: string) {
  return Object.assign(new ApiClient(url), { accessToken });
}
