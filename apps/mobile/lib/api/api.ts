import type { KycDocument, RouteName, RouteReply, RouteRequest } from '@ponleu/contract';
import type { DocumentSlot } from '@ponleu/rules';

export interface CallOptions {
  idempotencyKey?: string;
  /** The request body of a route that consumes raw bytes. */
  text?: string;
  signal?: AbortSignal;
}

/**
 * All that the app knows of the server. Every method rejects with ApiRefusal when the server
 * answers with an error, and with NetworkError when it does not answer.
 */
export interface Api {
  callRoute<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    options?: CallOptions,
  ): Promise<RouteReply<Name>>;
  /** For a route whose reply is a photo or a CSV file. */
  downloadFile<Name extends RouteName>(name: Name, request: RouteRequest<Name>): Promise<Blob>;
  /** Makes one attempt. `onProgress` receives a fraction from 0 to 1. */
  uploadDocument(
    slot: DocumentSlot,
    photoUri: string,
    onProgress: (fraction: number) => void,
  ): Promise<KycDocument>;
}
