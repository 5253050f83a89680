import bgpSession from './playbooks/bgpSession.json';
import ipsecNoTraffic from './playbooks/ipsecNoTraffic.json';
import ospfExstart from './playbooks/ospfExstart.json';
import slowApplication from './playbooks/slowApplication.json';
import stpStorm from './playbooks/stpStorm.json';
import wifiAssociation from './playbooks/wifiAssociation.json';
import type { Playbook } from './schemas';

export const PLAYBOOKS = [
  ospfExstart,
  bgpSession,
  stpStorm,
  ipsecNoTraffic,
  wifiAssociation,
  slowApplication,
] as readonly Playbook[];
