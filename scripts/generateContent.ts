import { buildCities } from './cities/buildCities';
import { buildAbout } from './content/buildAbout';
import { buildReference } from './content/buildReference';
import { writeGeneratedFile } from './content/jsonFiles';
import { buildLitany, loadLitanyEntries } from './content/litany';
import { loadTextLibrary } from './content/textLibrary';

const library = loadTextLibrary();

writeGeneratedFile('litany.json', buildLitany(loadLitanyEntries(), library));
writeGeneratedFile('reference.json', buildReference(library));
writeGeneratedFile('cities.json', buildCities());
writeGeneratedFile('about.json', buildAbout());
