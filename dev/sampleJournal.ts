import { subHours } from 'date-fns/subHours';

import type { JournalTag } from '@/services/records';
import type { JournalRepo } from '@/services/types';

const SAMPLE_ENTRIES: readonly {
  ageHours: number;
  tag: JournalTag;
  title: string;
  body: string;
}[] = [
  {
    ageHours: 1,
    tag: 'Incident',
    title: 'OSPF stuck in EXSTART',
    body: 'The replacement router came up with MTU 9000. Set both ends to 1500.',
  },
  {
    ageHours: 22,
    tag: 'Change',
    title: 'Summarized the north branches',
    body: 'Six prefixes now leave area 20 as 10.20.0.0/20.',
  },
  {
    ageHours: 30,
    tag: 'Learning',
    title: 'MED is compared per neighbor AS',
    body: 'That is why the backup path kept winning in the lab.',
  },
  {
    ageHours: 120,
    tag: 'Note',
    title: 'Spare optics',
    body: 'Four 10G LR and two 100G SR4 are in rack 12, bottom drawer.',
  },
];

/** The ids are fixed, so loading the sample twice adds nothing. */
export async function saveSampleJournal(journalRepo: JournalRepo) {
  for (const [index, { ageHours, ...fields }] of SAMPLE_ENTRIES.entries()) {
    const occurredAt = subHours(Date.now(), ageHours).toISOString();
    const id = `00000000-0000-4000-8000-00000000000${index}`;
    await journalRepo.saveEntry({
      ...fields,
      id,
      occurredAt,
      createdAt: occurredAt,
      updatedAt: occurredAt,
    });
  }
}
