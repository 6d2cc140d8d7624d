import type { Router } from '../platform/http/router';
import { listMessages, markMessageRead, markMessagesReadThrough } from './inbox';

export function registerMessageRoutes(router: Router): void {
  router.addHandler('listMessages', listMessages);
  router.addCommand('markMessageRead', markMessageRead);
  router.addCommand('markMessagesReadThrough', markMessagesReadThrough);
}
