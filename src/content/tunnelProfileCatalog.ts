import type { TunnelProfile } from './schemas';
import profiles from './tunnelProfiles.json';

export const TUNNEL_PROFILES = profiles as readonly TunnelProfile[];
