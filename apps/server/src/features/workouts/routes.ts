import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';

export function registerWorkoutsRoutes(_router: Router, _context: ServerContext): void {}
