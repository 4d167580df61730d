import catalog from '@/data/sound-catalog.json';

// Metro turns each audio file into a number. Here it becomes its name, so that tests can tell
// players apart and Jest does not read the files.
for (const { id, fileAsset } of catalog) jest.doMock(`../../assets/sounds/${fileAsset}`, () => id);
for (const name of ['silence', 'wake-birdsong'])
  jest.doMock(`../../assets/audio/${name}.m4a`, () => name);
