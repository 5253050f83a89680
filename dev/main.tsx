// The browser preview. It runs the real repositories on IndexedDB and hands in two stand-ins.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { createRepositories, DATABASE_NAME } from '@/services/storage/createRepositories';
import type { Services } from '@/services/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { saveSampleJournal } from './sampleJournal';

const services: Services = {
  ...createRepositories(createAsyncStorage(DATABASE_NAME)),
  clipboard: { copy: text => navigator.clipboard.writeText(text) },
  DateTimePicker: BrowserDateTimePicker,
};

async function startPreview() {
  if (new URLSearchParams(location.search).has('sample')) {
    await saveSampleJournal(services.journalRepo);
  }
  createRoot(document.getElementById('root')!).render(<App services={services} />);
}

startPreview();
